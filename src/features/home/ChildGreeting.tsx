import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, HeroCard, Icon, ProgressBar, Text, Touchable } from '@/components';
import { findNextReward } from '@/features/rewards/public';
import { formatDate } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useRecords } from '@/store/records';
import { spacing, useIsNarrow } from '@/theme';

/** A child's points, and how far the next reward is. A tap opens Rewards. */
export function ChildGreeting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const member = useCurrentMember();
  const isNarrow = useIsNarrow();
  const balance = member.points_balance ?? 0;
  const reward = findNextReward(useRecords('rewards'), member);
  const greeting = t('home.childGreeting', { name: member.display_name });
  const detail = reward
    ? t('rewards.moreFor', { count: reward.cost - balance, name: reward.name })
    : formatDate(now, 'long');
  const detailText = (
    <Text variant="detail" color="onBrand" numberOfLines={2}>
      {detail}
    </Text>
  );
  return (
    <Touchable
      aria-label={`${greeting} ${t('home.points')}: ${balance}. ${detail}`}
      onPress={() => navigation.navigate('Rewards')}
    >
      <HeroCard>
        <View style={styles.line}>
          <Avatar member={member} size={56} />
          <View style={styles.texts}>
            <Text variant="title" color="onBrand" maxFontSizeMultiplier={1.3}>
              {greeting}
            </Text>
            {!isNarrow && detailText}
          </View>
          <View style={styles.balance}>
            <Icon name="star" color="highlight" size={26} />
            <Text variant="screenTitle" color="onBrand" maxFontSizeMultiplier={1.3}>
              {balance}
            </Text>
          </View>
        </View>
        {reward && (
          <ProgressBar
            isOnBrand
            color="highlight"
            label={reward.name}
            progress={balance / reward.cost}
          />
        )}
        {isNarrow && detailText}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  texts: { flex: 1 },
  balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
