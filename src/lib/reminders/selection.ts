import type { Reminder } from './types';

/** iOS keeps this many pending notifications, and silently drops the rest. */
export const MAX_PENDING_COUNT = 64;

const DAY_MS = 24 * 60 * 60_000;

/**
 * A repeating reminder sorts before every date, because one slot covers all its occurrences. An
 * inessential weekly one sorts by its next day, so that many of them cannot displace today's dates.
 */
function getSortTimestamp({ trigger, isEssential }: Reminder, now: number): number {
  if (trigger.type === 'date') return trigger.timestamp;
  if (trigger.type === 'daily' || isEssential) return 0;
  return now + ((trigger.weekday - new Date(now).getDay() + 7) % 7) * DAY_MS;
}

/** Returns at most limit future reminders: the essential ones first, and then the soonest. */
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
        getSortTimestamp(first, now) - getSortTimestamp(second, now),
    )
    .slice(0, limit);
}
