import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  "title": "Start",
  "welcome": "Willkommen, {{name}}",
  "morning": "Guten Morgen, {{name}}",
  "afternoon": "Guten Tag, {{name}}",
  "evening": "Guten Abend, {{name}}",
  "childGreeting": "Hallo, {{name}}!",
  "moreForReward": "Noch {{number}} für {{name}}",
  "inbox": "Posteingang öffnen",
  "inboxUnread": "Posteingang öffnen, {{number}} ungelesen",
  "events": "Termine",
  "tasksCounter": "Aufgaben",
  "myTasks": "Meine Aufgaben",
  "toApprove": "Zu prüfen",
  "points": "Punkte",
  "routines": "Routinen",
  "waiting": "Wartet auf dich",
  "sharedLists": "Mit dir geteilt",
  "unread": "Neu für dich",
  "all": "Alle",
  "allCount": "Alle {{number}}",
  "emptyTitle": "Heute steht nichts an",
  "emptyMessage": "Hier erscheinen Termine, Aufgaben und Medikamente.",
  "emptyMessageOthers": "Genieß den Tag. Neues erscheint hier.",
  "getStarted": "Die ersten Schritte",
  "steps": {
    "invite": "Mitglied einladen",
    "inviteDetail": "Partner, Kinder oder Babysitter",
    "event": "Termin eintragen",
    "eventDetail": "Alle sehen ihn sofort",
    "routine": "Routine erstellen",
    "routineDetail": "Schritt für Schritt durch den Morgen"
  }
};
