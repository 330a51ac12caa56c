import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { OnboardingForm } from './OnboardingForm';

import { showFormError, TextField, useZodForm } from '@/components';
import { MAX_DISPLAY_NAME_LENGTH } from '@/features/members/public';
import { callApi } from '@/lib/api/client';
import { getPhoneTimeZone } from '@/lib/dates';
import { refreshMe } from '@/lib/session';
import { requiredText } from '@/lib/validation';
import { useSession } from '@/store/session';

const schema = z.object({
  name: requiredText(),
  display_name: requiredText(MAX_DISPLAY_NAME_LENGTH),
});

export function CreateFamilyScreen() {
  const { t } = useTranslation();
  const displayName = useSession(({ me }) => me?.display_name ?? '');
  const form = useZodForm(schema, { name: '', display_name: displayName });
  // One id for all attempts, so that a retry after a lost response creates no second family.
  const [id] = useState(randomUUID);

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      const body = { ...values, id, time_zone: getPhoneTimeZone() };
      await callApi('post', '/api/v1/families', { body });
      await refreshMe(id);
    } catch (error) {
      showFormError(form, error);
    }
  });

  return (
    <OnboardingForm
      title={t('onboarding.createTitle')}
      introduction={t('onboarding.createIntroduction')}
      submitLabel={t('onboarding.createSubmit')}
      form={form}
      onSubmit={handleSubmit}
    >
      <TextField
        control={form.control}
        name="name"
        icon="home-outline"
        label={t('onboarding.familyName')}
        placeholder={t('onboarding.familyNameExample')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('display_name')}
      />
      <TextField
        control={form.control}
        name="display_name"
        icon="person-outline"
        label={t('onboarding.yourName')}
        placeholder={t('onboarding.yourNameExample')}
        autoCapitalize="words"
        onSubmitEditing={() => handleSubmit()}
      />
    </OnboardingForm>
  );
}
