import type { SchoolPeriod } from './types';

import { compareStrings, foldText } from '@/lib/text';
import { compareByCreation } from '@/lib/timestamps';
import { WORKDAYS } from '@/lib/weekdays';

const FIRST_START_TIME = '08:00';
const DEFAULT_DURATION_MINUTES = 45;
const LAST_MINUTE = 24 * 60 - 1;

/** `HH:mm` times. */
export interface TimeSlot {
  start_time: string;
  end_time: string;
}

export function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Stops at 23:59. */
export function addMinutes(time: string, minuteCount: number): string {
  const minutes = Math.min(parseMinutes(time) + minuteCount, LAST_MINUTE);
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}

export function getPeriodSlot({ start_time, end_time }: SchoolPeriod): TimeSlot {
  return {
    start_time: start_time.slice(0, 5),
    end_time: end_time?.slice(0, 5) ?? addMinutes(start_time, DEFAULT_DURATION_MINUTES),
  };
}

export function getDayPeriods(periods: readonly SchoolPeriod[], weekday: number): SchoolPeriod[] {
  return periods
    .filter((period) => period.weekday === weekday)
    .sort((first, second) => compareStrings(first.start_time, second.start_time));
}

/** The seven ISO weekdays, starting with firstWeekday. */
export function getWeekdaysFrom(firstWeekday: number): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => ((firstWeekday - 1 + offset) % 7) + 1);
}

/** Monday to Friday, and any other day that has a lesson. */
export function isSchoolDay(periods: readonly SchoolPeriod[], weekday: number): boolean {
  return WORKDAYS.includes(weekday) || periods.some((period) => period.weekday === weekday);
}

/** One slot per distinct start time, in order, with the earliest end that is used with it. */
export function getTimeSlots(periods: readonly SchoolPeriod[]): TimeSlot[] {
  return periods
    .map(getPeriodSlot)
    .sort(
      (first, second) =>
        compareStrings(first.start_time, second.start_time) ||
        compareStrings(first.end_time, second.end_time),
    )
    .filter((slot, index, slots) => slot.start_time !== slots[index - 1]?.start_time);
}

/** The first of slots that starts once previous has ended, or else one of the same length. */
export function suggestNextSlot(slots: readonly TimeSlot[], previous?: TimeSlot): TimeSlot {
  const knownSlot = slots.find(({ start_time }) => start_time >= (previous?.end_time ?? ''));
  if (knownSlot) return knownSlot;
  const start_time = previous?.end_time ?? FIRST_START_TIME;
  const duration = previous
    ? parseMinutes(previous.end_time) - parseMinutes(previous.start_time)
    : DEFAULT_DURATION_MINUTES;
  return { start_time, end_time: addMinutes(start_time, duration) };
}

/** The room of the subject's most recently added lesson. */
export function findSubjectRoom(periods: readonly SchoolPeriod[], subject: string): string {
  const [latest] = periods
    .filter((period) => foldText(period.subject) === foldText(subject))
    .sort((first, second) => compareByCreation(second, first));
  return latest?.room ?? '';
}

export function isInProgress(period: SchoolPeriod, weekday: number, time: string): boolean {
  const { start_time, end_time } = getPeriodSlot(period);
  return period.weekday === weekday && start_time <= time && time < end_time;
}
