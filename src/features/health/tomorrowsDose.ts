import { getDosesOn, getMedications } from './doses';
import type { Dose } from './types';

import { addCalendarDays } from '@/lib/calendarDates';
import type { Tables } from '@/lib/sync/records';
import { compareStrings } from '@/lib/text';

/** The first unrecorded dose on the day after today, the family's date. */
export function findTomorrowsDose(tables: Tables, today: string): Dose | undefined {
  return getMedications(tables)
    .flatMap((item) => getDosesOn(tables, item, addCalendarDays(today, 1)))
    .filter(({ logs }) => logs.length === 0)
    .sort(
      (first, second) =>
        compareStrings(first.time, second.time) ||
        compareStrings(first.item.name, second.item.name),
    )[0];
}
