import type { routines as english } from '../en/routines';
import type { Translation } from '../translation';

export const routines: Translation<typeof english> = {
  "newRoutine": "Nueva rutina",
  "createRoutine": "Crear una rutina",
  "editRoutine": "Editar rutina",
  "deleteRoutine": "Eliminar rutina",
  "routineName": "Nombre de la rutina",
  "startFromTemplate": "O empieza con una plantilla",
  "assignee": "Para quién",
  "chooseMember": "Elige para quién es la rutina.",
  "days": "Días",
  "chooseDay": "Elige al menos un día.",
  "steps": "Pasos",
  "stepNumber": "Paso {{number}}",
  "addStep": "Añadir un paso",
  "addOneStep": "Añade al menos un paso.",
  "stepLimit": "Hasta {{max}} pasos",
  "moveUp": "Subir el paso {{number}}",
  "moveDown": "Bajar el paso {{number}}",
  "removeStep": "Quitar el paso {{number}}",
  "points": "Puntos al terminar",
  "reminder": "Recordatorio",
  "reminderTime": "Hora",
  "reminderBody": "¡Es hora de tu rutina!",
  "reminderBodyFor": "Es hora de la rutina de {{name}}.",
  "everyDay": "Todos los días",
  "workingDays": "De lunes a viernes",
  "otherDays": "Otros días",
  "allDone": "¡Todo hecho!",
  "dayOff": "Día libre",
  "dayOffNotice": "Este día la rutina descansa.",
  "pastDayNotice": "Solo tu madre o padre puede cambiar un día anterior.",
  "unassigned": "Nadie todavía",
  "unassignedNotice": "Edita la rutina para asignársela a alguien.",
  "streak_one": "{{count}} seguido",
  "streak_other": "{{count}} seguidos",
  "emptyTitle": "Aún no hay rutinas",
  "emptyMessage": "Las mañanas van mejor paso a paso. Empieza con una plantilla.",
  "emptyMessageChild": "Cuando creen una para ti, aparecerá aquí.",
  "templates": {
    "morning": {
      "name": "Por la mañana",
      "step1": "Vestirse",
      "step2": "Desayunar",
      "step3": "Lavarse los dientes",
      "step4": "Preparar la mochila"
    },
    "bedtime": {
      "name": "A dormir",
      "step1": "Recoger los juguetes",
      "step2": "Ponerse el pijama",
      "step3": "Lavarse los dientes",
      "step4": "Leer un cuento"
    },
    "homework": {
      "name": "Deberes",
      "step1": "Despejar la mesa",
      "step2": "Hacer los deberes",
      "step3": "Leer diez minutos",
      "step4": "Preparar lo de mañana"
    }
  }
};
