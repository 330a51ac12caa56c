import { describeAlert, formatAge, getMemberName } from './descriptions';

import type { NotificationPresenter } from '@/lib/feature';
import { getTable } from '@/lib/sync/records';

const destination = { name: 'Safety', params: undefined } as const;

export const notificationPresenters: Record<string, NotificationPresenter> = {
  location_requested: {
    icon: 'locate',
    accent: 'safety',
    describe: ({ actorName, t }) => ({
      title: t('safety.lastRequest', { name: actorName }),
      destination,
    }),
  },
  location_request_ended: {
    icon: 'locate',
    accent: 'safety',
    describe({ refId, tables, t }) {
      const request = getTable(tables, 'location-requests').get(refId);
      if (!request) return { title: t('safety.incomingSheet'), destination };
      return {
        title: t(`safety.status.${request.status}`),
        detail: getMemberName(tables, request.child_id),
        destination,
      };
    },
  },
  location_shared: {
    icon: 'navigate',
    accent: 'safety',
    describe: ({ actorName, t }) => ({
      title: t('safety.status.shared'),
      detail: actorName,
      destination,
    }),
  },
  safety_alert: {
    icon: 'shield-checkmark',
    accent: 'safety',
    describe({ refId, tables, t }) {
      const alert = getTable(tables, 'safety-alerts').get(refId);
      if (!alert) return { title: t('safety.title'), destination };
      // An alert that waited in the child's queue is older than its inbox row.
      const isQueued = alert.kind === 'entered_place' || alert.kind === 'left_place';
      const detail = isQueued ? formatAge(alert.occurred_at, new Date()) : undefined;
      return { title: describeAlert(alert, tables), detail, destination };
    },
  },
  pickup_answered: {
    icon: 'car',
    accent: 'safety',
    describe({ refId, actorName, tables, t }) {
      const alert = getTable(tables, 'safety-alerts').get(refId);
      return {
        title: t('safety.onTheWay', { name: actorName }),
        detail: alert && describeAlert(alert, tables),
        destination,
      };
    },
  },
};
