export const notifications = {
  "title": "Notifications",
  "settingsTitle": "Notification settings",
  "settingsScope": "For you, in {{family}}",
  "unread": "Unread",
  "unreadCount_one": "{{count}} unread",
  "unreadCount_other": "{{count}} unread",
  "allRead": "All caught up",
  "markRead": "Mark as read",
  "markAllRead": "Mark All Read",
  "markTaken": "Mark Taken",
  "sections": {
    "unread": "New",
    "read": "Earlier"
  },
  "emptyTitle": "All quiet",
  "emptyMessage": "When something in your family needs you, it shows up here.",
  "emptyAction": "Choose notifications",
  "unknownType": "There’s news. Update Porchlight to read it.",
  "alwaysRecorded": "Health and safety alerts always reach your inbox, even when their switch is off.",
  "categories": {
    "calendar": "Calendar",
    "tasks": "Tasks",
    "rewards": "Rewards",
    "chat": "Chat",
    "health": "Health",
    "safety": "Safety",
    "family": "Family"
  },
  "categoryDetails": {
    "calendar": "Reminders and changes to your events",
    "tasks": "New, due and finished tasks",
    "rewards": "Requests and answers",
    "chat": "New messages",
    "health": "Dose reminders and alerts",
    "safety": "Pickups, location requests and Safe Places",
    "family": "New members and other news"
  },
  "permission": {
    "denied": "Notifications are off on this phone, so reminders can’t reach you.",
    "undetermined": "Get reminders and news even when Porchlight is closed.",
    "turnOn": "Turn on"
  },
  "exactAlarms": {
    "title": "On-time reminders",
    "detail": "Allow “Alarms & reminders” for Porchlight, or Android may be up to an hour late.",
    "message": "Android may deliver reminders up to an hour late. To get them on the minute, choose Porchlight on the next screen and allow “Alarms & reminders”."
  }
};
