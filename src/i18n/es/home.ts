import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  "title": "Inicio",
  "welcome": "Ya estás en casa, {{name}}",
  "morning": "Buenos días, {{name}}",
  "afternoon": "Buenas tardes, {{name}}",
  "evening": "Buenas noches, {{name}}",
  "childGreeting": "¡Hola, {{name}}!",
  "moreForReward": "{{number}} más para {{name}}",
  "inbox": "Abrir avisos",
  "inboxUnread": "Abrir avisos, {{number}} sin leer",
  "events": "Eventos",
  "tasksCounter": "Mis tareas",
  "myTasks": "Mis tareas",
  "toApprove": "Por aprobar",
  "points": "Puntos",
  "routines": "Rutinas",
  "waiting": "Pendiente de ti",
  "sharedLists": "Compartido contigo",
  "unread": "Novedades",
  "all": "Todo",
  "allCount": "Todo ({{number}})",
  "emptyTitle": "Hoy no hay nada previsto",
  "emptyMessage": "Aquí aparecen los eventos, las tareas y las dosis.",
  "emptyMessageOthers": "Disfruta del día. Lo nuevo aparecerá aquí.",
  "getStarted": "Primeros pasos",
  "steps": {
    "invite": "Invita a alguien",
    "inviteDetail": "Pareja, hijos o niñera",
    "event": "Añade un evento",
    "eventDetail": "Todos lo ven al momento",
    "routine": "Crea una rutina",
    "routineDetail": "Las mañanas van mejor paso a paso"
  }
};
