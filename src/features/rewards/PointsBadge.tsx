import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components';

/** With isChange, an amount that is earned or spent: "+10" or "−20". */
export function PointsBadge({ points, isChange }: { points: number; isChange?: boolean }) {
  const { t } = useTranslation();
  const sign = points < 0 ? '−' : isChange ? '+' : '';
  const count = Math.abs(points);
  return (
    <View accessible role="img" aria-label={sign + t('rewards.points', { count })}>
      <Badge icon="star" label={sign + count} color={points < 0 ? 'secondaryText' : 'rewards'} />
    </View>
  );
}
