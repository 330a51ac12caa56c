import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { PointsBadge } from './PointsBadge';
import { PointsField } from './PointsField';
import { adjustBalance } from './mutations';
import { MAX_POINTS } from './types';

import {
  Avatar,
  Card,
  EditorScreen,
  IconTile,
  MissingRecordScreen,
  OptionList,
  Row,
  TextField,
  useZodForm,
} from '@/components';
import type { Member } from '@/lib/api/types';
import type { ScreenProps } from '@/lib/navigation';
import { parseDecimal } from '@/lib/text';
import { integerText, requiredText } from '@/lib/validation';
import { useRecord } from '@/store/records';

const AMOUNT_PRESETS = [5, 10, 20, 50];

const schema = z.object({
  direction: z.enum(['add', 'subtract']),
  amount: integerText(1, MAX_POINTS),
  reason: requiredText(),
});

export function PointsAdjustmentScreen({ route }: ScreenProps<'PointsAdjustment'>) {
  const member = useRecord('members', route.params.memberId);
  return member ? <PointsAdjustment member={member} /> : <MissingRecordScreen />;
}

function PointsAdjustment({ member }: { member: Member }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { direction: 'add', amount: '10', reason: '' });
  const balance = member.points_balance ?? 0;

  function handleSave({ direction, reason, ...values }: z.infer<typeof schema>): boolean {
    const amount = parseDecimal(values.amount) ?? 0;
    if (direction === 'subtract' && amount > balance) {
      form.setError('amount', { message: t('rewards.aboveBalance', { balance }) });
      return false;
    }
    adjustBalance(member, direction === 'add' ? amount : -amount, reason);
    return true;
  }

  return (
    <EditorScreen title={t('rewards.adjust')} form={form} onSave={handleSave}>
      <Card>
        <Row
          title={member.display_name}
          leading={<Avatar member={member} size={40} />}
          trailing={<PointsBadge points={balance} />}
        />
      </Card>
      <Controller
        control={form.control}
        name="direction"
        render={({ field }) => (
          <OptionList
            value={field.value}
            onSelect={field.onChange}
            options={[
              {
                value: 'add',
                label: t('rewards.addPoints'),
                leading: <IconTile name="add" color="rewards" />,
              },
              {
                value: 'subtract',
                label: t('rewards.subtractPoints'),
                leading: <IconTile name="remove" color="secondaryText" />,
              },
            ]}
          />
        )}
      />
      <Card>
        <PointsField
          control={form.control}
          name="amount"
          label={t('rewards.pointsLabel')}
          presets={AMOUNT_PRESETS}
        />
        <TextField
          control={form.control}
          name="reason"
          icon="chatbubble-outline"
          label={t('rewards.reason')}
          hint={t('rewards.reasonHint')}
        />
      </Card>
    </EditorScreen>
  );
}
