import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { SubjectChips } from './SubjectChips';
import { useChildRecords, useSchoolClock } from './hooks';
import { buildNewRecordFields, deleteSchoolRecord } from './mutations';
import {
  addMinutes,
  findSubjectRoom,
  getDayPeriods,
  getPeriodSlot,
  getTimeSlots,
  isSchoolDay,
  parseMinutes,
  suggestNextSlot,
} from './timetable';
import { MAX_SUBJECT_LENGTH, type SchoolPeriod } from './types';
import { useEditedRecord } from './useEditedRecord';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  ChipScroller,
  DateTimeButton,
  EditorScreen,
  FieldGroup,
  MissingRecordScreen,
  Row,
  TextField,
  useZodForm,
} from '@/components';
import { i18n } from '@/i18n';
import { formatClockTime, formatWeekday, getOrderedWeekdays } from '@/lib/dates';
import type { ScreenParams, ScreenProps } from '@/lib/navigation';
import { optionalText, requiredText } from '@/lib/validation';
import { createRecord, updateRecord } from '@/store/mutations';
import { showToast } from '@/store/toast';

const MAX_ROOM_LENGTH = 40;

const schema = z
  .object({
    subject: requiredText(MAX_SUBJECT_LENGTH),
    room: optionalText(MAX_ROOM_LENGTH),
    weekday: z.number(),
    start_time: z.string(),
    end_time: z.string(),
  })
  .check(
    z.refine(({ start_time, end_time }) => start_time < end_time, {
      path: ['end_time'],
      error: () => i18n.t('school.timetable.endBeforeStart'),
    }),
  );

type Values = z.infer<typeof schema>;

/** A new lesson takes the chosen slot, or else the one after that day's last lesson. */
function getNewValues(periods: readonly SchoolPeriod[], weekday: number, startTime?: string) {
  const slots = getTimeSlots(periods);
  const lastPeriod = getDayPeriods(periods, weekday).pop();
  const slot =
    slots.find(({ start_time }) => start_time === startTime) ??
    suggestNextSlot(slots, lastPeriod && getPeriodSlot(lastPeriod));
  return { subject: '', room: '', weekday, ...slot };
}

export function PeriodEditorScreen({ route }: ScreenProps<'PeriodEditor'>) {
  const { record, isAvailable } = useEditedRecord('school-periods', route.params);
  return isAvailable ? <PeriodEditor period={record} {...route.params} /> : <MissingRecordScreen />;
}

function PeriodEditor(props: ScreenParams['PeriodEditor'] & { period?: SchoolPeriod }) {
  const { period, childId } = props;
  const { t } = useTranslation();
  const periods = useChildRecords('school-periods', childId);
  const today = useSchoolClock().weekday;
  const defaultWeekday = props.weekday ?? (isSchoolDay(periods, today) ? today : 1);
  const form = useZodForm(
    schema,
    period
      ? {
          subject: period.subject,
          room: period.room,
          weekday: period.weekday,
          ...getPeriodSlot(period),
        }
      : getNewValues(periods, defaultWeekday, props.startTime),
  );
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [subject, weekday, startTime, endTime] = useWatch({
    control,
    name: ['subject', 'weekday', 'start_time', 'end_time'],
  });
  const slots = getTimeSlots(periods);
  const isAddingNext = useRef(false);

  function setValues(values: Partial<Values>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof Values, value, { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  function moveStart(start_time: string): void {
    const duration = Math.max(parseMinutes(endTime) - parseMinutes(startTime), 1);
    setValues({ start_time, end_time: addMinutes(start_time, duration) });
  }

  function savePeriod(values: Values): void {
    const times = { start_time: `${values.start_time}:00`, end_time: `${values.end_time}:00` };
    const fields = { ...values, ...times };
    const options = { label: values.subject };
    if (period) updateRecord('school-periods', period, fields, options);
    else createRecord('school-periods', { ...buildNewRecordFields(childId), ...fields }, options);
  }

  async function saveAndAddNext(): Promise<void> {
    if (isAddingNext.current) return;
    isAddingNext.current = true;
    let savedValues: Values | undefined;
    await form.handleSubmit((values) => void (savedValues = values))();
    if (savedValues) {
      savePeriod(savedValues);
      showToast(t('school.timetable.added', { subject: savedValues.subject }));
      form.reset({ ...savedValues, subject: '', room: '', ...suggestNextSlot(slots, savedValues) });
    }
    isAddingNext.current = false;
  }

  return (
    <EditorScreen
      title={t(period ? 'school.timetable.edit' : 'school.timetable.add')}
      form={form}
      onSave={savePeriod}
      deleteAction={
        period && {
          label: t('common.delete'),
          onDelete: () => deleteSchoolRecord('school-periods', period.id, period.subject),
        }
      }
    >
      <Card>
        <View>
          <TextField control={control} name="subject" label={t('school.subject')} isTitle />
          <SubjectChips
            childId={childId}
            value={subject}
            onSelect={(name) => setValues({ subject: name, room: findSubjectRoom(periods, name) })}
          />
        </View>
        <TextField
          control={control}
          name="room"
          icon="location-outline"
          label={t('school.timetable.room')}
        />
      </Card>
      <Card>
        <FieldGroup label={t('school.timetable.when')}>
          <ChipGroup>
            {getOrderedWeekdays().map((candidate) => (
              <Chip
                key={candidate}
                label={formatWeekday(candidate, 'short')}
                accessibilityLabel={formatWeekday(candidate, 'long')}
                isSelected={candidate === weekday}
                onPress={() => setValues({ weekday: candidate })}
              />
            ))}
          </ChipGroup>
          <ChipScroller>
            {slots.map((slot) => (
              <Chip
                key={slot.start_time}
                label={formatClockTime(slot.start_time)}
                isSelected={slot.start_time === startTime}
                onPress={() => setValues(slot)}
              />
            ))}
          </ChipScroller>
        </FieldGroup>
        <TimeRow label={t('school.timetable.starts')} value={startTime} onChange={moveStart} />
        <TimeRow
          label={t('school.timetable.ends')}
          value={endTime}
          error={errors.end_time?.message}
          onChange={(end_time) => setValues({ end_time })}
        />
      </Card>
      {!period && (
        <Button
          variant="tinted"
          icon="add"
          label={t('school.timetable.saveAndAddNext')}
          onPress={saveAndAddNext}
        />
      )}
    </EditorScreen>
  );
}

function TimeRow({
  error,
  ...buttonProps
}: {
  label: string;
  value: string;
  error?: string;
  onChange(time: string): void;
}) {
  return (
    <Row
      title={buttonProps.label}
      detail={error}
      detailColor="error"
      trailingControl={<DateTimeButton mode="time" {...buttonProps} />}
    />
  );
}
