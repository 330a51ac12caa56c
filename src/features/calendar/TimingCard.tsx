import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RepeatRow } from './RepeatRow';
import { type EditorValues, findTimingError } from './eventSchema';
import { adaptRuleToStart, moveStart, type Timing } from './eventValues';
import { DAY_MINUTES, formatZoneName } from './format';

import { Card, DateTimeButton, DateTimeLine, SelectRow, SwitchRow } from '@/components';
import { getPhoneTimeZone } from '@/lib/dates';
import { useFamily } from '@/store/records';

interface TimingCardProps {
  form: UseFormReturn<EditorValues>;
  /** The zone that the event had when the editor opened. */
  storedTimeZone: string;
  canRepeat: boolean;
}

export function TimingCard({ form, storedTimeZone, canRepeat }: TimingCardProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'timing' });
  const { field: rule, fieldState } = useController({ control: form.control, name: 'rule' });
  const timing = field.value;
  const timeZones = [...new Set([storedTimeZone, getPhoneTimeZone(), useFamily().time_zone])];
  const updateTiming = (changes: Partial<Timing>) => field.onChange({ ...timing, ...changes });

  function handleStartDate(startDate: string): void {
    if (startDate === timing.start_date) return;
    updateTiming(moveStart(timing, startDate, timing.start_time));
    rule.onChange(adaptRuleToStart(rule.value, startDate));
  }

  function handleAllDay(isAllDay: boolean): void {
    // The times were hidden, so they must not come back as an error.
    const isReversed = timing.end_date === timing.start_date && timing.end_time < timing.start_time;
    updateTiming({ all_day: isAllDay, ...(isReversed && { end_time: timing.start_time }) });
    const minutes = form.getValues('reminder_minutes');
    if (isAllDay && minutes) form.setValue('reminder_minutes', minutes - (minutes % DAY_MINUTES));
  }

  return (
    <Card>
      <SwitchRow
        icon="sunny-outline"
        label={t('calendar.allDay')}
        value={timing.all_day}
        onChange={handleAllDay}
      />
      <DateTimeLine label={t('calendar.starts')} icon="time-outline">
        <DateTimeButton
          mode="date"
          label={t('calendar.startDate')}
          value={timing.start_date}
          onChange={handleStartDate}
        />
        {!timing.all_day && (
          <DateTimeButton
            mode="time"
            label={t('calendar.startTime')}
            value={timing.start_time}
            onChange={(time) => updateTiming(moveStart(timing, timing.start_date, time))}
          />
        )}
      </DateTimeLine>
      <DateTimeLine label={t('calendar.ends')} error={findTimingError(timing)}>
        <DateTimeButton
          mode="date"
          label={t('calendar.endDate')}
          value={timing.end_date}
          onChange={(end_date) => updateTiming({ end_date })}
        />
        {!timing.all_day && (
          <DateTimeButton
            mode="time"
            label={t('calendar.endTime')}
            value={timing.end_time}
            onChange={(end_time) => updateTiming({ end_time })}
          />
        )}
      </DateTimeLine>
      {!timing.all_day && timeZones.length > 1 && (
        <SelectRow
          icon="globe-outline"
          label={t('calendar.timeZone')}
          options={timeZones.map((value) => ({ value, label: formatZoneName(value) }))}
          value={timing.time_zone}
          onChange={(time_zone) => updateTiming({ time_zone })}
        />
      )}
      {canRepeat && (
        <RepeatRow
          rule={rule.value}
          startDate={timing.start_date}
          error={fieldState.error?.message}
          onChange={rule.onChange}
        />
      )}
    </Card>
  );
}
