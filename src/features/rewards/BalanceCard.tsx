import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findNextReward } from './selectors';

import { Avatar, HeroCard, Icon, ProgressBar, Text } from '@/components';
import type { Member } from '@/lib/api/types';
import { useRecords, useReplica } from '@/store/records';
import { spacing } from '@/theme';

export function BalanceCard({ member }: { member: Member }) {
  const { t } = useTranslation();
  const isOwn = useReplica().memberId === member.id;
  const nextReward = findNextReward(useRecords('rewards'), member);
  const balance = member.points_balance ?? 0;
  const label = isOwn
    ? t('rewards.yourPoints')
    : t('rewards.memberPoints', { name: member.display_name });
  const goal =
    nextReward && t('rewards.moreFor', { count: nextReward.cost - balance, name: nextReward.name });
  return (
    <HeroCard>
      <View style={styles.line}>
        <View accessible role="group" aria-label={`${label}: ${balance}`} style={styles.balance}>
          <Text variant="detail" color="onBrand">
            {label}
          </Text>
          <View style={styles.line}>
            <Icon name="star" color="highlight" size={28} />
            <Text variant="display" color="onBrand">
              {balance}
            </Text>
          </View>
        </View>
        <Avatar member={member} size={60} />
      </View>
      {nextReward && goal && (
        <View style={styles.goal}>
          <ProgressBar
            isOnBrand
            color="highlight"
            label={goal}
            progress={balance / nextReward.cost}
          />
          <Text variant="detail" color="onBrand" numberOfLines={2}>
            {goal}
          </Text>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  balance: { flex: 1 },
  goal: { gap: spacing.sm },
});
