import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  "title": "Početna",
  "welcome": "Dobro došli, {{name}}",
  "morning": "Dobro jutro, {{name}}",
  "afternoon": "Dobar dan, {{name}}",
  "evening": "Dobro veče, {{name}}",
  "childGreeting": "Zdravo, {{name}}!",
  "moreForReward": "Još {{number}} za: {{name}}",
  "inbox": "Otvori obavijesti",
  "inboxUnread": "Otvori obavijesti, nepročitanih: {{number}}",
  "events": "Događaji",
  "tasksCounter": "Zadaci",
  "myTasks": "Moji zadaci",
  "toApprove": "Odobri",
  "points": "Bodovi",
  "routines": "Rutine",
  "waiting": "Čeka na tebe",
  "sharedLists": "Podijeljeno s tobom",
  "unread": "Novo za tebe",
  "all": "Sve",
  "allCount": "Sve ({{number}})",
  "emptyTitle": "Danas ništa nije u planu",
  "emptyMessage": "Ovdje se pojavljuju događaji, zadaci i doze.",
  "emptyMessageOthers": "Uživaj u danu. Sve novo pojavit će se ovdje.",
  "getStarted": "Prvi koraci",
  "steps": {
    "invite": "Pozovi člana",
    "inviteDetail": "Partnera, djecu ili dadilju",
    "event": "Dodaj događaj",
    "eventDetail": "Svi ga odmah vide",
    "routine": "Napravi rutinu",
    "routineDetail": "Jutra su lakša korak po korak"
  }
};
