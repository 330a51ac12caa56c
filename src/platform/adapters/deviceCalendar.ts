import {
  type ExpoCalendar,
  Frequency,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { DeviceCalendar, DeviceEvent } from '../interfaces/deviceCalendar';

import { addCalendarDays } from '@/lib/calendarDates';

const FREQUENCIES = {
  daily: Frequency.DAILY,
  weekly: Frequency.WEEKLY,
  monthly: Frequency.MONTHLY,
  yearly: Frequency.YEARLY,
};

async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars()).filter((calendar) => calendar.allowsModifications);
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

function convertSpan(span: DeviceEvent['span']) {
  if (!span.isAllDay) {
    return { allDay: false, startDate: span.start, endDate: span.end, timeZone: span.timeZone };
  }
  // iOS reads the local dates, both inclusive. Android needs UTC midnights, the end exclusive.
  return Platform.OS === 'ios'
    ? {
        allDay: true,
        startDate: new Date(`${span.startDate}T00:00:00`),
        endDate: new Date(`${span.endDate}T23:59:59`),
      }
    : {
        allDay: true,
        startDate: new Date(span.startDate),
        endDate: new Date(addCalendarDays(span.endDate, 1)),
        timeZone: 'UTC',
      };
}

export function createDeviceCalendar(): DeviceCalendar {
  return {
    async addEvents(events) {
      // Write-only on iOS. Android ignores the argument.
      const permission = await requestCalendarPermissions(true);
      if (!permission.granted) return 'denied';
      const calendar = await findWritableCalendar();
      if (!calendar) return 'noCalendar';

      for (const { span, recurrence, ...texts } of events) {
        await calendar.createEvent({
          ...texts,
          ...convertSpan(span),
          ...(recurrence && {
            recurrenceRule: {
              frequency: FREQUENCIES[recurrence.frequency],
              interval: recurrence.interval,
              endDate: recurrence.until,
            },
          }),
        });
      }
      return 'added';
    },
  };
}
