import { Controller, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TaskValues } from './form';
import { REPEATS, type Task } from './types';

import {
  Card,
  Chip,
  ChipGroup,
  DateTimeButton,
  DateTimeLine,
  FieldGroup,
  MemberPicker,
  SelectRow,
  SwitchRow,
} from '@/components';
import {
  ensureNotificationPermission,
  NotificationPermissionNotice,
} from '@/features/notifications/public';
import type { Member } from '@/lib/api/types';
import { addCalendarDays } from '@/lib/calendarDates';
import { useFamilyClock } from '@/store/familyClock';

const DEFAULT_DUE_TIME = '18:00';

interface FieldsProps {
  form: UseFormReturn<TaskValues>;
  /** The members who can take turns. */
  members: readonly Member[];
}

/** The editor's due date, time, repetition and rotation. */
export function ScheduleFields({ form, members }: FieldsProps) {
  const { t } = useTranslation();
  const { today } = useFamilyClock();
  const { field: date, fieldState } = useController({ control: form.control, name: 'dueDate' });
  const { field: time } = useController({ control: form.control, name: 'dueTime' });
  const { field: repeat } = useController({ control: form.control, name: 'repeat' });
  const tomorrow = addCalendarDays(today, 1);
  const isOtherDate = date.value !== null && date.value !== today && date.value !== tomorrow;
  const dateChoices = [
    { label: t('tasks.groups.undated'), value: null },
    { label: t('common.today'), value: today },
    { label: t('common.tomorrow'), value: tomorrow },
    { label: t('tasks.otherDate'), value: isOtherDate ? date.value : addCalendarDays(today, 7) },
  ];

  function handleTimeSwitch(isOn: boolean): void {
    time.onChange(isOn ? DEFAULT_DUE_TIME : null);
    if (isOn) void ensureNotificationPermission();
  }

  function handleRepeatChange(value: Task['repeat']): void {
    repeat.onChange(value);
    if (value !== 'none' && date.value === null) date.onChange(today);
  }

  return (
    <>
      <Card>
        <FieldGroup label={t('tasks.dueDate')} error={fieldState.error?.message}>
          <ChipGroup>
            {dateChoices.map(({ label, value }) => (
              <Chip
                key={label}
                label={label}
                isSelected={date.value === value}
                onPress={() => date.onChange(value)}
              />
            ))}
          </ChipGroup>
        </FieldGroup>
        {date.value !== null && (
          <DateTimeLine label={t('tasks.due')} icon="calendar-outline">
            <DateTimeButton
              mode="date"
              label={t('tasks.dueDate')}
              value={date.value}
              onChange={date.onChange}
            />
            {time.value !== null && (
              <DateTimeButton
                mode="time"
                label={t('tasks.dueTime')}
                value={time.value}
                onChange={time.onChange}
              />
            )}
          </DateTimeLine>
        )}
        {date.value !== null && (
          <SwitchRow
            icon="notifications-outline"
            label={t('tasks.timeAndReminder')}
            value={time.value !== null}
            onChange={handleTimeSwitch}
          />
        )}
        <SelectRow
          icon="repeat"
          label={t('tasks.repeat')}
          options={REPEATS.map((value) => ({ value, label: t(`tasks.repeats.${value}`) }))}
          value={repeat.value}
          onChange={handleRepeatChange}
        />
        {repeat.value !== 'none' && members.length > 1 && (
          <RotationField form={form} members={members} />
        )}
      </Card>
      {date.value !== null && time.value !== null && <NotificationPermissionNotice />}
    </>
  );
}

function RotationField({ form, members }: FieldsProps) {
  const { t } = useTranslation();

  function describeOrder(memberIds: string[]): string {
    if (memberIds.length < 2) return t('tasks.takeTurnsHint');
    const findName = (id: string) => members.find((member) => member.id === id)?.display_name;
    return memberIds.flatMap((id) => findName(id) ?? []).join(' → ');
  }

  return (
    <Controller
      control={form.control}
      name="rotation_ids"
      render={({ field }) => (
        <FieldGroup label={t('tasks.takeTurns')} hint={describeOrder(field.value)}>
          <MemberPicker members={members} value={field.value} onChange={field.onChange} />
        </FieldGroup>
      )}
    />
  );
}
