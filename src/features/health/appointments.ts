import { getRecords, type Tables } from '@/lib/sync/records';

/** date and time (`HH:mm`) are wall-clock values in the family's time zone. */
export interface Appointment {
  id: string;
  title: string;
  memberId: string;
  date: string;
  time: string | null;
}

export function getAppointments(tables: Tables): Appointment[] {
  return getRecords(tables, 'health-items').flatMap(({ id, type, name, member_id, date, time }) =>
    type === 'appointment' && date !== null
      ? [{ id, title: name, memberId: member_id, date, time: time?.slice(0, 5) ?? null }]
      : [],
  );
}
