/** The fields that differ between the types of health item. */
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getReminderOptions,
  type ItemValues,
  MAX_SCHEDULE_TIME_COUNT,
  suggestTime,
} from './itemForm';

import {
  Card,
  Chip,
  ChipGroup,
  DateTimeButton,
  DateTimeRow,
  FieldGroup,
  IconButton,
  SelectRow,
  SwitchRow,
  WeekdayPicker,
} from '@/components';
import { addCalendarDays } from '@/lib/calendarDates';
import { formatClockTime } from '@/lib/dates';

interface FieldsProps {
  control: Control<ItemValues>;
  today: string;
}

function ScheduleTimesField({ control }: Pick<FieldsProps, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'schedule_times' });
  const times = field.value;
  const suggestedTime = suggestTime(times);

  function replaceTime(index: number, replacements: string[]): void {
    field.onChange([...times.slice(0, index), ...replacements, ...times.slice(index + 1)]);
  }

  return (
    <FieldGroup
      label={t('health.editor.times')}
      hint={t(times.length > 0 ? 'health.editor.timesHint' : 'health.editor.asNeededHint')}
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {times.map((time, index) => (
          <View key={index} style={styles.time}>
            <DateTimeButton
              mode="time"
              label={t('health.editor.doseNumber', { number: index + 1 })}
              value={time}
              onChange={(picked) => replaceTime(index, [picked])}
            />
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('health.editor.removeTime', { time: formatClockTime(time) })}
              onPress={() => replaceTime(index, [])}
            />
          </View>
        ))}
        {suggestedTime && times.length < MAX_SCHEDULE_TIME_COUNT && (
          <Chip
            icon="add"
            label={t('health.editor.addTime')}
            onPress={() => field.onChange([...times, suggestedTime].sort())}
          />
        )}
      </ChipGroup>
    </FieldGroup>
  );
}

function WeekdaysField({ control }: Pick<FieldsProps, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  return (
    <FieldGroup label={t('health.editor.days')} error={fieldState.error?.message}>
      <WeekdayPicker value={field.value} onChange={field.onChange} />
    </FieldGroup>
  );
}

export function MedicationFields({ control, today }: FieldsProps) {
  const { t } = useTranslation();
  const [times, weekdays] = useWatch({ control, name: ['schedule_times', 'weekdays'] });
  const { field: start } = useController({ control, name: 'date' });
  const { field: end, fieldState: endState } = useController({ control, name: 'end_date' });
  const startDate = start.value ?? today;
  const suggestedEndDate = addCalendarDays(startDate > today ? startDate : today, 6);
  return (
    <>
      <Card>
        <ScheduleTimesField control={control} />
        {(times.length > 0 || weekdays.length === 0) && <WeekdaysField control={control} />}
      </Card>
      <Card>
        <DateTimeRow
          mode="date"
          label={t('health.editor.firstDay')}
          value={startDate}
          onChange={start.onChange}
        />
        <SwitchRow
          icon="flag-outline"
          label={t('health.editor.hasEnd')}
          value={end.value !== null}
          onChange={(hasEnd) => end.onChange(hasEnd ? suggestedEndDate : null)}
        />
        {end.value !== null && (
          <DateTimeRow
            mode="date"
            label={t('health.editor.lastDay')}
            value={end.value}
            error={endState.error?.message}
            onChange={end.onChange}
          />
        )}
      </Card>
    </>
  );
}

export function VaccinationFields({ control, today }: FieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'date' });
  return (
    <Card>
      <SwitchRow
        icon="help-circle-outline"
        label={t('health.editor.dateUnknown')}
        value={field.value === null}
        onChange={(isUnknown) => field.onChange(isUnknown ? null : today)}
      />
      {field.value !== null && (
        <DateTimeRow
          mode="date"
          label={t('health.editor.date')}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Card>
  );
}

export function AppointmentFields({ control, today }: FieldsProps) {
  const { t } = useTranslation();
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const { field: reminder } = useController({ control, name: 'reminder_minutes' });
  return (
    <Card>
      <DateTimeRow
        mode="date"
        label={t('health.editor.date')}
        value={date.value ?? today}
        onChange={date.onChange}
      />
      <SwitchRow
        icon="sunny-outline"
        label={t('health.editor.allDay')}
        value={time.value === null}
        onChange={(isAllDay) => time.onChange(isAllDay ? null : '15:00')}
      />
      {time.value !== null && (
        <DateTimeRow
          mode="time"
          label={t('health.editor.time')}
          value={time.value}
          onChange={time.onChange}
        />
      )}
      <SelectRow
        icon="notifications-outline"
        label={t('health.editor.reminder')}
        options={getReminderOptions(t)}
        value={reminder.value}
        onChange={reminder.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ time: { flexDirection: 'row', alignItems: 'center' } });
