import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: 'Pretraga',
  placeholder: 'Događaji, zadaci, bilješke…',
  emptyTitle: 'Pronađi bilo šta',
  emptyMessage: 'Pretraži sve što je podijeljeno s tobom, čak i bez interneta.',
  noResults: 'Nema rezultata za „{{query}}“',
  noResultsMessage:
    'Pokušaj s manje riječi. Stare poruke i davno završeni zadaci se ne pretražuju.',
  groups: {
    members: 'Članovi',
    events: 'Događaji',
    tasks: 'Zadaci',
    routines: 'Rutine',
    rewards: 'Nagrade',
    lists: 'Liste',
    'list-items': 'Na listama',
    notes: 'Bilješke',
    'health-items': 'Zdravlje',
    'school-periods': 'Časovi',
    grades: 'Ocjene',
    'school-contacts': 'Školski kontakti',
    'school-notes': 'Školske bilješke',
    'safe-places': 'Sigurna mjesta',
    messages: 'Poruke',
  },
};
