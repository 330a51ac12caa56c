import type { Category, Notification, NotificationSettings } from './types';

import { i18n } from '@/i18n';
import type { Replica } from '@/lib/sync/Replica';
import { updateEffect } from '@/lib/sync/mutation';
import { enqueueMutation, updateRecord } from '@/store/mutations';

function buildReadEffect({ id }: Notification) {
  return updateEffect('notifications', id, { read_at: new Date().toISOString() });
}

export function markRead(notification: Notification, replica?: Replica): void {
  if (notification.read_at) return;
  enqueueMutation({
    route: 'notifications/{id}/read',
    id: notification.id,
    label: i18n.t('notifications.markRead'),
    effects: [buildReadEffect(notification)],
    ignoresNotFound: true,
    replica,
  });
}

export function markAllRead(notifications: readonly Notification[]): void {
  const unread = notifications.filter(({ read_at }) => !read_at);
  if (unread.length === 0) return;
  const newestTimestamp = Math.max(...unread.map(({ created_at }) => Date.parse(created_at)));
  enqueueMutation({
    route: 'notifications/read-all',
    // Date.parse drops the server's microseconds, so the bound is rounded up.
    body: { created_until: new Date(newestTimestamp + 1).toISOString() },
    label: i18n.t('notifications.markAllRead'),
    effects: unread.map(buildReadEffect),
  });
}

export function setCategoryEnabled(
  settings: NotificationSettings,
  category: Category,
  isEnabled: boolean,
): void {
  updateRecord(
    'notification-settings',
    settings,
    { [`${category}_enabled`]: isEnabled },
    { label: i18n.t('notifications.settingsTitle') },
  );
}
