import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: 'Suche',
  placeholder: 'Termine, Aufgaben, Notizen …',
  emptyTitle: 'Alles finden',
  emptyMessage: 'Durchsuche alles, was mit dir geteilt ist, auch offline.',
  noResults: 'Nichts gefunden für „{{query}}“',
  noResultsMessage:
    'Versuch es mit weniger Wörtern. Alte Nachrichten und längst Erledigtes werden nicht durchsucht.',
  groups: {
    members: 'Mitglieder',
    events: 'Termine',
    tasks: 'Aufgaben',
    routines: 'Routinen',
    rewards: 'Belohnungen',
    lists: 'Listen',
    'list-items': 'Auf Listen',
    notes: 'Notizen',
    'health-items': 'Gesundheit',
    'school-periods': 'Schulstunden',
    grades: 'Noten',
    'school-contacts': 'Schulkontakte',
    'school-notes': 'Schulnotizen',
    'safe-places': 'Sichere Orte',
    messages: 'Nachrichten',
  },
};
