import { CalendarScreen } from './CalendarScreen';
import { EventEditorScreen } from './EventEditorScreen';
import { EventScreen } from './EventScreen';
import { notificationPresenters } from './notificationPresenters';
import { eventReminderSource } from './reminders';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface TabParams {
    Calendar: undefined;
  }
  interface ScreenParams {
    /** date is an occurrence date. Without it, a series shows its next occurrence. */
    Event: { eventId: string; date?: string };
    /** Without eventId, a new event on date, or today, for assigneeId. */
    EventEditor: { eventId?: string; date?: string; assigneeId?: string };
  }
}

export const calendarFeature: Feature = {
  tab: {
    name: 'Calendar',
    labelKey: 'calendar.title',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
    component: CalendarScreen,
  },
  screens: { Event: EventScreen },
  editors: { EventEditor: EventEditorScreen },
  reminderSources: [eventReminderSource],
  notificationPresenters,
};
