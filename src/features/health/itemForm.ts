import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { getScheduleTimes } from './doses';
import type { HealthItem, HealthItemType } from './types';

import { i18n } from '@/i18n';
import { optionalText, requiredText } from '@/lib/validation';
import { ALL_WEEKDAYS } from '@/lib/weekdays';

export const MAX_SCHEDULE_TIME_COUNT = 12;
const MAX_DETAILS_LENGTH = 2000;
const SUGGESTED_HOURS = [8, 20, 14, 12, 16, 18, 10, 22, 6, 0, 2, 4];

export const itemSchema = z
  .object({
    name: requiredText(),
    details: optionalText(MAX_DETAILS_LENGTH),
    date: z.string().nullable(),
    end_date: z.string().nullable(),
    schedule_times: z.array(z.string()).refine(
      (times) => new Set(times).size === times.length,
      () => ({ message: i18n.t('health.editor.duplicateTime') }),
    ),
    weekdays: z.array(z.number()).refine(
      ({ length }) => length > 0,
      () => ({ message: i18n.t('health.editor.noWeekday') }),
    ),
    time: z.string().nullable(),
    reminder_minutes: z.number().nullable(),
  })
  .refine(
    ({ date, end_date }) => date === null || end_date === null || date <= end_date,
    () => ({ path: ['end_date'], message: i18n.t('health.editor.endBeforeStart') }),
  );

export type ItemValues = z.infer<typeof itemSchema>;

export function getNewItemValues(type: HealthItemType, today: string): ItemValues {
  return {
    name: '',
    details: '',
    date: type === 'allergy' ? null : today,
    end_date: null,
    schedule_times: type === 'medication' ? ['08:00'] : [],
    weekdays: ALL_WEEKDAYS,
    time: type === 'appointment' ? '15:00' : null,
    reminder_minutes: type === 'appointment' ? 60 : null,
  };
}

export function getItemValues(item: HealthItem): ItemValues {
  const { id, member_id, type, created_at, ...values } = item;
  return {
    ...values,
    schedule_times: getScheduleTimes(item),
    time: item.time?.slice(0, 5) ?? null,
  };
}

/** values as the server returns them, so that an untouched field does not count as an edit. */
export function normalizeValues(values: ItemValues): ItemValues {
  const isAsNeeded = values.schedule_times.length === 0;
  return {
    ...values,
    schedule_times: values.schedule_times.map((time) => `${time}:00`).sort(),
    weekdays: ALL_WEEKDAYS.filter((weekday) => isAsNeeded || values.weekdays.includes(weekday)),
    time: values.time && `${values.time}:00`,
  };
}

/** The first common dose time that times lacks. Undefined only with MAX_SCHEDULE_TIME_COUNT times. */
export function suggestTime(times: readonly string[]): string | undefined {
  return SUGGESTED_HOURS.map((hour) => `${String(hour).padStart(2, '0')}:00`).find(
    (time) => !times.includes(time),
  );
}

export function getReminderOptions(t: TFunction): { value: number | null; label: string }[] {
  return [
    { value: null, label: t('health.reminderOptions.none') },
    { value: 30, label: t('health.reminderOptions.halfHour') },
    { value: 60, label: t('health.reminderOptions.hour') },
    { value: 120, label: t('health.reminderOptions.twoHours') },
    { value: 24 * 60, label: t('health.reminderOptions.day') },
    { value: 7 * 24 * 60, label: t('health.reminderOptions.week') },
  ];
}
