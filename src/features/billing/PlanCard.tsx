import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describePlanStatus } from './descriptions';
import { usePlan } from './usePlan';

import { Card, IconTile, Row, type RowProps } from '@/components';
import { isHouseholdAdult } from '@/lib/roles';
import { useCurrentMember } from '@/store/records';

export function PlanRow(props: Pick<RowProps, 'onPress' | 'hasChevron' | 'trailing'>) {
  const { t } = useTranslation();
  const { tier, subscription } = usePlan();
  const hasPaymentProblem = subscription !== undefined && subscription.status !== 'active';
  return (
    <Row
      leading={<IconTile name="sparkles" />}
      title={t(`billing.tiers.${tier}`)}
      detail={describePlanStatus(tier, subscription, t)}
      detailColor={hasPaymentProblem ? 'error' : undefined}
      {...props}
    />
  );
}

/** The family's plan, under the tiles on More. Children and guests are shown no offer. */
export function PlanCard() {
  const navigation = useNavigation();
  if (!isHouseholdAdult(useCurrentMember())) return null;
  return (
    <Card>
      <PlanRow hasChevron onPress={() => navigation.navigate('Subscription')} />
    </Card>
  );
}
