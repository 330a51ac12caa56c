import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import {
  Button,
  Card,
  Icon,
  type IconName,
  Notice,
  showFormError,
  Text,
  TextField,
  useZodForm,
} from '@/components';
import { i18n } from '@/i18n';
import { getServices } from '@/platform/services';
import { reportRequestError } from '@/store/onlineAction';
import { spacing } from '@/theme';

/** The same word in every language. */
const CONFIRMATION_WORD = 'DELETE';

const schema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine(
      (text) => text === CONFIRMATION_WORD,
      () => ({ message: i18n.t('members.deletion.confirmation') }),
    ),
});

export interface Consequence {
  icon: IconName;
  text: string;
}

interface DeletionFormProps {
  consequences: Consequence[];
  warnsAboutBilling?: boolean;
  submitLabel: string;
  /** A rejection is shown in the form. */
  onDelete(body: { confirmation: string }): Promise<void>;
}

/** Lists what a deletion does, and enables it once DELETE is typed. */
export function DeletionForm(props: DeletionFormProps) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { confirmation: '' });
  const { errors, isSubmitting } = form.formState;
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const handleSubmit = form.handleSubmit((body) =>
    props.onDelete(body).catch((error) => showFormError(form, error)),
  );

  return (
    <>
      <Card isPadded>
        {props.consequences.map(({ icon, text }) => (
          <View key={text} style={styles.consequence}>
            <Icon name={icon} />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </Card>
      {props.warnsAboutBilling && (
        <Notice
          color="rewards"
          icon="card-outline"
          message={t('members.deletion.billing')}
          action={{
            label: t('members.deletion.manageSubscriptions'),
            onPress: () => getServices().billing.openManagement().catch(reportRequestError),
          }}
        />
      )}
      <Card>
        <TextField
          control={form.control}
          name="confirmation"
          label={t('members.deletion.confirmation')}
          icon="create-outline"
          placeholder={t('members.deletion.placeholder')}
          hint={t('members.deletion.irreversible')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      {errors.root?.message && <Notice color="error" message={errors.root.message} />}
      <Button
        color="error"
        label={props.submitLabel}
        isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
        isLoading={isSubmitting}
        onPress={handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
