import { useTranslation } from 'react-i18next';

import { ApprovalCard } from './ApprovalCard';
import type { Task } from './types';

import { Card, SectionTitle } from '@/components';
import { type Redemption, RedemptionRow } from '@/features/rewards/public';

/** The photos and reward requests that wait for a parent, under their heading. */
export function DecisionCards(props: { tasks: Task[]; redemptions: Redemption[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('rewards.waitingForYou')} />
      {props.tasks.map((task) => (
        <ApprovalCard key={task.id} task={task} />
      ))}
      {props.redemptions.map((redemption) => (
        <Card key={redemption.id}>
          <RedemptionRow redemption={redemption} />
        </Card>
      ))}
    </>
  );
}
