import { z } from 'zod/v3';

import { type EventValues, getFirstDate, type Timing } from './eventValues';
import { MAX_DATE, MIN_DATE, type RecurrenceRule } from './types';

import { i18n } from '@/i18n';
import { countDaysBetween } from '@/lib/calendarDates';
import { optionalText, requiredText } from '@/lib/validation';

const MAX_LOCATION_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;
const MAX_DURATION_DAYS = 365;

export type EditorValues = EventValues & { copiesToPhone: boolean };

function isInDateRange(date: string): boolean {
  return date > MIN_DATE && date < MAX_DATE;
}

/** Also used to show the error while the user is still choosing. */
export function findTimingError(timing: Timing): string | undefined {
  const dayCount = countDaysBetween(timing.start_date, timing.end_date);
  const endsEarlierInDay = !timing.all_day && timing.end_time < timing.start_time;
  if (!isInDateRange(timing.start_date) || !isInDateRange(timing.end_date)) {
    return i18n.t('calendar.errors.dateRange');
  }
  if (dayCount < 0 || (dayCount === 0 && endsEarlierInDay)) {
    return i18n.t('calendar.errors.endBeforeStart');
  }
  return dayCount >= MAX_DURATION_DAYS ? i18n.t('calendar.errors.tooLong') : undefined;
}

/** storedEndDate is exempt from the check, so that the last occurrence can move past it. */
export function createEventSchema(storedEndDate: string | null) {
  function hasValidRecurrenceEnd(values: Pick<EventValues, 'rule' | 'timing'>): boolean {
    const endDate = values.rule.recurrence_end_date;
    return endDate === null || endDate === storedEndDate || endDate >= getFirstDate(values);
  }

  return z
    .object({
      title: requiredText(),
      location: optionalText(MAX_LOCATION_LENGTH),
      notes: optionalText(MAX_NOTES_LENGTH),
      category: z.enum(['general', 'school', 'health']),
      assignee_ids: z.array(z.string()),
      reminder_minutes: z.number().nullable(),
      timing: z.custom<Timing>().refine(
        (timing) => !findTimingError(timing),
        (timing) => ({ message: findTimingError(timing) }),
      ),
      rule: z.custom<RecurrenceRule>(),
      copiesToPhone: z.boolean(),
    })
    .refine(hasValidRecurrenceEnd, () => ({
      path: ['rule'],
      message: i18n.t('calendar.errors.repeatEndBeforeStart'),
    }));
}
