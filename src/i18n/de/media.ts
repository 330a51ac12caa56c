import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  addPhoto: 'Foto hinzufügen',
  takePhoto: 'Foto aufnehmen',
  chooseFromLibrary: 'Aus Mediathek wählen',
  useLastPhoto: 'Das Foto von eben verwenden',
  cameraDeniedTitle: 'Kamerazugriff ist aus',
  cameraDeniedMessage:
    'Erlaube Porchlight die Kamera in den Einstellungen oder wähle ein Foto aus deiner Mediathek.',
  pickFailed: 'Das Foto ließ sich nicht hinzufügen. Versuch ein anderes.',
  notLoaded: '{{label}}, nicht geladen',
  loadFailed: 'Das Foto ließ sich nicht laden. Vielleicht bist du offline oder es wurde entfernt.',
  position: 'Foto {{number}} von {{total}}',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
};
