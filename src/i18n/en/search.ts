export const search = {
  "title": "Search",
  "placeholder": "Events, tasks, notes and more",
  "emptyTitle": "Find anything",
  "emptyMessage": "Search everything that’s shared with you, even offline.",
  "noResults": "Nothing found for “{{query}}”",
  "noResultsMessage": "Try fewer words. Old messages and long-finished tasks aren’t searched.",
  "groups": {
    "members": "Members",
    "events": "Events",
    "tasks": "Tasks",
    "routines": "Routines",
    "rewards": "Rewards",
    "lists": "Lists",
    "list-items": "On lists",
    "notes": "Notes",
    "health-items": "Health",
    "school-periods": "Lessons",
    "grades": "Grades",
    "school-contacts": "School contacts",
    "school-notes": "School notes",
    "safe-places": "Safe Places",
    "messages": "Messages"
  }
};
