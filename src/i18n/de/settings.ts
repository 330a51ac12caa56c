import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  app: 'App',
  family: 'Familie',
  account: 'Konto',
  appearance: 'Design',
  appearances: {
    system: 'Automatisch',
    light: 'Hell',
    dark: 'Dunkel',
  },
  notifications: 'Mitteilungen',
  subscription: 'Abo',
  importCalendar: 'Kalender importieren',
  exportData: 'Daten exportieren',
  terms: 'Nutzungsbedingungen',
  analytics: 'Nutzungsstatistik',
  analyticsDetail: 'Geöffnete Ansichten, nie ihre Inhalte',
  privacy: {
    title: 'Datenschutz in Kürze',
    heading: 'Nur für euch',
    introduction:
      'Keine Werbung, kein Verkauf von Daten. Jedes Handy erhält nur, was sein Mitglied sehen darf.',
    policy: 'Datenschutzerklärung lesen',
    sections: {
      visibility: 'Wer was sieht',
      retention: 'Was wie lange bleibt',
    },
    topics: {
      plans: {
        title: 'Kalender, Aufgaben, Listen',
        text: 'Eltern sehen alles. Erwachsene sehen Kalender, Aufgaben und Familienlisten. Kinder sehen Eigenes und was die ganze Familie betrifft. Haushaltshilfen sehen nur Zugewiesenes und Geteiltes. Gäste lesen den Kalender und geteilte Listen.',
      },
      chat: {
        title: 'Chat',
        text: 'Eine Direktnachricht sehen nur die beiden Beteiligten, also auch kein anderes Elternteil. Eltern bestimmen, wem Kinder und Haushaltshilfen schreiben dürfen.',
      },
      notes: {
        title: 'Notizen',
        text: 'Wer eine Notiz schreibt, bestimmt, wer sie sieht. Eine private Notiz sehen auch Eltern nicht.',
      },
      care: {
        title: 'Gesundheit und Schule',
        text: 'Eltern sehen beides. Wenn ein Elternteil es erlaubt, sehen Kinder ihre eigenen Einträge und Erwachsene die Gesundheitseinträge.',
      },
      location: {
        title: 'Standort',
        text: 'Nur Eltern sehen den Standort eines Kindes, und nur wenn sie es einschalten und das Handy es erlaubt. Das Kind sieht jede Anfrage. Erwachsene werden nie geortet.',
      },
      content: {
        title: 'Eure Inhalte',
        text: 'Bleiben auf unserem Server, bis ihr sie löscht. Sie werden verschlüsselt übertragen, aber nicht Ende-zu-Ende. Abmelden löscht sie von diesem Handy.',
      },
      positions: {
        title: 'Kein Standortverlauf',
        text: 'Nur der letzte Standort, 7 Tage lang. Sicherheitsmeldungen werden nach 30 Tagen gelöscht.',
      },
      deletion: {
        title: 'Ein gelöschtes Konto',
        text: 'Sofort geschlossen, innerhalb von 30 Tagen gelöscht. Geteiltes bleibt unter „Ehemaliges Mitglied“ bei der Familie.',
      },
      analytics: {
        title: 'Nutzungsstatistik',
        text: 'Aus, bis eine erwachsene Person sie einschaltet. Name der Ansicht und Uhrzeit bleiben 90 Tage, ohne dein Konto.',
      },
      crashes: {
        title: 'Absturzberichte',
        text: 'Technische Angaben zu einem Absturz können an Sentry gehen, ohne Namen und Familieninhalte.',
      },
    },
  },
  deleteAccount: {
    title: 'Konto löschen',
    access: 'Du verlässt alle deine Familien und wirst sofort abgemeldet.',
    erased:
      'Innerhalb von 30 Tagen werden deine Anmeldedaten, Nachrichten, privaten Notizen, Fotos und Gesundheitseinträge gelöscht.',
    family: '„{{name}}“ hat keine weiteren Mitglieder und wird mitgelöscht.',
    submit: 'Mein Konto löschen',
    done: 'Dein Konto ist geschlossen und wird innerhalb von 30 Tagen gelöscht.',
    transferTitle: 'Übertrage zuerst die Verwaltung',
    transferMessage:
      'Du verwaltest „{{name}}“, und es gibt weitere Mitglieder. Übergib die Familie an ein anderes Elternteil oder lösche sie.',
    switchTo: 'Zu „{{name}}“ wechseln',
    childNote: 'Ein Elternteil kann dein Konto löschen, auf deiner Seite unter „Mitglieder“.',
  },
};
