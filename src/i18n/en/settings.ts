export const settings = {
  app: 'App',
  family: 'Family',
  account: 'Account',
  appearance: 'Appearance',
  appearances: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  notifications: 'Notifications',
  subscription: 'Subscription',
  importCalendar: 'Import a calendar',
  exportData: 'Export data',
  terms: 'Terms of use',
  analytics: 'Share usage analytics',
  analyticsDetail: 'Which screens you open, never what’s on them',
  privacy: {
    title: 'Privacy summary',
    heading: 'Only for your family',
    introduction:
      'No ads, and no selling of data. Each phone receives only what its member may see.',
    policy: 'Read the privacy policy',
    sections: {
      visibility: 'Who sees what',
      retention: 'What we keep, and how long',
    },
    topics: {
      plans: {
        title: 'Calendar, tasks and lists',
        text: 'Parents see all of them. Adults see the calendar, tasks and family lists. Children see their own and the whole family’s. Service workers see only what’s assigned or shared. Observers read the calendar and shared lists.',
      },
      chat: {
        title: 'Chat',
        text: 'A direct message is seen only by the two people in it, not by other parents. Parents choose whom children and service workers can write to.',
      },
      notes: {
        title: 'Notes',
        text: 'The author chooses who sees a note. A private note is hidden from parents too.',
      },
      care: {
        title: 'Health and school',
        text: 'Parents see both. If a parent allows it, children see their own, and an adult sees health records.',
      },
      location: {
        title: 'Location',
        text: 'Only parents see a child’s location, and only if they turned it on and the phone allows it. The child sees every request. Adults are never located.',
      },
      content: {
        title: 'Your family’s content',
        text: 'Kept on our server until you delete it. It’s sent encrypted, but not end-to-end. Signing out erases it from this phone.',
      },
      positions: {
        title: 'No location history',
        text: 'Only the latest position, for 7 days. Safety alerts are erased after 30 days.',
      },
      deletion: {
        title: 'A deleted account',
        text: 'Closed at once, and erased within 30 days. What was shared stays with the family, under “Former member”.',
      },
      analytics: {
        title: 'Analytics',
        text: 'Off unless an adult turns them on. A screen’s name and the time are kept for 90 days, without your account.',
      },
      crashes: {
        title: 'Crash reports',
        text: 'Technical details of a crash may go to Sentry, without names or family content.',
      },
    },
  },
  deleteAccount: {
    title: 'Delete Account',
    access: 'You leave all your families and are signed out at once.',
    erased:
      'Within 30 days, your login, messages, private notes, photos and health records are erased.',
    family: '“{{name}}” has no other member, and is deleted too.',
    submit: 'Delete my account',
    done: 'Your account is closed, and will be erased within 30 days.',
    transferTitle: 'Transfer ownership first',
    transferMessage:
      'You own “{{name}}”, and it has other members. Hand it to another parent, or delete the family.',
    switchTo: 'Switch to “{{name}}”',
    childNote: 'A parent can delete your account, on your page in Members.',
  },
};
