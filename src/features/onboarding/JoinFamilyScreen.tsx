import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { OnboardingForm } from './OnboardingForm';

import { showFormError, TextField, useZodForm } from '@/components';
import { MAX_DISPLAY_NAME_LENGTH } from '@/features/members/public';
import { i18n } from '@/i18n';
import { callApi, getErrorMessage } from '@/lib/api/client';
import { ResponseError } from '@/lib/api/errors';
import { refreshMe } from '@/lib/session';
import { requiredText } from '@/lib/validation';
import { useSession } from '@/store/session';

const INVITE_CODE_LENGTH = 8;

const schema = z.object({
  code: z.string().refine(
    (code) => code.replace(/[\s-]/g, '').length === INVITE_CODE_LENGTH,
    () => ({ message: i18n.t('onboarding.codeLength') }),
  ),
  display_name: requiredText(MAX_DISPLAY_NAME_LENGTH),
});

export function JoinFamilyScreen() {
  const { t } = useTranslation();
  const displayName = useSession(({ me }) => me?.display_name ?? '');
  const form = useZodForm(schema, { code: '', display_name: displayName });

  const handleSubmit = form.handleSubmit(async (body) => {
    try {
      const membership = await callApi('post', '/api/v1/invites/accept', { body });
      await refreshMe(membership.family_id);
    } catch (error) {
      if (error instanceof ResponseError && !error.body.fields) {
        form.setError('code', { message: getErrorMessage(error) });
      } else showFormError(form, error);
      // An earlier attempt may have succeeded with its response lost.
      await refreshMe().catch(() => undefined);
    }
  });

  return (
    <OnboardingForm
      title={t('onboarding.joinTitle')}
      introduction={t('onboarding.joinIntroduction')}
      submitLabel={t('onboarding.joinSubmit')}
      form={form}
      onSubmit={handleSubmit}
    >
      <TextField
        control={form.control}
        name="code"
        icon="key-outline"
        label={t('onboarding.inviteCode')}
        placeholder="ACDE 3467"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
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
