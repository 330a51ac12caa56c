import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from './BalanceCard';
import { HistoryRow } from './HistoryRow';
import { RedemptionRow } from './RedemptionRow';
import { RewardCatalog } from './RewardCatalog';
import { canEarnPoints, getEarningMembers, getHistory, getPendingRedemptions } from './selectors';
import { useOlderRecords } from './useOlderRecords';

import {
  Button,
  Card,
  Chip,
  ChipScroller,
  EmptyState,
  Fab,
  getMemberAccent,
  getRecordId,
  GroupedList,
  HistoryFooter,
  MissingRecordScreen,
  Screen,
  SectionTitle,
} from '@/components';
import type { Member } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useNow } from '@/lib/useNow';
import { useActiveMembers, useCurrentMember, useRecords } from '@/store/records';

export function useRewardsSummary(): string {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const requestCount = getPendingRedemptions(useRecords('redemptions')).length;
  const rewardCount = useRecords('rewards').length;
  if (!isParent(member)) return t('rewards.points', { count: member.points_balance ?? 0 });
  if (requestCount > 0) return t('rewards.requestCount', { count: requestCount });
  if (rewardCount > 0) return t('rewards.rewardCount', { count: rewardCount });
  return t('rewards.emptyTitle');
}

export function RewardsScreen({ route }: ScreenProps<'Rewards'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useCurrentMember();
  const canManage = isParent(actor);
  const earningMembers = getEarningMembers(useActiveMembers());
  const hasRewards = useRecords('rewards').length > 0;
  const choices = canManage ? earningMembers : [actor];
  const member = choices.find(({ id }) => id === route.params?.memberId) ?? choices[0] ?? actor;
  if (!canEarnPoints(actor)) return <MissingRecordScreen />;

  const openEditor = () => navigation.navigate('RewardEditor', {});
  return (
    <Screen
      title={t('rewards.title')}
      isScrollable={false}
      fab={canManage && hasRewards && <Fab label={t('rewards.newReward')} onPress={openEditor} />}
      header={
        choices.length > 1 && (
          <ChipScroller>
            {choices.map((choice) => (
              <Chip
                key={choice.id}
                emoji={choice.emoji}
                label={`${choice.display_name} · ${choice.points_balance}`}
                accessibilityLabel={`${choice.display_name}, ${t('rewards.points', { count: choice.points_balance ?? 0 })}`}
                color={getMemberAccent(choice)}
                isSelected={choice.id === member.id}
                onPress={() =>
                  navigation.dispatch(CommonActions.setParams({ memberId: choice.id }))
                }
              />
            ))}
          </ChipScroller>
        )
      }
    >
      <MemberRewards member={member} canManage={canManage} />
    </Screen>
  );
}

function MemberRewards({ member, canManage }: { member: Member; canManage: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const hasRewards = useRecords('rewards').length > 0;
  const redemptions = useRecords('redemptions');
  const transactions = useRecords('point-transactions');
  const requests = getPendingRedemptions(redemptions);
  const pager = useOlderRecords('point-transactions', 'created_before', { member_id: member.id });
  const history = useMemo(
    () => getHistory(transactions, redemptions, member.id),
    [transactions, redemptions, member.id],
  );
  const newRewardAction = {
    label: t('rewards.newReward'),
    onPress: () => navigation.navigate('RewardEditor', {}),
  };

  const header = (
    <>
      <BalanceCard member={member} />
      {canManage && (
        <Button
          isCompact
          variant="tinted"
          color="rewards"
          icon="sparkles"
          label={t('rewards.adjust')}
          onPress={() => navigation.navigate('PointsAdjustment', { memberId: member.id })}
        />
      )}
      {requests.length > 0 && (
        <>
          <SectionTitle title={t(canManage ? 'rewards.waitingForYou' : 'rewards.requested')} />
          <Card>
            {requests.map((redemption) => (
              <RedemptionRow key={redemption.id} redemption={redemption} />
            ))}
          </Card>
        </>
      )}
      {hasRewards ? (
        <>
          <SectionTitle title={t('rewards.pickReward')} />
          <RewardCatalog member={member} />
        </>
      ) : (
        <EmptyState
          icon="gift-outline"
          color="rewards"
          title={t('rewards.emptyTitle')}
          message={t(canManage ? 'rewards.emptyMessage' : 'rewards.emptyMessageChild')}
          action={canManage ? newRewardAction : undefined}
        />
      )}
    </>
  );

  return (
    <GroupedList
      header={header}
      sections={[{ key: 'history', header: { title: t('rewards.history') }, items: history }]}
      getKey={getRecordId}
      renderItem={(entry) => <HistoryRow entry={entry} now={now} />}
      footer={<HistoryFooter pager={pager} />}
    />
  );
}
