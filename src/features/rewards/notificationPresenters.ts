import type { NotificationPresenter } from '@/lib/feature';
import { getTable } from '@/lib/sync/records';

function createRedemptionPresenter(
  event: 'requested' | 'approved' | 'rejected',
): NotificationPresenter {
  return {
    icon: 'gift',
    accent: 'rewards',
    describe: ({ refId, params, actorName, tables, t }) => ({
      title: t(`rewards.notifications.${event}`, { name: actorName }),
      detail: String(params.name),
      destination: {
        name: 'Rewards',
        params: { memberId: getTable(tables, 'redemptions').get(refId)?.member_id },
      },
    }),
  };
}

export const notificationPresenters: Record<string, NotificationPresenter> = {
  redemption_requested: createRedemptionPresenter('requested'),
  redemption_approved: createRedemptionPresenter('approved'),
  redemption_rejected: createRedemptionPresenter('rejected'),
  points_adjusted: {
    icon: 'star',
    accent: 'rewards',
    describe({ refId, params, actorName, tables, t }) {
      const amount = Number(params.amount);
      const event = amount > 0 ? 'pointsAdded' : 'pointsSubtracted';
      const memberId = getTable(tables, 'point-transactions').get(refId)?.member_id;
      return {
        title: t(`rewards.notifications.${event}`, { name: actorName, count: Math.abs(amount) }),
        detail: String(params.reason),
        destination: { name: 'Rewards', params: { memberId } },
      };
    },
  },
};
