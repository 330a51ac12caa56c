import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'Notificaciones',
  settingsTitle: 'Ajustes de notificaciones',
  settingsScope: 'Para ti, en {{family}}',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  allRead: 'Todo al día',
  markRead: 'Marcar como leída',
  markAllRead: 'Marcar todo leído',
  markTaken: 'Marcar dosis',
  sections: {
    unread: 'Nuevas',
    read: 'Anteriores',
  },
  emptyTitle: 'Todo tranquilo',
  emptyMessage: 'Cuando haya algo para ti en tu familia, aparecerá aquí.',
  emptyAction: 'Elegir notificaciones',
  unknownType: 'Hay novedades. Actualiza Porchlight para leerlas.',
  alwaysRecorded:
    'Los avisos de salud y seguridad siempre aparecen en Notificaciones, aunque estén desactivados.',
  categories: {
    calendar: 'Calendario',
    tasks: 'Tareas',
    rewards: 'Premios',
    chat: 'Chat',
    health: 'Salud',
    safety: 'Seguridad',
    family: 'Familia',
  },
  categoryDetails: {
    calendar: 'Recordatorios y cambios en tus eventos',
    tasks: 'Tareas nuevas, pendientes y terminadas',
    rewards: 'Solicitudes y respuestas',
    chat: 'Mensajes nuevos',
    health: 'Recordatorios de dosis y avisos',
    safety: 'Recogidas, solicitudes de ubicación y lugares seguros',
    family: 'Nuevos miembros y otras novedades',
  },
  permission: {
    denied:
      'Las notificaciones están desactivadas en este teléfono, así que no recibirás recordatorios.',
    undetermined: 'Recibe recordatorios y novedades aunque Porchlight esté cerrado.',
    turnOn: 'Activar',
  },
  exactAlarms: {
    title: 'Recordatorios puntuales',
    detail:
      'Permite «Alarmas y recordatorios» para Porchlight o Android podría retrasarse hasta una hora.',
    message:
      'Android puede retrasar los recordatorios hasta una hora. Para recibirlos puntuales, elige Porchlight en la siguiente pantalla y permite «Alarmas y recordatorios».',
  },
};
