import type { TFunction } from 'i18next';

import { EVERY_DAY, type Routine, WORKING_DAYS } from './types';

import { formatWeekday, getOrderedWeekdays } from '@/lib/dates';

export function describeWeekdays({ weekdays }: Routine, t: TFunction): string {
  if (weekdays.length === EVERY_DAY.length) return t('routines.everyDay');
  if (weekdays.join() === WORKING_DAYS.join()) return t('routines.workingDays');
  return getOrderedWeekdays()
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'short'))
    .join(', ');
}
