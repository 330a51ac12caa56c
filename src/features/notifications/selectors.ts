import type { Notification } from './types';

import { getRecords, type Tables } from '@/lib/sync/records';
import { compareTimestamps } from '@/lib/timestamps';

export function sortNewestFirst(notifications: readonly Notification[]): Notification[] {
  return [...notifications].sort((first, second) =>
    compareTimestamps(second.created_at, first.created_at),
  );
}

/** Newest first. */
export function selectUnreadNotifications(tables: Tables): Notification[] {
  return sortNewestFirst(getRecords(tables, 'notifications').filter(({ read_at }) => !read_at));
}

export function countUnread(notifications: readonly Notification[]): number {
  return notifications.filter(({ read_at }) => !read_at).length;
}
