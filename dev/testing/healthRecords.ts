import { randomUUID } from 'node:crypto';

import type { DoseLog, HealthItem } from '@/features/health/types';
import { getInstant } from '@/lib/calendarDates';
import { ALL_WEEKDAYS } from '@/lib/weekdays';

/** An open-ended medication, due every day at 08:00. */
export function buildHealthItem(fields: Partial<HealthItem> = {}): HealthItem {
  return {
    id: randomUUID(),
    member_id: 'mateo',
    type: 'medication',
    name: 'Amoxicillin',
    details: '5 ml with food',
    date: null,
    end_date: null,
    schedule_times: ['08:00:00'],
    weekdays: ALL_WEEKDAYS,
    time: null,
    reminder_minutes: null,
    created_at: '2027-01-01T09:00:00Z',
    ...fields,
  };
}

/** wallClock is `yyyy-MM-dd HH:mm` in Berlin. */
export function getBerlinInstant(wallClock: string): Date {
  return getInstant(wallClock.slice(0, 10), wallClock.slice(11), 'Europe/Berlin');
}

/** A mark of the dose at wallClock, made on time. */
export function buildDoseLog(
  item: HealthItem,
  wallClock: string,
  fields: Partial<DoseLog> = {},
): DoseLog {
  const instant = getBerlinInstant(wallClock).toISOString();
  return {
    id: randomUUID(),
    health_item_id: item.id,
    scheduled_date: wallClock.slice(0, 10),
    scheduled_time: `${wallClock.slice(11)}:00`,
    scheduled_at: instant,
    taken_at: instant,
    marked_by_id: 'jonas',
    ...fields,
  };
}
