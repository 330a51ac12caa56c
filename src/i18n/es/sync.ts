import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  pending: 'Sin sincronizar',
  offline: 'Sin conexión. Los cambios se enviarán más tarde.',
  offlineWithChanges_one: 'Sin conexión. {{count}} cambio se enviará más tarde.',
  offlineWithChanges_other: 'Sin conexión. {{count}} cambios se enviarán más tarde.',
  failedCount_one: 'No se pudo guardar {{count}} cambio.',
  failedCount_other: 'No se pudieron guardar {{count}} cambios.',
  review: 'Revisar',
  failedTitle: 'No se pudo guardar',
  failedMessage:
    'Tu familia no ve estos cambios. Se quedan en este teléfono hasta que los reintentes o los descartes.',
  allSaved: 'No queda nada por revisar',
  discardTitle: '¿Descartar este cambio para siempre?',
  expired: 'Este cambio esperó tres meses. Comprueba si aún hace falta y reinténtalo.',
  storageFailed: 'No se pudo guardar en este teléfono. Libera algo de espacio.',
  membershipEnded: 'Ya no estás en esa familia, así que se quitó de este teléfono.',
};
