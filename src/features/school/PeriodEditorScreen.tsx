import { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubjectChips } from './SubjectChips';
import { useChildRecords } from './hooks';
import { buildNewRecordFields } from './mutations';
import { getNewPeriodValues, getPeriodValues, periodSchema, type PeriodValues } from './periodForm';
import {
  addMinutes,
  findSubjectRoom,
  getTimeSlots,
  isSchoolDay,
  parseMinutes,
  suggestNextSlot,
  type TimeSlot,
} from './timetable';
import type { SchoolPeriod } from './types';
import { useEditedRecord } from './useEditedRecord';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  ChipScroller,
  DateTimeRow,
  EditorScreen,
  FieldGroup,
  MissingRecordScreen,
  TextField,
  useZodForm,
} from '@/components';
import { formatClockTime, formatWeekday, getOrderedWeekdays } from '@/lib/dates';
import type { ScreenParams, ScreenProps } from '@/lib/navigation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { useFamilyClock } from '@/store/familyClock';
import { createRecord, updateRecord } from '@/store/mutations';
import { showToast } from '@/store/toast';

export function PeriodEditorScreen({ route }: ScreenProps<'PeriodEditor'>) {
  const { record, isAvailable } = useEditedRecord('school-periods', route.params);
  return isAvailable ? <PeriodEditor period={record} {...route.params} /> : <MissingRecordScreen />;
}

function PeriodEditor(props: ScreenParams['PeriodEditor'] & { period?: SchoolPeriod }) {
  const { period, childId } = props;
  const { t } = useTranslation();
  const periods = useChildRecords('school-periods', childId);
  const currentWeekday = useFamilyClock().weekday;
  const defaultWeekday =
    props.weekday ?? (isSchoolDay(periods, currentWeekday) ? currentWeekday : 1);
  const form = useZodForm(
    periodSchema,
    period ? getPeriodValues(period) : getNewPeriodValues(periods, defaultWeekday, props.startTime),
  );
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [subject, weekday, startTime, endTime] = useWatch({
    control,
    name: ['subject', 'weekday', 'start_time', 'end_time'],
  });
  const slots = getTimeSlots(periods);
  const isAddingNext = useRef(false);
  const hasChosenTime = useRef(props.startTime !== undefined);

  function setValues(values: Partial<PeriodValues>): void {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name as keyof PeriodValues, value, { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  /** A new lesson moves to that day's next slot, unless the user has chosen its time. */
  function selectWeekday(selected: number): void {
    if (period || hasChosenTime.current) return setValues({ weekday: selected });
    const { start_time, end_time } = getNewPeriodValues(periods, selected);
    setValues({ weekday: selected, start_time, end_time });
  }

  function selectTimes(times: Partial<TimeSlot>): void {
    hasChosenTime.current = true;
    setValues(times);
  }

  function moveStart(start_time: string): void {
    const duration = Math.max(parseMinutes(endTime) - parseMinutes(startTime), 1);
    selectTimes({ start_time, end_time: addMinutes(start_time, duration) });
  }

  function savePeriod(values: PeriodValues): void {
    const times = { start_time: `${values.start_time}:00`, end_time: `${values.end_time}:00` };
    const fields = { ...values, ...times };
    const options = { label: values.subject };
    if (period) updateRecord('school-periods', period, fields, options);
    else createRecord('school-periods', { ...buildNewRecordFields(childId), ...fields }, options);
  }

  async function saveAndAddNext(): Promise<void> {
    if (isAddingNext.current) return;
    isAddingNext.current = true;
    let savedValues: PeriodValues | undefined;
    await form.handleSubmit((values) => void (savedValues = values))();
    if (savedValues) {
      savePeriod(savedValues);
      hasChosenTime.current = false;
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
          onDelete: () => deleteWithUndo('school-periods', period.id, period.subject),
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
          placeholder={t('members.optional')}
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
                onPress={() => selectWeekday(candidate)}
              />
            ))}
          </ChipGroup>
          <ChipScroller>
            {slots.map((slot) => (
              <Chip
                key={slot.start_time}
                label={formatClockTime(slot.start_time)}
                isSelected={slot.start_time === startTime}
                onPress={() => selectTimes(slot)}
              />
            ))}
          </ChipScroller>
        </FieldGroup>
        <DateTimeRow
          mode="time"
          label={t('school.timetable.starts')}
          value={startTime}
          onChange={moveStart}
        />
        <DateTimeRow
          mode="time"
          label={t('school.timetable.ends')}
          value={endTime}
          error={errors.end_time?.message}
          onChange={(end_time) => selectTimes({ end_time })}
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
