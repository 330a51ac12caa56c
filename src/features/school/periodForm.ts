import { z } from 'zod/v3';

import { getDayPeriods, getPeriodSlot, getTimeSlots, suggestNextSlot } from './timetable';
import { MAX_SUBJECT_LENGTH, type SchoolPeriod } from './types';

import { i18n } from '@/i18n';
import { optionalText, requiredText } from '@/lib/validation';

const MAX_ROOM_LENGTH = 40;

export const periodSchema = z
  .object({
    subject: requiredText(MAX_SUBJECT_LENGTH),
    room: optionalText(MAX_ROOM_LENGTH),
    weekday: z.number(),
    start_time: z.string(),
    end_time: z.string(),
  })
  .refine(
    ({ start_time, end_time }) => start_time < end_time,
    () => ({ path: ['end_time'], message: i18n.t('school.timetable.endBeforeStart') }),
  );

export type PeriodValues = z.infer<typeof periodSchema>;

/** A new lesson takes the chosen slot, or else the one after that day's last lesson. */
export function getNewPeriodValues(
  periods: readonly SchoolPeriod[],
  weekday: number,
  startTime?: string,
): PeriodValues {
  const slots = getTimeSlots(periods);
  const lastPeriod = getDayPeriods(periods, weekday).pop();
  const slot =
    slots.find(({ start_time }) => start_time === startTime) ??
    suggestNextSlot(slots, lastPeriod && getPeriodSlot(lastPeriod));
  return { subject: '', room: '', weekday, ...slot };
}

export function getPeriodValues(period: SchoolPeriod): PeriodValues {
  const { subject, room, weekday } = period;
  return { subject, room, weekday, ...getPeriodSlot(period) };
}
