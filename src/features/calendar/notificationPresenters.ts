import { formatEventDate, formatLongDate } from './format';
import { getEventDestination } from './selectors';

import { getLocalWallClock } from '@/lib/calendarDates';
import type { NotificationPresenter } from '@/lib/feature';
import { getTable } from '@/lib/sync/records';

/** For a notification about an event that the reader can open. */
function createEventPresenter(key: 'assigned' | 'added' | 'changed'): NotificationPresenter {
  return {
    icon: 'calendar',
    accent: 'calendar',
    describe({ refId, actorName, tables, t }) {
      const event = getTable(tables, 'events').get(refId);
      const title = event?.title ?? t('calendar.event');
      return {
        title: t(`calendar.notifications.${key}`, { name: actorName, title }),
        detail: event && formatEventDate(event, getLocalWallClock(new Date()).date),
        destination: getEventDestination({ id: refId }),
      };
    },
  };
}

/** For an event that may be gone. params holds its date, and its title unless it is a health one. */
function createRemovalPresenter(key: 'cancelled' | 'unassigned'): NotificationPresenter {
  return {
    icon: 'calendar-clear',
    accent: 'calendar',
    describe({ params, actorName, t }) {
      const title = params.title ?? t('calendar.healthAppointment');
      const date = formatLongDate(String(params.date));
      return {
        title: t(`calendar.notifications.${key}`, { name: actorName, title }),
        detail: params.scope === 'following' ? t('calendar.fromDate', { date }) : date,
        destination: { name: 'Tabs', params: { screen: 'Calendar' } },
      };
    },
  };
}

export const notificationPresenters: Record<string, NotificationPresenter> = {
  event_assigned: createEventPresenter('assigned'),
  event_added: createEventPresenter('added'),
  event_changed: createEventPresenter('changed'),
  event_cancelled: createRemovalPresenter('cancelled'),
  event_unassigned: createRemovalPresenter('unassigned'),
};
