import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { sendBackTask } from './mutations';
import { MAX_REASON_LENGTH, type Task } from './types';

import { Button, Card, Chip, ChipGroup, Sheet, TextField, useZodForm } from '@/components';
import { requiredText } from '@/lib/validation';
import { confirmDiscard } from '@/store/confirmation';

const schema = z.object({ reason: requiredText(MAX_REASON_LENGTH) });
const SUGGESTIONS = ['notFinished', 'unclearPhoto'] as const;

export function SendBackSheet({ task, onClose }: { task: Task; onClose(): void }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { reason: '' });
  const isSent = useRef(false);

  function handleSend(): void {
    void form.handleSubmit(({ reason }) => {
      if (isSent.current) return;
      isSent.current = true;
      sendBackTask(task, reason);
      onClose();
    })();
  }

  async function handleClose(): Promise<void> {
    if (form.getValues('reason').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet title={task.title} onClose={handleClose}>
      <Card>
        <TextField
          control={form.control}
          name="reason"
          icon="chatbubble-outline"
          label={t('tasks.sendBackReason')}
          returnKeyType="send"
          onSubmitEditing={handleSend}
        />
      </Card>
      <ChipGroup>
        {SUGGESTIONS.map((key) => t(`tasks.reasons.${key}`)).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
      <Button label={t('tasks.sendBack')} onPress={handleSend} />
    </Sheet>
  );
}
