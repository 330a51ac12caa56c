import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepFields } from './StepFields';
import {
  createStep,
  getTemplateValues,
  routineSchema,
  type RoutineValues,
  TEMPLATES,
  getFormValues,
  getRoutineFields,
} from './form';
import { deleteRoutine } from './mutations';
import type { Routine } from './types';

import {
  Card,
  Chip,
  ChipGroup,
  DateTimeRow,
  EditorScreen,
  FieldGroup,
  MemberPicker,
  MissingRecordScreen,
  SectionTitle,
  SwitchRow,
  TextField,
  useZodForm,
  WeekdayPicker,
} from '@/components';
import {
  ensureNotificationPermission,
  NotificationPermissionNotice,
} from '@/features/notifications/public';
import { getEarningMembers, PointsField } from '@/features/rewards/public';
import type { ScreenProps } from '@/lib/navigation';
import { ensureCapacity } from '@/lib/tiers';
import { ALL_WEEKDAYS } from '@/lib/weekdays';
import { createRecord, updateRecord } from '@/store/mutations';
import { useActiveMembers, useFamily, useRecord, useRecords } from '@/store/records';

const DEFAULT_POINTS = 10;
const DEFAULT_REMINDER_TIME = '07:00';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  const { routineId, assigneeId } = route.params;
  const storedRoutine = useRecord('routines', routineId);
  const members = getEarningMembers(useActiveMembers());
  const [routine] = useState((): Routine | undefined =>
    routineId
      ? storedRoutine
      : {
          id: randomUUID(),
          name: '',
          assignee_id: (members.find(({ id }) => id === assigneeId) ?? members[0])?.id ?? null,
          weekdays: ALL_WEEKDAYS,
          steps: [createStep()],
          points: DEFAULT_POINTS,
          reminder_time: null,
          created_at: new Date().toISOString(),
        },
  );
  return routine ? <RoutineEditor routine={routine} isNew={!routineId} /> : <MissingRecordScreen />;
}

function RoutineEditor({ routine, isNew }: { routine: Routine; isNew: boolean }) {
  const { t } = useTranslation();
  const family = useFamily();
  const routineCount = useRecords('routines').length;
  const members = getEarningMembers(useActiveMembers());
  const form = useZodForm(routineSchema, getFormValues(routine));

  function applyTemplate(template: (typeof TEMPLATES)[number]): void {
    const values = { ...form.getValues(), ...getTemplateValues(template, t) };
    form.reset(values, { keepDefaultValues: true });
  }

  function handleSave(values: RoutineValues): boolean {
    if (isNew && !ensureCapacity(family, 'routines', routineCount)) return false;
    const fields = getRoutineFields(values);
    if (isNew) createRecord('routines', { ...routine, ...fields }, { label: fields.name });
    else updateRecord('routines', routine, fields, { label: fields.name });
    return true;
  }

  return (
    <EditorScreen
      title={t(isNew ? 'routines.newRoutine' : 'routines.editRoutine')}
      form={form}
      onSave={handleSave}
      deleteAction={
        isNew
          ? undefined
          : {
              label: t('routines.deleteRoutine'),
              onDelete: () => deleteRoutine(routine),
              closesRecordScreen: true,
            }
      }
    >
      <Card>
        <TextField control={form.control} name="name" label={t('routines.routineName')} isTitle />
        {isNew && (
          <FieldGroup label={t('routines.startFromTemplate')}>
            <ChipGroup>
              {TEMPLATES.map((template) => (
                <Chip
                  key={template.name}
                  emoji={template.emoji}
                  label={t(`routines.templates.${template.name}.name`)}
                  onPress={() => applyTemplate(template)}
                />
              ))}
            </ChipGroup>
          </FieldGroup>
        )}
      </Card>
      <Card>
        <Controller
          control={form.control}
          name="assignee_id"
          render={({ field, fieldState }) => (
            <FieldGroup label={t('routines.assignee')} error={fieldState.error?.message}>
              <MemberPicker
                members={members}
                value={[field.value]}
                onChange={(memberIds) => field.onChange(memberIds.at(-1) ?? field.value)}
              />
            </FieldGroup>
          )}
        />
        <Controller
          control={form.control}
          name="weekdays"
          render={({ field, fieldState }) => (
            <FieldGroup label={t('routines.days')} error={fieldState.error?.message}>
              <WeekdayPicker value={field.value} onChange={field.onChange} />
            </FieldGroup>
          )}
        />
      </Card>
      <SectionTitle title={t('routines.steps')} />
      <StepFields form={form} />
      <Card>
        <PointsField control={form.control} name="points" label={t('routines.points')} />
      </Card>
      <ReminderFields form={form} />
    </EditorScreen>
  );
}

function ReminderFields({ form }: { form: UseFormReturn<RoutineValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'reminder_time' });

  function handleSwitch(isOn: boolean): void {
    field.onChange(isOn ? DEFAULT_REMINDER_TIME : null);
    if (isOn) void ensureNotificationPermission();
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="notifications-outline"
          label={t('routines.reminder')}
          value={field.value !== null}
          onChange={handleSwitch}
        />
        {field.value !== null && (
          <DateTimeRow
            mode="time"
            label={t('routines.reminderTime')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </Card>
      {field.value !== null && <NotificationPermissionNotice />}
    </>
  );
}
