import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import type { Family } from '@/lib/api/types';
import { type Tier, TIERS } from '@/lib/products';
import type { LimitName } from '@/lib/tiers';
import { createStyles, spacing, useHasLargeText } from '@/theme';

const LIMIT_NAMES: LimitName[] = ['members', 'lists', 'routines', 'safe_places', 'health_records'];

interface TierTableProps {
  limits: Family['tier_limits'];
  highlightedTier: Tier;
  reachedLimit?: LimitName;
}

export function TierTable({ limits, highlightedTier, reachedLimit }: TierTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const getColor = (tier: Tier) => (tier === highlightedTier ? 'primary' : 'text');
  const getCellStyle = (tier: Tier) => [
    styles.cell,
    hasLargeText && styles.wideCell,
    tier === highlightedTier && styles.highlight,
  ];

  function describeValue(tier: Tier, name: LimitName): string {
    const count = limits[tier][name];
    if (count === 0) return t('billing.table.notIncluded');
    if (count !== null) return String(count);
    return t(name === 'health_records' ? 'billing.table.included' : 'billing.table.unlimited');
  }

  function describeRow(name: LimitName): string {
    const values = TIERS.map(
      (tier) => `${t(`billing.tiers.${tier}`)} ${describeValue(tier, name)}`,
    );
    return `${t(`billing.table.${name}`)}: ${values.join(', ')}`;
  }

  function renderValue(tier: Tier, name: LimitName) {
    const count = limits[tier][name];
    if (count === null) {
      const icon = name === 'health_records' ? 'checkmark' : 'infinite';
      return <Icon name={icon} color={getColor(tier)} size={18} />;
    }
    return (
      <Text variant="label" color={getColor(tier)}>
        {count === 0 ? '–' : count}
      </Text>
    );
  }

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        {!hasLargeText && <View style={styles.name} />}
        {TIERS.map((tier) => (
          <View key={tier} style={getCellStyle(tier)}>
            <Text variant="label" color={getColor(tier)} numberOfLines={1} adjustsFontSizeToFit>
              {t(`billing.tiers.${tier}`)}
            </Text>
          </View>
        ))}
      </View>
      {LIMIT_NAMES.map((name) => (
        <View key={name} accessible aria-label={describeRow(name)} style={styles.row}>
          <Text
            variant={name === reachedLimit ? 'label' : 'detail'}
            style={[styles.name, hasLargeText && styles.wideName]}
          >
            {t(`billing.table.${name}`)}
          </Text>
          {TIERS.map((tier) => (
            <View key={tier} style={getCellStyle(tier)}>
              {renderValue(tier, name)}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ tints }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { flex: 1, alignSelf: 'center', paddingLeft: spacing.md, paddingVertical: spacing.xs },
  cell: { width: '22%', minHeight: 40, alignItems: 'center', justifyContent: 'center' },
  // Large text puts each name on its own line, above three equal cells.
  wideName: { minWidth: '100%' },
  wideCell: { width: '33.3%' },
  highlight: { backgroundColor: tints.primary },
}));
