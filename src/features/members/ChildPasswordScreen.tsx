import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  Button,
  Card,
  EmptyState,
  MissingRecordScreen,
  Notice,
  Screen,
  showFormError,
  Text,
  TextField,
  useZodForm,
} from '@/components';
import { i18n } from '@/i18n';
import { callApi } from '@/lib/api/client';
import type { ScreenProps } from '@/lib/navigation';
import { useFamily, useRecord } from '@/store/records';

const MIN_PASSWORD_LENGTH = 8;

const schema = z.object({
  password: z.string().refine(
    ({ length }) => length >= MIN_PASSWORD_LENGTH,
    () => ({ message: i18n.t('members.password.hint') }),
  ),
});

export function ChildPasswordScreen({ route }: ScreenProps<'ChildPassword'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useFamily();
  const child = useRecord('members', route.params.memberId);
  const form = useZodForm(schema, { password: '' });
  const { errors, isSubmitting } = form.formState;
  const [username, setUsername] = useState<string | null>(null);
  if (!child) return <MissingRecordScreen />;
  const name = child.display_name;

  const handleSubmit = form.handleSubmit(async (body) => {
    try {
      const path = '/api/v1/families/{family_id}/members/{id}/reset-password';
      const params = { family_id: family.id, id: child.id };
      setUsername((await callApi('post', path, { params, body })).username);
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <Screen title={t('members.password.title')}>
      {username ? (
        <EmptyState
          icon="checkmark-circle-outline"
          color="lists"
          title={t('members.password.doneTitle')}
          message={t('members.password.doneMessage', { name, username })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      ) : (
        <>
          <Text color="secondaryText">{t('members.password.introduction', { name })}</Text>
          <Card>
            <TextField
              control={form.control}
              name="password"
              icon="key-outline"
              label={t('members.password.label')}
              hint={t('members.password.hint')}
              autoFocus
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              onSubmitEditing={() => handleSubmit()}
            />
          </Card>
          {errors.root?.message && <Notice color="error" message={errors.root.message} />}
          <Button
            label={t('members.password.submit')}
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
        </>
      )}
    </Screen>
  );
}
