import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: 'Buscar',
  placeholder: 'Eventos, tareas, notas…',
  emptyTitle: 'Encuentra lo que sea',
  emptyMessage: 'Busca en todo lo que comparten contigo, incluso sin conexión.',
  noResults: 'No hay resultados para «{{query}}»',
  noResultsMessage:
    'Prueba con menos palabras. No se busca en mensajes antiguos ni en tareas terminadas hace tiempo.',
  groups: {
    members: 'Miembros',
    events: 'Eventos',
    tasks: 'Tareas',
    routines: 'Rutinas',
    rewards: 'Premios',
    lists: 'Listas',
    'list-items': 'En listas',
    notes: 'Notas',
    'health-items': 'Salud',
    'school-periods': 'Clases',
    grades: 'Notas del colegio',
    'school-contacts': 'Contactos del colegio',
    'school-notes': 'Apuntes del colegio',
    'safe-places': 'Lugares seguros',
    messages: 'Mensajes',
  },
};
