import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecisionButtons } from './DecisionButtons';
import { PointsBadge } from './PointsBadge';
import { approveRedemption, rejectRedemption, withdrawRedemption } from './mutations';
import type { Redemption } from './types';

import { Emoji, IconButton, Row } from '@/components';
import { isParent } from '@/lib/roles';
import { useCurrentMember, useRecord } from '@/store/records';
import { createStyles, radius, size } from '@/theme';

/** A pending request, for a Card. A parent answers it, and its member can withdraw it. */
export function RedemptionRow({ redemption }: { redemption: Redemption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canDecide = isParent(useCurrentMember());
  const requester = useRecord('members', redemption.member_id);
  const missingCount = redemption.cost - (requester?.points_balance ?? 0);
  const isCovered = missingCount <= 0;
  const rowProps = {
    title: redemption.name,
    recordId: redemption.id,
    leading: (
      <View style={styles.emoji}>
        <Emoji size={26}>{redemption.emoji}</Emoji>
      </View>
    ),
    trailing: <PointsBadge points={redemption.cost} />,
  };

  if (!canDecide) {
    return (
      <Row
        {...rowProps}
        detail={isCovered ? undefined : t('rewards.moreToGo', { count: missingCount })}
        trailingControl={
          <IconButton
            icon="close"
            variant="plain"
            label={t('rewards.withdraw', { name: redemption.name })}
            onPress={() => withdrawRedemption(redemption)}
          />
        }
      />
    );
  }

  const name = requester?.display_name;
  return (
    <View>
      <Row
        {...rowProps}
        detail={
          isCovered
            ? t('rewards.wouldLike', { name })
            : t('rewards.needsMore', { name, count: missingCount })
        }
        detailColor={isCovered ? undefined : 'error'}
      />
      <DecisionButtons
        subject={redemption.name}
        declineLabel={t('rewards.reject')}
        canApprove={isCovered}
        onApprove={() => approveRedemption(redemption)}
        onDecline={() => rejectRedemption(redemption)}
      />
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  emoji: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.control,
    backgroundColor: tints.rewards,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
