import type { billing as english } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof english> = {
  title: 'Pretplata',
  tiers: {
    free: 'Gratis',
    premium: 'Premium',
    family_plus: 'Family+',
  },
  periods: {
    yearly: 'Godišnje',
    monthly: 'Mjesečno',
  },
  billed: {
    yearly: 'Naplata jednom godišnje',
    monthly: 'Naplata svakog mjeseca',
  },
  yourPlan: 'Tvoj paket',
  currentPlan: 'Tvoj trenutni paket',
  status: {
    free: 'Osnovno, za cijelu porodicu',
    paid: 'Za cijelu porodicu',
    renews: 'Obnavlja se {{date}}',
    ends: 'Ističe {{date}}',
    changes: 'Od {{date}} prelazi na {{plan}}',
    gracePeriod: 'Uplata nije uspjela. Riješi to u trgovini do {{date}}',
    onHold: 'Tvoja pretplata je na čekanju u trgovini',
  },
  headings: {
    members: 'Mjesta za sve',
    lists: 'Lista za sve',
    routines: 'Više dobrih navika',
    safe_places: 'Više sigurnih mjesta',
    health_records: 'Sve o zdravlju',
  },
  reached: {
    members_one: 'Paket {{tier}} prima {{count}} člana i popunjen je.',
    members_few: 'Paket {{tier}} prima {{count}} člana i popunjen je.',
    members_other: 'Paket {{tier}} prima {{count}} članova i popunjen je.',
    lists_one: 'Paket {{tier}} prima {{count}} listu i popunjen je.',
    lists_few: 'Paket {{tier}} prima {{count}} liste i popunjen je.',
    lists_other: 'Paket {{tier}} prima {{count}} lista i popunjen je.',
    routines_one: 'Paket {{tier}} prima {{count}} rutinu i popunjen je.',
    routines_few: 'Paket {{tier}} prima {{count}} rutine i popunjen je.',
    routines_other: 'Paket {{tier}} prima {{count}} rutina i popunjen je.',
    safe_places_one: 'Paket {{tier}} prima {{count}} sigurno mjesto i popunjen je.',
    safe_places_few: 'Paket {{tier}} prima {{count}} sigurna mjesta i popunjen je.',
    safe_places_other: 'Paket {{tier}} prima {{count}} sigurnih mjesta i popunjen je.',
    health_records: 'Paket {{tier}} čuva samo alergije.',
  },
  remedy: {
    raised: 'Uz {{tier}} ih može biti {{number}}.',
    unlimited: '{{tier}} nema ograničenja.',
    included: '{{tier}} dodaje lijekove, vakcine i preglede.',
    none: 'Većeg paketa nema, pa prvo oslobodi jedno mjesto.',
  },
  table: {
    members: 'Članovi',
    lists: 'Liste',
    routines: 'Rutine',
    safe_places: 'Sigurna mjesta',
    health_records: 'Sve o zdravlju',
    unlimited: 'neograničeno',
    included: 'uključeno',
    notIncluded: 'nije uključeno',
  },
  buy: 'Kupi {{tier}}',
  restore: 'Vrati kupovine',
  restoreHint:
    'Ovaj račun trgovine već plaća {{tier}}. Dodirni „Vrati kupovine“ da ga koristiš ovdje.',
  terms: 'Uslovi',
  privacy: 'Privatnost',
  renewalTerms:
    'Automatski se obnavlja po ovoj cijeni dok ne otkažeš. Otkaži u svom računu trgovine, najkasnije 24 sata prije obnove.',
  manage: {
    app_store: 'Upravljaj u App Storeu',
    play_store: 'Upravljaj u Google Playu',
  },
  otherStore: {
    app_store:
      'Ovaj paket se naplaćuje preko App Storea. Promijeni ga ili otkaži na iPhoneu ili na account.apple.com.',
    play_store: 'Ovaj paket je kupljen u drugoj trgovini. Promijeni ga ili otkaži tamo.',
  },
  askOwner: 'Paket može promijeniti samo vlasnik porodice, a to je {{name}}.',
  offline: 'Za cijene i kupovinu potreban je internet.',
  unavailable: 'Trgovina ne odgovara. Provjeri prijavu u trgovinu.',
  notOffered: 'Tvoja trgovina trenutno ne nudi {{tier}}.',
  thanks: 'Hvala! Sada ga mogu koristiti svi u porodici.',
  outcomes: {
    purchased: '{{tier}} je aktivan',
    restored: '{{tier}} je vraćen',
    changeScheduled: 'Tvoj novi paket {{tier}} počinje sa sljedećom obnovom.',
    pending: 'Čeka se odobrenje. Paket počinje čim trgovina potvrdi uplatu.',
    unconfirmed:
      'Trgovina je primila uplatu, ali je još nismo mogli potvrditi. Pokušat ćemo ponovo, zato ne kupuj opet.',
    purchaseCancelled: 'Kupovina je otkazana. Paket se nije promijenio.',
    purchaseFailed: 'Kupovina nije uspjela. Paket se nije promijenio.',
    restoreCancelled: 'Vraćanje je otkazano. Paket se nije promijenio.',
    restoreFailed: 'Kupovine nisu vraćene. Paket se nije promijenio.',
    nothingToRestore: 'Ovaj račun trgovine nema aktivnu pretplatu. Paket se nije promijenio.',
    offline: 'Za ovo je potreban internet. Paket se nije promijenio.',
  },
};
