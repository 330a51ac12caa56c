import type { TFunction } from 'i18next';

import type { Routine } from './types';

import { formatWeekdayList } from '@/lib/dates';
import { ALL_WEEKDAYS, WORKDAYS } from '@/lib/weekdays';

export function describeWeekdays({ weekdays }: Routine, t: TFunction): string {
  if (weekdays.length === ALL_WEEKDAYS.length) return t('routines.everyDay');
  if (weekdays.join() === WORKDAYS.join()) return t('routines.workingDays');
  return formatWeekdayList(weekdays);
}
