export const transfer = {
  "import": {
    "title": "Import a calendar",
    "heading": "Bring your calendar along",
    "intro": "Choose an .ics file of up to 10 MB and 10,000 events. You’ll see a preview before anything is added.",
    "chooseFile": "Choose a file",
    "chooseAnother": "Choose another file",
    "tooLarge": "This file is too large. Calendar files can be up to 10 MB.",
    "notAllowed": "Ask a parent to import a calendar",
    "sourcesTitle": "Where to get the file",
    "sources": {
      "google": "Google Calendar",
      "apple": "Apple Calendar",
      "outlook": "Outlook",
      "school": "School or club"
    },
    "sourceSteps": {
      "google": "On a computer: Settings › Import & export. Then unpack the ZIP.",
      "apple": "On a Mac: File › Export › Export.",
      "outlook": "On a computer: File › Save Calendar.",
      "school": "Look for “iCal” or “Download calendar” on its website."
    },
    "counts": {
      "created_one": "{{count}} new event",
      "created_other": "{{count}} new events",
      "updated_one": "{{count}} changed",
      "updated_other": "{{count}} changed",
      "unchanged_one": "{{count}} already here",
      "unchanged_other": "{{count}} already here",
      "deleted_one": "{{count}} removed",
      "deleted_other": "{{count}} removed"
    },
    "noEvents": "No events to import",
    "who": "Who is it for?",
    "whoHint": "Choose nobody for the whole family.",
    "category": "Category",
    "categories": {
      "general": "General",
      "school": "School",
      "health": "Health"
    },
    "appliesToExisting": "Also for events already here",
    "appliesToExistingDetail": "Otherwise they keep their people and category.",
    "preview": "Preview",
    "repeats": "Repeats",
    "andMore": "and {{number}} more",
    "remarksTitle": "Good to know",
    "reasons": {
      "cancelled": "Left out: cancelled",
      "invalid_dates": "Left out: dates missing or impossible",
      "not_an_event": "Left out: to-dos and other entries",
      "duplicate": "Left out: in the file twice",
      "not_editable": "Left out: someone else already added it",
      "no_upcoming_occurrence": "Left out: unusual repeat, with no date in the next two years",
      "unsupported_rule": "First date only: its repeat can’t be read",
      "range_change": "A change to later dates applies to one date only",
      "expanded": "Unusual repeat: single events for the next two years",
      "unknown_time_zone": "Unknown time zone: check the time",
      "unreadable_line": "Some details can’t be read",
      "shortened": "Very long text is shortened",
      "private": "Marked private, but visible to your family here"
    },
    "confirm": "Import events",
    "nothingNew": "Nothing new to import",
    "doneTitle": "Your calendar is in",
    "openCalendar": "Open the calendar"
  },
  "export": {
    "title": "Export my data",
    "heading": "Your data is yours",
    "intro": "Get one ZIP file with everything you can see in {{family}}, history included.",
    "create": "Create export",
    "createAgain": "Create a new export",
    "preparing": "Packing your data",
    "pending": "This can take a few minutes. You can leave and come back.",
    "failed": "The export couldn’t be created. Please try again.",
    "readyTitle": "Your export is ready",
    "readyMessage": "{{size}} · Expires: {{expiry}}",
    "share": "Save or share",
    "contentsTitle": "What’s inside",
    "contents": {
      "records": "All your records",
      "calendar": "The calendar",
      "images": "Photos"
    },
    "contentDetails": {
      "records": "Tasks, lists, notes, messages and more, as JSON files",
      "calendar": "An .ics file that other calendar apps can open",
      "images": "From tasks, notes and chats"
    },
    "privacy": "Only you can download the file, and it’s deleted from Porchlight after a day.",
    "expired": "Your export of {{date}} has been deleted from Porchlight. Exports are kept for a day."
  }
};
