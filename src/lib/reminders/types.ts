import type { TFunction } from 'i18next';

import type { Family, Member } from '@/lib/api/types';
import type { Destination } from '@/lib/navigation';
import type { CollectionName, Tables } from '@/lib/sync/records';

export type ReminderTrigger =
  | { type: 'date'; timestamp: number }
  /** Repeats in the phone's time zone, and counts once toward the system's limit. */
  | { type: 'daily'; hour: number; minute: number }
  /** weekday is ISO: 1 is Monday and 7 is Sunday. */
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface Reminder {
  /** Stable for the same reminder, and unique within its family. */
  key: string;
  category: 'calendar' | 'tasks' | 'health';
  /** Shown on the lock screen, so without medication names, grades or coordinates. */
  title: string;
  body: string;
  trigger: ReminderTrigger;
  /** Opened by a tap. */
  destination: Destination;
  /** Opened by a Mark Taken button, which only reminders with this field have. */
  markTakenDestination?: Destination;
  /** Keeps its slot ahead of all other reminders when the system's limit is reached. */
  isEssential?: boolean;
}

export interface ReminderContext {
  tables: Tables;
  family: Family;
  /** The signed-in user's member in this family. */
  member: Member;
  now: Date;
  t: TFunction;
}

/** Derives, as a pure function, the reminders that one family's records call for. */
export interface LocalReminderSource {
  /** The source runs again when one of these, the members or the family changes. */
  collections: CollectionName[];
  getReminders(context: ReminderContext): Reminder[];
}
