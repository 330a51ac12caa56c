import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  pending: 'Ausstehend',
  offline: 'Du bist offline. Änderungen werden später gesendet.',
  offlineWithChanges_one: 'Du bist offline. {{count}} Änderung wird später gesendet.',
  offlineWithChanges_other: 'Du bist offline. {{count}} Änderungen werden später gesendet.',
  failedCount_one: '{{count}} Änderung wurde nicht gespeichert.',
  failedCount_other: '{{count}} Änderungen wurden nicht gespeichert.',
  review: 'Ansehen',
  failedTitle: 'Nicht gespeichert',
  failedMessage:
    'Deine Familie sieht diese Änderungen nicht. Sie bleiben auf diesem Handy, bis du sie erneut sendest oder verwirfst.',
  allSaved: 'Nichts mehr zu prüfen',
  discardTitle: 'Diese Änderung endgültig verwerfen?',
  expired:
    'Diese Änderung hat drei Monate gewartet. Prüfe, ob sie noch nötig ist, und versuch es erneut.',
  storageFailed: 'Speichern auf diesem Handy fehlgeschlagen. Gib etwas Speicher frei.',
  membershipEnded: 'Du gehörst nicht mehr zu dieser Familie. Sie wurde von diesem Handy entfernt.',
};
