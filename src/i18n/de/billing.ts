import type { billing as english } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof english> = {
  title: 'Abo',
  tiers: {
    free: 'Gratis',
    premium: 'Premium',
    family_plus: 'Family+',
  },
  periods: {
    yearly: 'Jährlich',
    monthly: 'Monatlich',
  },
  billed: {
    yearly: 'Einmal im Jahr fällig',
    monthly: 'Jeden Monat fällig',
  },
  yourPlan: 'Aktuell',
  currentPlan: 'Dein aktueller Tarif',
  status: {
    free: 'Das Wichtigste für die ganze Familie',
    paid: 'Für die ganze Familie',
    renews: 'Verlängert sich am {{date}}',
    ends: 'Endet am {{date}}',
    changes: 'Wechselt am {{date}} zu {{plan}}',
    gracePeriod: 'Zahlung fehlgeschlagen. Behebe das bis {{date}} im Store',
    onHold: 'Dein Abo ist im Store ausgesetzt',
  },
  headings: {
    members: 'Platz für alle',
    lists: 'Eine Liste für alles',
    routines: 'Mehr gute Gewohnheiten',
    safe_places: 'Mehr sichere Orte',
    health_records: 'Gesundheit komplett',
  },
  reached: {
    members_one: '{{tier}} erlaubt {{count}} Mitglied. Dieses Limit ist erreicht.',
    members_other: '{{tier}} erlaubt {{count}} Mitglieder. Dieses Limit ist erreicht.',
    lists_one: '{{tier}} erlaubt {{count}} Liste. Dieses Limit ist erreicht.',
    lists_other: '{{tier}} erlaubt {{count}} Listen. Dieses Limit ist erreicht.',
    routines_one: '{{tier}} erlaubt {{count}} Routine. Dieses Limit ist erreicht.',
    routines_other: '{{tier}} erlaubt {{count}} Routinen. Dieses Limit ist erreicht.',
    safe_places_one: '{{tier}} erlaubt {{count}} sicheren Ort. Dieses Limit ist erreicht.',
    safe_places_other: '{{tier}} erlaubt {{count}} sichere Orte. Dieses Limit ist erreicht.',
    health_records: '{{tier}} enthält nur Allergien.',
  },
  remedy: {
    raised: 'Mit {{tier}} sind es {{number}}.',
    unlimited: 'Mit {{tier}} fällt es weg.',
    included: 'Mit {{tier}} kommen Medikamente, Impfungen und Arzttermine dazu.',
    none: 'Einen größeren Tarif gibt es nicht. Mach zuerst einen Platz frei.',
  },
  table: {
    members: 'Mitglieder',
    lists: 'Listen',
    routines: 'Routinen',
    safe_places: 'Sichere Orte',
    health_records: 'Gesundheit komplett',
    unlimited: 'unbegrenzt',
    included: 'enthalten',
    notIncluded: 'nicht enthalten',
  },
  buy: '{{tier}} kaufen',
  restore: 'Käufe wiederherstellen',
  restoreHint:
    'Dieses Store-Konto bezahlt schon {{tier}}. Tippe auf „Käufe wiederherstellen“, um es hier zu nutzen.',
  terms: 'Bedingungen',
  privacy: 'Datenschutz',
  renewalTerms:
    'Verlängert sich automatisch zu diesem Preis, bis du kündigst. Kündige in deinem Store-Konto, spätestens 24 Stunden vor der Verlängerung.',
  manage: {
    app_store: 'Im App Store verwalten',
    play_store: 'In Google Play verwalten',
  },
  otherStore: {
    app_store:
      'Dieser Tarif läuft über den App Store. Ändere oder kündige ihn auf einem iPhone oder unter account.apple.com.',
    play_store: 'Dieser Tarif wurde in einem anderen Store gekauft. Ändere oder kündige ihn dort.',
  },
  askOwner: 'Nur wer die Familie verwaltet, kann den Tarif ändern. Frag {{name}}.',
  offline: 'Für Preise und Käufe brauchst du Internet.',
  unavailable: 'Der Store antwortet nicht. Prüfe, ob du dort angemeldet bist.',
  notOffered: 'Dein Store bietet {{tier}} gerade nicht an.',
  thanks: 'Danke! Alle in der Familie können es ab sofort nutzen.',
  outcomes: {
    purchased: 'Willkommen bei {{tier}}',
    restored: '{{tier}} ist wiederhergestellt',
    changeScheduled: 'Dein neuer Tarif {{tier}} beginnt mit der nächsten Verlängerung.',
    pending: 'Warten auf Bestätigung. Dein Tarif beginnt, sobald der Store die Zahlung bestätigt.',
    unconfirmed:
      'Der Store hat die Zahlung angenommen, aber wir konnten sie noch nicht bestätigen. Wir versuchen es erneut. Bitte kaufe nicht noch einmal.',
    purchaseCancelled: 'Kauf abgebrochen. Dein Tarif bleibt unverändert.',
    purchaseFailed: 'Der Kauf hat nicht geklappt. Dein Tarif bleibt unverändert.',
    restoreCancelled: 'Wiederherstellung abgebrochen. Dein Tarif bleibt unverändert.',
    restoreFailed: 'Deine Käufe ließen sich nicht wiederherstellen. Dein Tarif bleibt unverändert.',
    nothingToRestore: 'Dieses Store-Konto hat kein aktives Abo. Dein Tarif bleibt unverändert.',
    offline: 'Dafür brauchst du Internet. Dein Tarif bleibt unverändert.',
  },
};
