import type { routines as english } from '../en/routines';
import type { Translation } from '../translation';

export const routines: Translation<typeof english> = {
  "newRoutine": "Nova rutina",
  "createRoutine": "Napravi rutinu",
  "editRoutine": "Uredi rutinu",
  "deleteRoutine": "Izbriši rutinu",
  "routineName": "Naziv rutine",
  "startFromTemplate": "Ili počni od predloška",
  "assignee": "Za koga",
  "chooseMember": "Odaberi za koga je rutina.",
  "days": "Dani",
  "chooseDay": "Odaberi barem jedan dan.",
  "steps": "Koraci",
  "stepNumber": "Korak {{number}}",
  "addStep": "Dodaj korak",
  "addOneStep": "Dodaj barem jedan korak.",
  "stepLimit": "Najviše {{max}} koraka",
  "moveUp": "Pomjeri korak {{number}} gore",
  "moveDown": "Pomjeri korak {{number}} dolje",
  "removeStep": "Ukloni korak {{number}}",
  "points": "Bodovi za završetak",
  "reminder": "Podsjetnik",
  "reminderTime": "Vrijeme",
  "reminderBody": "Vrijeme je za tvoju rutinu!",
  "reminderBodyFor": "{{name}}: vrijeme je za rutinu.",
  "everyDay": "Svaki dan",
  "workingDays": "Radnim danima",
  "otherDays": "Ostali dani",
  "allDone": "Sve urađeno!",
  "dayOff": "Slobodan dan",
  "dayOffNotice": "Ovog dana nema ove rutine.",
  "pastDayNotice": "Samo roditelj može mijenjati ranije dane.",
  "unassigned": "Još niko",
  "unassignedNotice": "Uredi rutinu da je nekome dodijeliš.",
  "streak_one": "{{count}} zaredom",
  "streak_few": "{{count}} zaredom",
  "streak_other": "{{count}} zaredom",
  "emptyTitle": "Još nema rutina",
  "emptyMessage": "Jutra su lakša korak po korak. Počni od predloška.",
  "emptyMessageChild": "Kad ti je roditelj napravi, pojavit će se ovdje.",
  "templates": {
    "morning": {
      "name": "Jutro",
      "step1": "Obuci se",
      "step2": "Doručkuj",
      "step3": "Operi zube",
      "step4": "Spremi školsku torbu"
    },
    "bedtime": {
      "name": "Pred spavanje",
      "step1": "Pospremi igračke",
      "step2": "Obuci pidžamu",
      "step3": "Operi zube",
      "step4": "Vrijeme za priču"
    },
    "homework": {
      "name": "Zadaća",
      "step1": "Raščisti sto",
      "step2": "Uradi zadaću",
      "step3": "Čitaj deset minuta",
      "step4": "Spremi se za sutra"
    }
  }
};
