import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  app: 'App',
  family: 'Familia',
  account: 'Cuenta',
  appearance: 'Apariencia',
  appearances: {
    system: 'Automática',
    light: 'Clara',
    dark: 'Oscura',
  },
  notifications: 'Notificaciones',
  subscription: 'Suscripción',
  importCalendar: 'Importar un calendario',
  exportData: 'Exportar datos',
  terms: 'Condiciones de uso',
  analytics: 'Estadísticas de uso',
  analyticsDetail: 'Qué pantallas abres, nunca su contenido',
  privacy: {
    title: 'Resumen de privacidad',
    heading: 'Solo para tu familia',
    introduction:
      'Sin anuncios ni venta de datos. Cada teléfono recibe solo lo que su miembro puede ver.',
    policy: 'Leer la política de privacidad',
    sections: {
      visibility: 'Quién ve qué',
      retention: 'Qué guardamos y cuánto tiempo',
    },
    topics: {
      plans: {
        title: 'Calendario, tareas y listas',
        text: 'Madres y padres lo ven todo. Los adultos ven el calendario, las tareas y las listas familiares. Los menores ven lo suyo y lo de toda la familia. La ayuda en casa solo ve lo asignado o compartido. Los observadores leen el calendario y las listas compartidas.',
      },
      chat: {
        title: 'Chat',
        text: 'Un mensaje directo solo lo ven sus dos participantes, y ninguna otra madre o padre. Madres y padres eligen a quién pueden escribir los menores y la ayuda en casa.',
      },
      notes: {
        title: 'Notas',
        text: 'Quien escribe una nota elige quién la ve. Una nota privada no la ven ni siquiera madres y padres.',
      },
      care: {
        title: 'Salud y colegio',
        text: 'Madres y padres ven ambos. Si lo permiten, los menores ven lo suyo y una persona adulta ve los registros de salud.',
      },
      location: {
        title: 'Ubicación',
        text: 'Solo madres y padres ven la ubicación de un menor, y solo si la activan y el teléfono lo permite. El menor ve cada solicitud. Nunca se localiza a los adultos.',
      },
      content: {
        title: 'El contenido de tu familia',
        text: 'Se guarda en nuestro servidor hasta que lo elimines. Viaja cifrado, pero no de extremo a extremo. Al cerrar sesión se borra de este teléfono.',
      },
      positions: {
        title: 'Sin historial de ubicaciones',
        text: 'Solo la última ubicación, durante 7 días. Los avisos de seguridad se borran a los 30 días.',
      },
      deletion: {
        title: 'Una cuenta eliminada',
        text: 'Se cierra al instante y se borra en un plazo de 30 días. Lo compartido queda en la familia, como «Antiguo miembro».',
      },
      analytics: {
        title: 'Estadísticas de uso',
        text: 'Desactivadas salvo que una persona adulta las active. El nombre de la pantalla y la hora se guardan 90 días, sin tu cuenta.',
      },
      crashes: {
        title: 'Informes de fallos',
        text: 'Los detalles técnicos de un fallo pueden enviarse a Sentry, sin nombres ni contenido de la familia.',
      },
    },
  },
  deleteAccount: {
    title: 'Eliminar cuenta',
    access: 'Sales de todas tus familias y se cierra tu sesión al instante.',
    erased:
      'En un plazo de 30 días se borran tu acceso, mensajes, notas privadas, fotos y registros de salud.',
    family: '«{{name}}» no tiene más miembros y también se elimina.',
    submit: 'Eliminar mi cuenta',
    done: 'Tu cuenta está cerrada y se borrará en un plazo de 30 días.',
    transferTitle: 'Primero transfiere la titularidad',
    transferMessage:
      'Eres titular de «{{name}}» y hay más miembros. Cédela a otra madre o padre, o elimina la familia.',
    switchTo: 'Cambiar a «{{name}}»',
    childNote: 'Tu madre o padre puede eliminar tu cuenta, desde tu página en Miembros.',
  },
};
