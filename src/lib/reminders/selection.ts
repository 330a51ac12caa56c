import type { Reminder } from './types';

/** iOS keeps this many pending notifications, and silently drops the rest. */
export const MAX_PENDING_COUNT = 64;

/** Repeating reminders sort before every date, because one slot covers all their occurrences. */
function getSortTimestamp({ trigger }: Reminder): number {
  return trigger.type === 'date' ? trigger.timestamp : 0;
}

/** Returns at most limit future reminders: essential first, then repeating, then soonest. */
export function selectReminders<T extends Reminder>(
  reminders: readonly T[],
  now: number,
  limit: number = MAX_PENDING_COUNT,
): T[] {
  return reminders
    .filter(({ trigger }) => trigger.type !== 'date' || trigger.timestamp > now)
    .sort(
      (first, second) =>
        Number(second.isEssential ?? false) - Number(first.isEssential ?? false) ||
        getSortTimestamp(first) - getSortTimestamp(second),
    )
    .slice(0, limit);
}
