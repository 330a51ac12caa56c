import type { transfer as english } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof english> = {
  "import": {
    "title": "Kalender importieren",
    "heading": "Bring deinen Kalender mit",
    "intro": "Wähle eine .ics-Datei mit bis zu 10 MB und 10.000 Terminen. Du siehst eine Vorschau, bevor etwas hinzugefügt wird.",
    "chooseFile": "Datei wählen",
    "chooseAnother": "Andere Datei wählen",
    "tooLarge": "Diese Datei ist zu groß. Kalenderdateien dürfen bis zu 10 MB haben.",
    "notAllowed": "Bitte ein Elternteil, einen Kalender zu importieren",
    "sourcesTitle": "So bekommst du die Datei",
    "sources": {
      "google": "Google Kalender",
      "apple": "Apple Kalender",
      "outlook": "Outlook",
      "school": "Schule oder Verein"
    },
    "sourceSteps": {
      "google": "Am Computer: Einstellungen › Importieren & Exportieren. Dann ZIP entpacken.",
      "apple": "Am Mac: Ablage › Exportieren › Exportieren.",
      "outlook": "Am Computer: Datei › Kalender speichern.",
      "school": "Suche auf der Website nach „iCal“ oder „Kalender herunterladen“."
    },
    "counts": {
      "created_one": "{{count}} neuer Termin",
      "created_other": "{{count}} neue Termine",
      "updated_one": "{{count}} geändert",
      "updated_other": "{{count}} geändert",
      "unchanged_one": "{{count}} schon da",
      "unchanged_other": "{{count}} schon da",
      "deleted_one": "{{count}} entfernt",
      "deleted_other": "{{count}} entfernt"
    },
    "noEvents": "Keine Termine zum Importieren",
    "who": "Für wen?",
    "whoHint": "Ohne Auswahl gilt es für die ganze Familie.",
    "category": "Kategorie",
    "categories": {
      "general": "Allgemein",
      "school": "Schule",
      "health": "Gesundheit"
    },
    "appliesToExisting": "Auch für vorhandene Termine",
    "appliesToExistingDetail": "Sonst behalten sie ihre Personen und Kategorie.",
    "preview": "Vorschau",
    "repeats": "Serie",
    "andMore": "und {{number}} weitere",
    "remarksTitle": "Gut zu wissen",
    "reasons": {
      "cancelled": "Ausgelassen: abgesagt",
      "invalid_dates": "Ausgelassen: Datum fehlt oder ist ungültig",
      "not_an_event": "Ausgelassen: Aufgaben und andere Einträge",
      "duplicate": "Ausgelassen: doppelt in der Datei",
      "not_editable": "Ausgelassen: schon von jemand anderem eingetragen",
      "no_upcoming_occurrence": "Ausgelassen: besondere Serie ohne Termin in den nächsten zwei Jahren",
      "unsupported_rule": "Nur der erste Termin: Die Wiederholung ist nicht lesbar",
      "range_change": "Eine Änderung späterer Termine gilt nur für einen Termin",
      "expanded": "Besondere Serie: Einzeltermine für die nächsten zwei Jahre",
      "unknown_time_zone": "Unbekannte Zeitzone: Prüfe die Uhrzeit",
      "unreadable_line": "Einige Angaben sind nicht lesbar",
      "shortened": "Sehr langer Text wird gekürzt",
      "private": "Als privat markiert, hier aber für deine Familie sichtbar"
    },
    "confirm": "Termine importieren",
    "nothingNew": "Nichts Neues zu importieren",
    "doneTitle": "Dein Kalender ist da",
    "openCalendar": "Kalender öffnen"
  },
  "export": {
    "title": "Meine Daten exportieren",
    "heading": "Deine Daten gehören dir",
    "intro": "Hol dir eine ZIP-Datei mit allem, was du in {{family}} sehen kannst, samt Verlauf.",
    "create": "Export erstellen",
    "createAgain": "Neuen Export erstellen",
    "preparing": "Daten werden gepackt",
    "pending": "Das kann ein paar Minuten dauern. Du kannst später wiederkommen.",
    "failed": "Der Export konnte nicht erstellt werden. Bitte versuch es noch einmal.",
    "readyTitle": "Dein Export ist fertig",
    "readyMessage": "{{size}} · Läuft ab: {{expiry}}",
    "share": "Sichern oder teilen",
    "contentsTitle": "Das ist drin",
    "contents": {
      "records": "Alle deine Einträge",
      "calendar": "Der Kalender",
      "images": "Fotos"
    },
    "contentDetails": {
      "records": "Aufgaben, Listen, Notizen, Nachrichten und mehr als JSON-Dateien",
      "calendar": "Eine .ics-Datei für andere Kalender-Apps",
      "images": "Aus Aufgaben, Notizen und Chats"
    },
    "privacy": "Nur du kannst die Datei herunterladen. Nach einem Tag wird sie bei Porchlight gelöscht.",
    "expired": "Dein Export vom {{date}} wurde bei Porchlight gelöscht. Exporte bleiben einen Tag lang verfügbar."
  }
};
