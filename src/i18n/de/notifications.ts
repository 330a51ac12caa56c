import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'Mitteilungen',
  settingsTitle: 'Mitteilungen einstellen',
  settingsScope: 'Für dich, in {{family}}',
  unread: 'Ungelesen',
  unreadCount_one: '{{count}} ungelesen',
  unreadCount_other: '{{count}} ungelesen',
  allRead: 'Alles gelesen',
  markRead: 'Als gelesen markieren',
  markAllRead: 'Alle gelesen',
  markTaken: 'Abhaken',
  sections: {
    unread: 'Neu',
    read: 'Früher',
  },
  emptyTitle: 'Alles ruhig',
  emptyMessage: 'Wenn es in deiner Familie etwas Neues für dich gibt, steht es hier.',
  emptyAction: 'Mitteilungen auswählen',
  unknownType: 'Es gibt Neues. Aktualisiere Porchlight, um es zu lesen.',
  alwaysRecorded:
    'Meldungen zu Gesundheit und Sicherheit stehen immer unter „Mitteilungen“, auch wenn ihr Schalter aus ist.',
  categories: {
    calendar: 'Kalender',
    tasks: 'Aufgaben',
    rewards: 'Belohnungen',
    chat: 'Chat',
    health: 'Gesundheit',
    safety: 'Sicherheit',
    family: 'Familie',
  },
  categoryDetails: {
    calendar: 'Erinnerungen und geänderte Termine',
    tasks: 'Neue, fällige und erledigte Aufgaben',
    rewards: 'Anfragen und Antworten',
    chat: 'Neue Nachrichten',
    health: 'Erinnerungen an jede Dosis und Meldungen',
    safety: 'Abholen, Standortanfragen und sichere Orte',
    family: 'Neue Mitglieder und andere Neuigkeiten',
  },
  permission: {
    denied: 'Mitteilungen sind auf diesem Handy aus. Erinnerungen erreichen dich deshalb nicht.',
    undetermined: 'Erhalte Erinnerungen und Neuigkeiten, auch wenn Porchlight geschlossen ist.',
    turnOn: 'Einschalten',
  },
  exactAlarms: {
    title: 'Pünktliche Erinnerungen',
    detail:
      'Erlaube „Wecker und Erinnerungen“ für Porchlight, sonst kann sich Android bis zu einer Stunde verspäten.',
    message:
      'Android kann Erinnerungen bis zu einer Stunde verzögern. Damit sie pünktlich kommen, wähle im nächsten Schritt Porchlight und erlaube „Wecker und Erinnerungen“.',
  },
};
