import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'Obavijesti',
  settingsTitle: 'Postavke obavijesti',
  settingsScope: 'Za tebe, u porodici {{family}}',
  unread: 'Nepročitano',
  unreadCount_one: '{{count}} nepročitana',
  unreadCount_few: '{{count}} nepročitane',
  unreadCount_other: '{{count}} nepročitanih',
  allRead: 'Sve je pročitano',
  markRead: 'Označi kao pročitano',
  markAllRead: 'Označi sve pročitanim',
  markTaken: 'Označi dozu',
  sections: {
    unread: 'Novo',
    read: 'Ranije',
  },
  emptyTitle: 'Sve je mirno',
  emptyMessage: 'Kad u porodici bude nešto novo za tebe, pojavit će se ovdje.',
  emptyAction: 'Odaberi obavijesti',
  unknownType: 'Ima novosti. Ažuriraj Porchlight da ih pročitaš.',
  alwaysRecorded:
    'Obavijesti o zdravlju i sigurnosti uvijek su vidljive u aplikaciji, čak i kad su ovdje isključene.',
  categories: {
    calendar: 'Kalendar',
    tasks: 'Zadaci',
    rewards: 'Nagrade',
    chat: 'Chat',
    health: 'Zdravlje',
    safety: 'Sigurnost',
    family: 'Porodica',
  },
  categoryDetails: {
    calendar: 'Podsjetnici i izmjene tvojih događaja',
    tasks: 'Novi, dospjeli i završeni zadaci',
    rewards: 'Zahtjevi i odgovori',
    chat: 'Nove poruke',
    health: 'Podsjetnici za doze i obavijesti',
    safety: 'Zahtjevi za prevoz i lokaciju te sigurna mjesta',
    family: 'Novi članovi i druge novosti',
  },
  permission: {
    denied: 'Obavijesti su isključene na ovom telefonu, pa ti podsjetnici ne stižu.',
    undetermined: 'Primaj podsjetnike i novosti i kad je Porchlight zatvoren.',
    turnOn: 'Uključi',
  },
  exactAlarms: {
    title: 'Podsjetnici na vrijeme',
    detail:
      'Dozvoli „Alarmi i podsjetnici“ za Porchlight, inače Android može kasniti i do sat vremena.',
    message:
      'Android može odgoditi podsjetnike i do sat vremena. Da stižu tačno, na sljedećem ekranu odaberi Porchlight i dozvoli „Alarmi i podsjetnici“.',
  },
};
