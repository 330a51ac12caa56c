import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfferPicker } from './OfferPicker';
import { OutcomeNotice } from './OutcomeNotice';
import { PlanRow } from './PlanCard';
import { TierTable } from './TierTable';
import { describeLimit } from './descriptions';
import { findUpgradeTier } from './selectors';
import { usePlan } from './usePlan';
import { usePurchaseFlow } from './usePurchaseFlow';

import { Badge, Button, Card, EmptyState, Notice, Row, Screen, Text } from '@/components';
import { openLegalPage } from '@/features/onboarding/legalPages';
import type { ScreenProps } from '@/lib/navigation';
import type { PaidTier } from '@/lib/products';
import { isOwner as isFamilyOwner } from '@/lib/roles';
import { getServices } from '@/platform/services';
import { useIsOffline } from '@/store/connection';
import { useOnlineAction } from '@/store/onlineAction';
import { useActiveMembers } from '@/store/records';
import { createStyles, spacing } from '@/theme';

export function SubscriptionScreen({ route }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { billing } = getServices();
  const { family, tier, subscription, isOwner } = usePlan();
  const owner = useActiveMembers().find((member) => isFamilyOwner(member, family));
  const isOffline = useIsOffline();
  const flow = usePurchaseFlow(tier);
  const manage = useOnlineAction(billing.openManagement);
  const [chosenTier, setChosenTier] = useState<PaidTier>();

  const limit = route.params?.limit;
  const limitText = limit && describeLimit(family, limit, t);
  const selectedTier = chosenTier ?? findUpgradeTier(family, limit) ?? 'family_plus';
  const isOtherStore = subscription !== undefined && subscription.store !== billing.store;
  const { outcome } = flow;
  const isActivated = outcome?.type === 'purchased' || outcome?.type === 'restored';

  function renderPurchaseArea() {
    if (!isOwner) {
      const message = t('billing.askOwner', { name: owner?.display_name });
      return <Notice icon="person-outline" color="primary" message={message} />;
    }
    // A second subscription in this store would bill the family twice.
    if (isOtherStore && subscription.renewal_product_id) {
      return <Notice message={t(`billing.otherStore.${subscription.store}`)} />;
    }
    if (isOffline) return <Notice icon="cloud-offline-outline" message={t('billing.offline')} />;
    return <OfferPicker tier={selectedTier} onTierChange={setChosenTier} flow={flow} />;
  }

  const planCard = (
    <Card>
      <PlanRow trailing={<Badge label={t('billing.yourPlan')} />} />
      {subscription && !isOtherStore && (
        <Row title={t(`billing.manage.${billing.store}`)} hasChevron onPress={manage.run} />
      )}
    </Card>
  );

  if (isActivated) {
    const tierName = t(`billing.tiers.${outcome.tier}`);
    // The key resets the scroll position.
    return (
      <Screen key="activated" title={t('billing.title')} backIcon="close">
        <EmptyState
          icon="sparkles"
          title={t(`billing.outcomes.${outcome.type}`, { tier: tierName })}
          message={t('billing.thanks')}
        />
        {planCard}
        <TierTable limits={family.tier_limits} highlightedTier={tier} />
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </Screen>
    );
  }

  const footer = outcome && (
    <View style={styles.footer}>
      <OutcomeNotice outcome={outcome} />
    </View>
  );
  return (
    <Screen title={t('billing.title')} backIcon="close" footer={footer}>
      {limitText ? (
        <View style={styles.heading}>
          <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {t(`billing.headings.${limit}`)}
          </Text>
          <Text color="secondaryText">{limitText}</Text>
        </View>
      ) : (
        planCard
      )}
      <TierTable
        limits={family.tier_limits}
        highlightedTier={isOwner || limitText ? selectedTier : tier}
        reachedLimit={limit}
      />
      {renderPurchaseArea()}
      <View style={styles.links}>
        {isOwner && (
          <Button
            label={t('billing.restore')}
            variant="plain"
            isCompact
            isDisabled={flow.buy.isRunning}
            isLoading={flow.restore.isRunning}
            onPress={flow.restore.run}
          />
        )}
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            label={t(`billing.${page}`)}
            variant="plain"
            isCompact
            onPress={() => openLegalPage(page)}
          />
        ))}
      </View>
      {limitText && subscription && planCard}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
