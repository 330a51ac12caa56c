import type { TFunction } from 'i18next';
import { create } from 'zustand';

import { CATEGORIES } from './categories';
import type { Notification } from './types';

import type { NotificationPresenter } from '@/lib/feature';
import { getTable, type Tables } from '@/lib/sync/records';

type Presenters = Partial<Record<string, NotificationPresenter>>;

/** Every feature's presenters, by notification type. */
export const usePresenters = create<{ presenters: Presenters }>(() => ({ presenters: {} }));

type PresentedFields = Pick<Notification, 'type' | 'category' | 'ref_id' | 'actor_id' | 'params'>;

export function presentNotification(
  notification: PresentedFields,
  { presenters, tables, t }: { presenters: Presenters; tables: Tables; t: TFunction },
): Pick<NotificationPresenter, 'icon' | 'accent'> & ReturnType<NotificationPresenter['describe']> {
  const { type, category, ref_id, actor_id, params } = notification;
  const presenter = presenters[type];
  if (!presenter) {
    // A newer server can send a type that this version of the app does not know.
    const { icon, accent } = CATEGORIES[category] ?? CATEGORIES.family;
    const destination = { name: 'Notifications', params: undefined } as const;
    return { icon, accent, title: t('notifications.unknownType'), destination };
  }
  const actor = actor_id ? getTable(tables, 'members').get(actor_id) : undefined;
  const description = presenter.describe({
    refId: ref_id,
    params: params as Record<string, string | number>,
    actorName: actor?.display_name ?? '',
    tables,
    t,
  });
  return { icon: presenter.icon, accent: presenter.accent, ...description };
}
