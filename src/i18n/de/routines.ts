import type { routines as english } from '../en/routines';
import type { Translation } from '../translation';

export const routines: Translation<typeof english> = {
  "newRoutine": "Neue Routine",
  "createRoutine": "Routine erstellen",
  "editRoutine": "Routine bearbeiten",
  "deleteRoutine": "Routine löschen",
  "routineName": "Name der Routine",
  "startFromTemplate": "Oder nimm eine Vorlage",
  "assignee": "Für wen",
  "chooseMember": "Wähle, für wen die Routine ist.",
  "days": "Tage",
  "chooseDay": "Wähle mindestens einen Tag.",
  "steps": "Schritte",
  "stepNumber": "Schritt {{number}}",
  "addStep": "Schritt hinzufügen",
  "addOneStep": "Füge mindestens einen Schritt hinzu.",
  "stepLimit": "Bis zu {{max}} Schritte",
  "moveUp": "Schritt {{number}} nach oben",
  "moveDown": "Schritt {{number}} nach unten",
  "removeStep": "Schritt {{number}} entfernen",
  "points": "Punkte fürs Schaffen",
  "reminder": "Erinnerung",
  "reminderTime": "Uhrzeit",
  "reminderBody": "Zeit für deine Routine!",
  "reminderBodyFor": "Zeit für die Routine von {{name}}.",
  "everyDay": "Jeden Tag",
  "workingDays": "Montag bis Freitag",
  "otherDays": "Andere Tage",
  "allDone": "Geschafft!",
  "dayOff": "Freier Tag",
  "dayOffNotice": "An diesem Tag hat die Routine frei.",
  "pastDayNotice": "Frühere Tage kann nur ein Elternteil ändern.",
  "unassigned": "Noch niemand",
  "unassignedNotice": "Bearbeite die Routine, um sie jemandem zu geben.",
  "streak_one": "{{count}} in Folge",
  "streak_other": "{{count}} in Folge",
  "emptyTitle": "Noch keine Routinen",
  "emptyMessage": "Schritt für Schritt läuft der Morgen besser. Nimm eine Vorlage.",
  "emptyMessageChild": "Wenn ein Elternteil eine für dich anlegt, erscheint sie hier.",
  "templates": {
    "morning": {
      "name": "Morgens",
      "step1": "Anziehen",
      "step2": "Frühstücken",
      "step3": "Zähne putzen",
      "step4": "Schultasche packen"
    },
    "bedtime": {
      "name": "Schlafenszeit",
      "step1": "Spielzeug wegräumen",
      "step2": "Schlafanzug anziehen",
      "step3": "Zähne putzen",
      "step4": "Geschichte lesen"
    },
    "homework": {
      "name": "Hausaufgaben",
      "step1": "Schreibtisch freiräumen",
      "step2": "Hausaufgaben machen",
      "step3": "Zehn Minuten lesen",
      "step4": "Für morgen packen"
    }
  }
};
