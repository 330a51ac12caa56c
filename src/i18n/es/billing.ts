import type { billing as english } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof english> = {
  title: 'Suscripción',
  tiers: {
    free: 'Gratis',
    premium: 'Premium',
    family_plus: 'Family+',
  },
  periods: {
    yearly: 'Anual',
    monthly: 'Mensual',
  },
  billed: {
    yearly: 'Se cobra una vez al año',
    monthly: 'Se cobra cada mes',
  },
  yourPlan: 'Tu plan',
  currentPlan: 'Tu plan actual',
  status: {
    free: 'Lo esencial para toda la familia',
    paid: 'Para toda la familia',
    renews: 'Se renueva el {{date}}',
    ends: 'Termina el {{date}}',
    changes: 'Cambia a {{plan}} el {{date}}',
    gracePeriod: 'Un pago falló. Corrígelo en la tienda antes del {{date}}',
    onHold: 'Tu suscripción está en pausa en la tienda',
  },
  headings: {
    members: 'Sitio para todos',
    lists: 'Una lista para todo',
    routines: 'Más buenos hábitos',
    safe_places: 'Más lugares seguros',
    health_records: 'Toda el área de salud',
  },
  reached: {
    members_one: '{{tier}} admite {{count}} miembro y ya has llegado al límite.',
    members_other: '{{tier}} admite {{count}} miembros y ya has llegado al límite.',
    lists_one: '{{tier}} admite {{count}} lista y ya has llegado al límite.',
    lists_other: '{{tier}} admite {{count}} listas y ya has llegado al límite.',
    routines_one: '{{tier}} admite {{count}} rutina y ya has llegado al límite.',
    routines_other: '{{tier}} admite {{count}} rutinas y ya has llegado al límite.',
    safe_places_one: '{{tier}} admite {{count}} lugar seguro y ya has llegado al límite.',
    safe_places_other: '{{tier}} admite {{count}} lugares seguros y ya has llegado al límite.',
    health_records: '{{tier}} solo guarda alergias.',
  },
  remedy: {
    raised: 'Con {{tier}} son {{number}}.',
    unlimited: '{{tier}} no tiene límite.',
    included: '{{tier}} añade medicamentos, vacunas y citas.',
    none: 'Es nuestro plan más grande, así que quita uno para añadir otro.',
  },
  table: {
    members: 'Miembros',
    lists: 'Listas',
    routines: 'Rutinas',
    safe_places: 'Lugares seguros',
    health_records: 'Salud completa',
    unlimited: 'sin límite',
    included: 'incluido',
    notIncluded: 'no incluido',
  },
  buy: 'Comprar {{tier}}',
  restore: 'Restaurar compras',
  restoreHint:
    'Esta cuenta de la tienda ya paga {{tier}}. Toca «Restaurar compras» para usarlo aquí.',
  terms: 'Condiciones',
  privacy: 'Privacidad',
  renewalTerms:
    'Se renueva automáticamente a este precio hasta que canceles. Cancela en tu cuenta de la tienda, al menos 24 horas antes de la renovación.',
  manage: {
    app_store: 'Gestionar en el App Store',
    play_store: 'Gestionar en Google Play',
  },
  otherStore: {
    app_store:
      'Este plan se cobra a través del App Store. Cámbialo o cancélalo en un iPhone o en account.apple.com.',
    play_store: 'Este plan se compró en otra tienda. Cámbialo o cancélalo allí.',
  },
  askOwner: 'Solo quien es titular de la familia puede cambiar el plan. Pregunta a {{name}}.',
  offline: 'Los precios y las compras necesitan conexión.',
  unavailable: 'La tienda no responde. Comprueba que has iniciado sesión en ella.',
  notOffered: 'Tu tienda no ofrece {{tier}} en este momento.',
  thanks: '¡Gracias! Ya está listo para toda la familia.',
  outcomes: {
    purchased: 'Te damos la bienvenida a {{tier}}',
    restored: '{{tier}} se ha restaurado',
    changeScheduled: 'Tu nuevo plan {{tier}} empieza en la próxima renovación.',
    pending: 'Esperando aprobación. Tu plan empieza en cuanto la tienda confirme el pago.',
    unconfirmed:
      'La tienda ha recibido el pago, pero aún no hemos podido confirmarlo. Lo intentaremos de nuevo; no vuelvas a comprar.',
    purchaseCancelled: 'Compra cancelada. Tu plan no ha cambiado.',
    purchaseFailed: 'La compra no se completó. Tu plan no ha cambiado.',
    restoreCancelled: 'Restauración cancelada. Tu plan no ha cambiado.',
    restoreFailed: 'No se pudieron restaurar tus compras. Tu plan no ha cambiado.',
    nothingToRestore:
      'Esta cuenta de la tienda no tiene una suscripción activa. Tu plan no ha cambiado.',
    offline: 'Esto necesita conexión. Tu plan no ha cambiado.',
  },
};
