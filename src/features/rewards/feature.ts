import { PointsAdjustmentScreen } from './PointsAdjustmentScreen';
import { RewardEditorScreen } from './RewardEditorScreen';
import { RewardsScreen, useRewardsSummary } from './RewardsScreen';
import { notificationPresenters } from './notificationPresenters';

import type { Feature } from '@/lib/feature';
import { isHouseholdMember } from '@/lib/roles';

declare module '@/lib/navigation' {
  interface ScreenParams {
    /** memberId selects whose balance a parent sees first. */
    Rewards: { memberId?: string } | undefined;
    RewardEditor: { rewardId?: string };
    PointsAdjustment: { memberId: string };
  }
}

export const rewardsFeature: Feature = {
  screens: { Rewards: RewardsScreen },
  editors: { RewardEditor: RewardEditorScreen, PointsAdjustment: PointsAdjustmentScreen },
  tile: {
    labelKey: 'rewards.title',
    icon: 'gift-outline',
    accent: 'rewards',
    destination: { name: 'Rewards', params: undefined },
    isVisible: isHouseholdMember,
    useSummary: useRewardsSummary,
  },
  notificationPresenters,
};
