import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  pending: 'Čeka slanje',
  offline: 'Nema interneta. Izmjene će se poslati kasnije.',
  offlineWithChanges_one: 'Nema interneta. {{count}} izmjena čeka slanje.',
  offlineWithChanges_few: 'Nema interneta. {{count}} izmjene čekaju slanje.',
  offlineWithChanges_other: 'Nema interneta. {{count}} izmjena čeka slanje.',
  failedCount_one: '{{count}} izmjena nije sačuvana.',
  failedCount_few: '{{count}} izmjene nisu sačuvane.',
  failedCount_other: '{{count}} izmjena nije sačuvano.',
  review: 'Pogledaj',
  failedTitle: 'Nije sačuvano',
  failedMessage:
    'Tvoja porodica ne vidi ove izmjene. Ostaju na ovom telefonu dok ih ponovo ne pošalješ ili odbaciš.',
  allSaved: 'Nema više ničega za pregled',
  discardTitle: 'Trajno odbaciti ovu izmjenu?',
  expired: 'Ova izmjena je čekala tri mjeseca. Provjeri je li još potrebna, pa pokušaj ponovo.',
  storageFailed: 'Čuvanje na telefonu nije uspjelo. Oslobodi malo prostora.',
  membershipEnded: 'Više nisi u toj porodici, pa je uklonjena s ovog telefona.',
};
