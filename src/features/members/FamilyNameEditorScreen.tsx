import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { updateFamily } from './requests';

import { Card, EditorScreen, TextField, useZodForm } from '@/components';
import { requiredText } from '@/lib/validation';
import { useFamily } from '@/store/records';

const schema = z.object({ name: requiredText() });

export function FamilyNameEditorScreen() {
  const { t } = useTranslation();
  const form = useZodForm(schema, { name: useFamily().name });
  return (
    <EditorScreen title={t('members.family.rename')} form={form} onSave={updateFamily}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('onboarding.familyName')}
          isTitle
          autoFocus
          autoCapitalize="words"
        />
      </Card>
    </EditorScreen>
  );
}
