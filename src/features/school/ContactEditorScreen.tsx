import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { isEmailAddress, isPhoneNumber } from './contactLinks';
import { buildNewRecordFields } from './mutations';
import { useEditedRecord } from './useEditedRecord';

import { Card, EditorScreen, MissingRecordScreen, TextField, useZodForm } from '@/components';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/details';
import type { ScreenProps } from '@/lib/navigation';
import { MAX_TITLE_LENGTH, optionalText, requiredText } from '@/lib/validation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { createRecord, updateRecord } from '@/store/mutations';

const schema = z.object({
  name: requiredText(),
  description: optionalText(MAX_TITLE_LENGTH),
  phone: optionalText(30).refine(
    (text) => text === '' || isPhoneNumber(text),
    () => ({ message: i18n.t('school.contacts.invalidPhone') }),
  ),
  email: optionalText(254).refine(
    (text) => text === '' || isEmailAddress(text),
    () => ({ message: i18n.t('school.contacts.invalidEmail') }),
  ),
});

export function ContactEditorScreen({ route }: ScreenProps<'SchoolContactEditor'>) {
  const { t } = useTranslation();
  const { record: contact, isAvailable } = useEditedRecord('school-contacts', route.params);
  const form = useZodForm(schema, contact ?? { name: '', description: '', phone: '', email: '' });
  if (!isAvailable) return <MissingRecordScreen />;

  function saveContact(values: z.infer<typeof schema>): void {
    const options = { label: joinDetails(values.name, values.phone, values.email) };
    if (contact) return updateRecord('school-contacts', contact, values, options);
    const { id, child_id } = buildNewRecordFields(route.params.childId);
    createRecord('school-contacts', { id, child_id, ...values }, options);
  }

  return (
    <EditorScreen
      title={t(contact ? 'school.contacts.edit' : 'school.contacts.add')}
      form={form}
      onSave={saveContact}
      deleteAction={
        contact && {
          label: t('common.delete'),
          onDelete: () => deleteWithUndo('school-contacts', contact.id, contact.name),
        }
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('school.contacts.name')}
          isTitle
          autoFocus={!contact}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <TextField
          control={form.control}
          name="description"
          icon="school-outline"
          label={t('school.contacts.description')}
          placeholder={t('school.contacts.descriptionPlaceholder')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <TextField
          control={form.control}
          name="phone"
          icon="call-outline"
          label={t('school.contacts.phone')}
          placeholder={t('members.optional')}
          keyboardType="phone-pad"
        />
        <TextField
          control={form.control}
          name="email"
          icon="mail-outline"
          label={t('school.contacts.email')}
          placeholder={t('members.optional')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </EditorScreen>
  );
}
