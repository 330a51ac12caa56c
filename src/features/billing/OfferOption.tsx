import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { PRODUCTS } from '@/lib/products';
import type { Offer } from '@/platform/interfaces/billing';
import { createStyles, radius, spacing } from '@/theme';

interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  isCurrent: boolean;
  onSelect(): void;
}

export function OfferOption({ offer, isSelected, isCurrent, onSelect }: OfferOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { period } = PRODUCTS[offer.productId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'secondaryText'}
        size={28}
      />
      <View style={styles.texts}>
        <Text variant="row">{t(`billing.periods.${period}`)}</Text>
        <Text variant="detail" color="secondaryText">
          {isCurrent ? t('billing.currentPlan') : t(`billing.billed.${period}`)}
        </Text>
      </View>
      <Text variant="section">{offer.price}</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, cardShadow }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
