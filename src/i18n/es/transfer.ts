import type { transfer as english } from '../en/transfer';
import type { Translation } from '../translation';

export const transfer: Translation<typeof english> = {
  "import": {
    "title": "Importar calendario",
    "heading": "Trae tu calendario",
    "intro": "Elige un archivo .ics de hasta 10 MB y 10 000 eventos. Verás una vista previa antes de añadir nada.",
    "chooseFile": "Elegir un archivo",
    "chooseAnother": "Elegir otro archivo",
    "tooLarge": "Este archivo es demasiado grande. El máximo es de 10 MB.",
    "notAllowed": "Pide a tu madre o padre que importe un calendario",
    "sourcesTitle": "Dónde conseguir el archivo",
    "sources": {
      "google": "Google Calendar",
      "apple": "Calendario de Apple",
      "outlook": "Outlook",
      "school": "Colegio o club"
    },
    "sourceSteps": {
      "google": "En un ordenador: Configuración › Importar y exportar. Luego abre el ZIP.",
      "apple": "En un Mac: Archivo › Exportar › Exportar.",
      "outlook": "En un ordenador: Archivo › Guardar calendario.",
      "school": "Busca «iCal» o «Descargar calendario» en su web."
    },
    "counts": {
      "created_one": "{{count}} evento nuevo",
      "created_other": "{{count}} eventos nuevos",
      "updated_one": "{{count}} modificado",
      "updated_other": "{{count}} modificados",
      "unchanged_one": "{{count}} ya existe",
      "unchanged_other": "{{count}} ya existen",
      "deleted_one": "{{count}} eliminado",
      "deleted_other": "{{count}} eliminados"
    },
    "noEvents": "No hay eventos que importar",
    "who": "¿Para quién es?",
    "whoHint": "Si no eliges a nadie, es para toda la familia.",
    "category": "Categoría",
    "categories": {
      "general": "General",
      "school": "Colegio",
      "health": "Salud"
    },
    "appliesToExisting": "También para los que ya existen",
    "appliesToExistingDetail": "Si no, mantienen sus personas y su categoría.",
    "preview": "Vista previa",
    "repeats": "Se repite",
    "andMore": "y {{number}} más",
    "remarksTitle": "Ten en cuenta",
    "reasons": {
      "cancelled": "Omitido: cancelado",
      "invalid_dates": "Omitido: faltan fechas o no son válidas",
      "not_an_event": "Omitido: tareas y otras entradas",
      "duplicate": "Omitido: repetido en el archivo",
      "not_editable": "Omitido: ya lo añadió otra persona",
      "no_upcoming_occurrence": "Omitido: repetición especial sin fechas en los próximos dos años",
      "unsupported_rule": "Solo la primera fecha: no se puede leer la repetición",
      "range_change": "Un cambio de las fechas siguientes se aplica solo a una",
      "expanded": "Repetición especial: eventos sueltos para los próximos dos años",
      "unknown_time_zone": "Zona horaria desconocida: revisa la hora",
      "unreadable_line": "Algunos detalles no se pueden leer",
      "shortened": "El texto muy largo se acorta",
      "private": "Marcado como privado, pero aquí lo ve tu familia"
    },
    "confirm": "Importar eventos",
    "nothingNew": "No hay nada nuevo que importar",
    "doneTitle": "Tu calendario ya está aquí",
    "openCalendar": "Abrir el calendario"
  },
  "export": {
    "title": "Exportar mis datos",
    "heading": "Tus datos son tuyos",
    "intro": "Obtén un archivo ZIP con todo lo que puedes ver en {{family}}, historial incluido.",
    "create": "Crear exportación",
    "createAgain": "Crear otra exportación",
    "preparing": "Preparando tus datos",
    "pending": "Puede tardar unos minutos. Puedes salir y volver más tarde.",
    "failed": "No se pudo crear la exportación. Inténtalo de nuevo.",
    "readyTitle": "Tu exportación está lista",
    "readyMessage": "{{size}} · Caduca: {{expiry}}",
    "share": "Guardar o compartir",
    "contentsTitle": "Qué contiene",
    "contents": {
      "records": "Todos tus registros",
      "calendar": "El calendario",
      "images": "Fotos"
    },
    "contentDetails": {
      "records": "Tareas, listas, notas, mensajes y más, en archivos JSON",
      "calendar": "Un archivo .ics que se abre en otros calendarios",
      "images": "De tareas, notas y chats"
    },
    "privacy": "Solo tú puedes descargar el archivo, y se borra de Porchlight al cabo de un día.",
    "expired": "Tu exportación del {{date}} ya se borró de Porchlight. Se guardan durante un día."
  }
};
