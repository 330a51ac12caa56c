import type { transfer as english } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof english> = {
  "import": {
    "title": "Uvoz kalendara",
    "heading": "Prenesi svoj kalendar",
    "intro": "Odaberi .ics datoteku do 10 MB i 10.000 događaja. Vidjet ćeš pregled prije nego što se išta doda.",
    "chooseFile": "Odaberi datoteku",
    "chooseAnother": "Odaberi drugu datoteku",
    "tooLarge": "Ova datoteka je prevelika. Kalendar može imati najviše 10 MB.",
    "notAllowed": "Zamoli roditelja da uveze kalendar",
    "sourcesTitle": "Gdje pronaći datoteku",
    "sources": {
      "google": "Google kalendar",
      "apple": "Apple kalendar",
      "outlook": "Outlook",
      "school": "Škola ili klub"
    },
    "sourceSteps": {
      "google": "Na računaru: Postavke › Uvoz i izvoz. Zatim raspakuj ZIP.",
      "apple": "Na Macu: File › Export › Export.",
      "outlook": "Na računaru: Datoteka › Sačuvaj kalendar.",
      "school": "Na web stranici potraži „iCal“ ili „Preuzmi kalendar“."
    },
    "counts": {
      "created_one": "{{count}} novi događaj",
      "created_few": "{{count}} nova događaja",
      "created_other": "{{count}} novih događaja",
      "updated_one": "{{count}} izmijenjen",
      "updated_few": "{{count}} izmijenjena",
      "updated_other": "{{count}} izmijenjenih",
      "unchanged_one": "{{count}} već postoji",
      "unchanged_few": "{{count}} već postoje",
      "unchanged_other": "{{count}} već postoji",
      "deleted_one": "{{count}} uklonjen",
      "deleted_few": "{{count}} uklonjena",
      "deleted_other": "{{count}} uklonjenih"
    },
    "noEvents": "Nema događaja za uvoz",
    "who": "Za koga je?",
    "whoHint": "Bez odabira važi za cijelu porodicu.",
    "category": "Kategorija",
    "categories": {
      "general": "Općenito",
      "school": "Škola",
      "health": "Zdravlje"
    },
    "appliesToExisting": "I za postojeće događaje",
    "appliesToExistingDetail": "Inače zadržavaju svoje osobe i kategoriju.",
    "preview": "Pregled",
    "repeats": "Ponavlja se",
    "andMore": "i još {{number}}",
    "remarksTitle": "Dobro je znati",
    "reasons": {
      "cancelled": "Izostavljeno: otkazano",
      "invalid_dates": "Izostavljeno: datum nedostaje ili nije ispravan",
      "not_an_event": "Izostavljeno: zadaci i druge stavke",
      "duplicate": "Izostavljeno: dvaput u datoteci",
      "not_editable": "Izostavljeno: već dodala druga osoba",
      "no_upcoming_occurrence": "Izostavljeno: neobično ponavljanje bez termina u naredne dvije godine",
      "unsupported_rule": "Samo prvi termin: ponavljanje se ne može pročitati",
      "range_change": "Izmjena kasnijih termina važi samo za jedan termin",
      "expanded": "Neobično ponavljanje: pojedinačni događaji za naredne dvije godine",
      "unknown_time_zone": "Nepoznata vremenska zona: provjeri vrijeme",
      "unreadable_line": "Neki detalji se ne mogu pročitati",
      "shortened": "Vrlo dug tekst se skraćuje",
      "private": "Označeno kao privatno, ali ovdje vidljivo porodici"
    },
    "confirm": "Uvezi događaje",
    "nothingNew": "Nema ništa novo za uvoz",
    "doneTitle": "Kalendar je uvezen",
    "openCalendar": "Otvori kalendar"
  },
  "export": {
    "title": "Izvoz mojih podataka",
    "heading": "Tvoji podaci su tvoji",
    "intro": "Preuzmi jednu ZIP datoteku sa svime što vidiš u porodici {{family}}, uključujući historiju.",
    "create": "Napravi izvoz",
    "createAgain": "Napravi novi izvoz",
    "preparing": "Pakujemo tvoje podatke",
    "pending": "Ovo može potrajati nekoliko minuta. Možeš se vratiti kasnije.",
    "failed": "Izvoz nije uspio. Pokušaj ponovo.",
    "readyTitle": "Tvoj izvoz je spreman",
    "readyMessage": "{{size}} · Ističe: {{expiry}}",
    "share": "Sačuvaj ili podijeli",
    "contentsTitle": "Šta sadrži",
    "contents": {
      "records": "Svi tvoji zapisi",
      "calendar": "Kalendar",
      "images": "Fotografije"
    },
    "contentDetails": {
      "records": "Zadaci, liste, bilješke, poruke i drugo, kao JSON datoteke",
      "calendar": "Datoteka .ics koju otvaraju i drugi kalendari",
      "images": "Iz zadataka, bilješki i razgovora"
    },
    "privacy": "Samo ti možeš preuzeti datoteku, a nakon jednog dana briše se iz Porchlighta.",
    "expired": "Tvoj izvoz od {{date}} izbrisan je iz Porchlighta. Izvozi se čuvaju jedan dan."
  }
};
