import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { PointsField } from './PointsField';
import { deleteReward } from './mutations';
import { MAX_POINTS, type Reward } from './types';

import {
  Card,
  EditorScreen,
  EmojiGrid,
  FieldGroup,
  MissingRecordScreen,
  TextField,
  useZodForm,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { parseDecimal } from '@/lib/text';
import { integerText, requiredText } from '@/lib/validation';
import { createRecord, updateRecord } from '@/store/mutations';
import { useRecord } from '@/store/records';

const EMOJIS = '🎁 🍦 🍕 🥞 🍭 🎮 📱 🎬 📚 🧸 🎨 🎵 ⚽ 🚲 🏊 ⛺ 🎢 🦁 🌙 💰 👑 🎉 🛍️ 🧩'.split(' ');
const COST_PRESETS = [20, 50, 100, 250];

const schema = z.object({
  name: requiredText(),
  emoji: z.string(),
  cost: integerText(0, MAX_POINTS),
});

export function RewardEditorScreen({ route }: ScreenProps<'RewardEditor'>) {
  const { rewardId } = route.params;
  const storedReward = useRecord('rewards', rewardId);
  const [reward] = useState(() =>
    rewardId ? storedReward : { id: randomUUID(), name: '', emoji: '🎁', cost: 20 },
  );
  return reward ? <RewardEditor reward={reward} isNew={!rewardId} /> : <MissingRecordScreen />;
}

function RewardEditor({ reward, isNew }: { reward: Reward; isNew: boolean }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { ...reward, cost: String(reward.cost) });
  const deleteAction = { label: t('rewards.deleteReward'), onDelete: () => deleteReward(reward) };

  function handleSave(values: z.infer<typeof schema>): void {
    const fields = { ...values, cost: parseDecimal(values.cost) ?? 0 };
    if (isNew) createRecord('rewards', { ...reward, ...fields }, { label: fields.name });
    else updateRecord('rewards', reward, fields, { label: fields.name });
  }

  return (
    <EditorScreen
      title={t(isNew ? 'rewards.newReward' : 'rewards.editReward')}
      form={form}
      onSave={handleSave}
      deleteAction={isNew ? undefined : deleteAction}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('rewards.rewardName')}
          isTitle
          autoFocus={isNew}
        />
        <PointsField
          control={form.control}
          name="cost"
          label={t('rewards.cost')}
          presets={COST_PRESETS}
        />
      </Card>
      <Card>
        <FieldGroup label={t('rewards.picture')}>
          <Controller
            control={form.control}
            name="emoji"
            render={({ field }) => (
              <EmojiGrid emojis={EMOJIS} value={field.value} onChange={field.onChange} />
            )}
          />
        </FieldGroup>
      </Card>
    </EditorScreen>
  );
}
