import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  addPhoto: 'Dodaj fotografiju',
  takePhoto: 'Snimi fotografiju',
  chooseFromLibrary: 'Odaberi iz galerije',
  useLastPhoto: 'Koristi fotografiju od maloprije',
  cameraDeniedTitle: 'Pristup kameri je isključen',
  cameraDeniedMessage:
    'U postavkama dozvoli Porchlightu pristup kameri ili odaberi fotografiju iz galerije.',
  pickFailed: 'Fotografija nije dodana. Pokušaj s drugom.',
  notLoaded: '{{label}}, nije učitano',
  loadFailed: 'Fotografija se ne može učitati. Možda nema interneta ili je uklonjena.',
  position: 'Fotografija {{number}} od {{total}}',
  previous: 'Prethodna fotografija',
  next: 'Sljedeća fotografija',
};
