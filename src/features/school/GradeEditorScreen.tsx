import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { SubjectChips } from './SubjectChips';
import { buildNewRecordFields } from './mutations';
import { MAX_SUBJECT_LENGTH } from './types';
import { useEditedRecord } from './useEditedRecord';

import {
  Card,
  DateTimeRow,
  EditorScreen,
  MissingRecordScreen,
  TextField,
  useZodForm,
} from '@/components';
import type { ScreenProps } from '@/lib/navigation';
import { optionalText, requiredText } from '@/lib/validation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { useFamilyClock } from '@/store/familyClock';
import { createRecord, updateRecord } from '@/store/mutations';

const schema = z.object({
  subject: requiredText(MAX_SUBJECT_LENGTH),
  value: requiredText(20),
  graded_on: z.string(),
  note: optionalText(500),
});

export function GradeEditorScreen({ route }: ScreenProps<'GradeEditor'>) {
  const { childId } = route.params;
  const { t } = useTranslation();
  const { record: grade, isAvailable } = useEditedRecord('grades', route.params);
  const { today } = useFamilyClock();
  const form = useZodForm(schema, grade ?? { subject: '', value: '', graded_on: today, note: '' });
  const { control } = form;
  const subject = useWatch({ control, name: 'subject' });
  const { field: gradedOn } = useController({ control, name: 'graded_on' });
  if (!isAvailable) return <MissingRecordScreen />;

  function saveGrade(values: z.infer<typeof schema>): void {
    const options = { label: `${values.subject} · ${values.value}` };
    if (grade) updateRecord('grades', grade, values, options);
    else createRecord('grades', { ...buildNewRecordFields(childId), ...values }, options);
  }

  function selectSubject(name: string): void {
    form.setValue('subject', name, { shouldDirty: true, shouldValidate: true });
    form.setFocus('value');
  }

  return (
    <EditorScreen
      title={t(grade ? 'school.grades.edit' : 'school.grades.add')}
      form={form}
      onSave={saveGrade}
      deleteAction={
        grade && {
          label: t('common.delete'),
          onDelete: () => deleteWithUndo('grades', grade.id, `${grade.subject} · ${grade.value}`),
        }
      }
    >
      <Card>
        <View>
          <TextField
            control={control}
            name="subject"
            label={t('school.subject')}
            isTitle
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('value')}
          />
          <SubjectChips childId={childId} value={subject} onSelect={selectSubject} />
        </View>
      </Card>
      <Card>
        <TextField
          control={control}
          name="value"
          icon="ribbon-outline"
          label={t('school.grades.value')}
          placeholder={t('school.grades.valuePlaceholder')}
          autoCorrect={false}
        />
        <DateTimeRow
          mode="date"
          label={t('school.grades.date')}
          value={gradedOn.value}
          onChange={gradedOn.onChange}
        />
        <TextField
          control={control}
          name="note"
          icon="document-text-outline"
          label={t('school.grades.note')}
          placeholder={t('school.grades.notePlaceholder')}
        />
      </Card>
    </EditorScreen>
  );
}
