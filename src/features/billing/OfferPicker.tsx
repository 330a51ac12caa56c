import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfferOption } from './OfferOption';
import { PAID_TIERS } from './selectors';
import { useOffers } from './useOffers';
import { usePlan } from './usePlan';
import type { PurchaseFlow } from './usePurchaseFlow';

import { Button, Notice, Skeleton, Tabs, Text } from '@/components';
import { type BillingPeriod, isHigherTier, type PaidTier, PRODUCTS } from '@/lib/products';
import { spacing } from '@/theme';

const PERIODS: BillingPeriod[] = ['yearly', 'monthly'];

interface OfferPickerProps {
  tier: PaidTier;
  onTierChange(tier: PaidTier): void;
  flow: PurchaseFlow;
}

/** The store's prices for one tier, and Buy. */
export function OfferPicker({ tier, onTierChange, flow }: OfferPickerProps) {
  const { t } = useTranslation();
  const plan = usePlan();
  const state = useOffers();
  const [period, setPeriod] = useState<BillingPeriod>('yearly');

  if (state.status === 'loading') return <Skeleton rowCount={2} />;
  if (state.status === 'unavailable') {
    const retry = { label: t('common.retry'), onPress: state.reload };
    return <Notice icon="storefront-outline" message={t('billing.unavailable')} action={retry} />;
  }

  const offers = PERIODS.flatMap((candidate) =>
    state.offers.filter(
      ({ productId }) =>
        PRODUCTS[productId].tier === tier && PRODUCTS[productId].period === candidate,
    ),
  );
  const selected =
    offers.find(({ productId }) => PRODUCTS[productId].period === period) ?? offers[0];
  const currentProductId = plan.tier === 'free' ? undefined : plan.subscription?.product_id;
  const isCurrentSelected = selected?.productId === currentProductId;
  const tierName = t(`billing.tiers.${tier}`);

  return (
    <>
      {isHigherTier(state.storeTier, plan.tier) && !flow.outcome && (
        <Notice
          message={t('billing.restoreHint', { tier: t(`billing.tiers.${state.storeTier}`) })}
        />
      )}
      <Tabs
        options={PAID_TIERS.map((value) => ({ value, label: t(`billing.tiers.${value}`) }))}
        value={tier}
        onChange={onTierChange}
      />
      <View role="radiogroup" aria-label={tierName} style={styles.options}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={offer === selected}
            isCurrent={offer.productId === currentProductId}
            onSelect={() => setPeriod(PRODUCTS[offer.productId].period)}
          />
        ))}
      </View>
      {selected ? (
        <Button
          label={
            isCurrentSelected ? t('billing.currentPlan') : t('billing.buy', { tier: tierName })
          }
          isDisabled={isCurrentSelected || flow.restore.isRunning}
          isLoading={flow.buy.isRunning}
          onPress={() => flow.buy.run(selected.productId)}
        />
      ) : (
        <Notice icon="storefront-outline" message={t('billing.notOffered', { tier: tierName })} />
      )}
      <Text variant="badge" color="secondaryText" isCentered>
        {t('billing.renewalTerms')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
