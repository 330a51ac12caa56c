import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PointsBadge } from './PointsBadge';
import { redeemReward } from './mutations';
import { getPendingRedemptions, sortRewards } from './selectors';
import type { Reward } from './types';

import { Button, Card, Emoji, Icon, PendingBadge, Text, Touchable } from '@/components';
import type { Member } from '@/lib/api/types';
import { openDestination } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { askConfirmation } from '@/store/confirmation';
import { useCurrentMember, useRecords } from '@/store/records';
import { spacing, useHasLargeText } from '@/theme';

/** The rewards in two columns, or one with large text, priced against member's balance. */
export function RewardCatalog({ member }: { member: Member }) {
  const hasLargeText = useHasLargeText();
  const rewards = sortRewards(useRecords('rewards'));
  const requestedIds = getPendingRedemptions(useRecords('redemptions'))
    .filter(({ member_id }) => member_id === member.id)
    .map(({ reward_id }) => reward_id);
  return (
    <View style={styles.grid}>
      {rewards.map((reward) => (
        <View key={reward.id} style={[styles.cell, hasLargeText && styles.wideCell]}>
          <RewardTile
            reward={reward}
            member={member}
            isRequested={requestedIds.includes(reward.id)}
          />
        </View>
      ))}
    </View>
  );
}

function RewardTile(props: { reward: Reward; member: Member; isRequested: boolean }) {
  const { reward, member, isRequested } = props;
  const { t } = useTranslation();
  const actor = useCurrentMember();
  const canEdit = isParent(actor);
  const missingCount = reward.cost - (member.points_balance ?? 0);

  function describeAvailability(): string {
    if (isRequested) return t(canEdit ? 'rewards.waitingForYou' : 'rewards.requested');
    if (missingCount > 0) return t('rewards.moreToGo', { count: missingCount });
    return t(member.id === actor.id ? 'rewards.youHaveEnough' : 'rewards.hasEnough');
  }

  async function handleRedeem(): Promise<void> {
    const isConfirmed =
      !isParent(actor) ||
      (await askConfirmation({
        title: t('rewards.redeemTitle', { reward: reward.name, name: member.display_name }),
        message: t('rewards.redeemMessage', { count: reward.cost }),
        confirmLabel: t('rewards.redeem'),
      }));
    if (isConfirmed) redeemReward(reward, member, actor);
  }

  const summary = (
    <>
      <View style={styles.top}>
        <Emoji size={36}>{reward.emoji}</Emoji>
        <PointsBadge points={reward.cost} />
      </View>
      <Text variant="row" numberOfLines={3}>
        {reward.name}
      </Text>
      <View style={styles.statusLine}>
        <Text variant="detail" color="secondaryText" style={styles.status}>
          {describeAvailability()}
        </Text>
        {canEdit && <Icon name="create-outline" size={16} />}
      </View>
      <PendingBadge recordId={reward.id} />
    </>
  );

  return (
    <Card isPadded style={styles.tile}>
      {canEdit ? (
        <Touchable
          aria-label={`${t('rewards.editReward')}: ${reward.name}`}
          onPress={() => openDestination({ name: 'RewardEditor', params: { rewardId: reward.id } })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <Button
        isCompact
        label={t('rewards.redeem')}
        accessibilityLabel={`${t('rewards.redeem')}: ${reward.name}`}
        isDisabled={isRequested || missingCount > 0}
        onPress={handleRedeem}
      />
    </Card>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  wideCell: { width: '100%' },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.md + 2 },
  summary: { flexGrow: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  status: { flex: 1 },
});
