import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EditorValues } from './eventSchema';
import { CATEGORY_ACCENTS, formatReminder } from './format';
import { ALL_DAY_REMINDER_TIME } from './reminders';
import type { EventCategory } from './types';

import {
  Badge,
  Card,
  Icon,
  type IconName,
  IconTile,
  OptionSheet,
  Row,
  SelectRow,
  SwitchRow,
} from '@/components';
import {
  ensureNotificationPermission,
  NotificationPermissionNotice,
} from '@/features/notifications/public';
import { formatClockTime } from '@/lib/dates';

const TIMED_REMINDER_MINUTES = [null, 0, 10, 15, 30, 60, 120, 1440, 10080];
const ALL_DAY_REMINDER_MINUTES = [null, 0, 1440, 2880, 10080];
const CATEGORIES: { value: EventCategory; icon: IconName }[] = [
  { value: 'general', icon: 'calendar' },
  { value: 'school', icon: 'school' },
  { value: 'health', icon: 'medkit' },
];

/** The reminder, the category and the copy to the phone's calendar. */
export function OptionsCard({ control }: { control: Control<EditorValues> }) {
  const { t } = useTranslation();
  const { field: reminder } = useController({ control, name: 'reminder_minutes' });
  const { field: category } = useController({ control, name: 'category' });
  const { field: copy } = useController({ control, name: 'copiesToPhone' });
  const isAllDay = useWatch({ control, name: 'timing' }).all_day;
  const presets = isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES;
  const allDayTime = t('calendar.reminders.atTime', {
    time: formatClockTime(ALL_DAY_REMINDER_TIME),
  });

  function handleReminder(minutes: number | null): void {
    reminder.onChange(minutes);
    if (minutes !== null) void ensureNotificationPermission();
  }

  return (
    <>
      <Card>
        <SelectRow
          icon="notifications-outline"
          label={t('calendar.reminder')}
          options={[...new Set([...presets, reminder.value])].map((value) => ({
            value,
            label: formatReminder(value, isAllDay),
            detail: isAllDay && value !== null && presets.includes(value) ? allDayTime : undefined,
          }))}
          value={reminder.value}
          onChange={handleReminder}
        />
        <CategoryRow value={category.value} onChange={category.onChange} />
        <SwitchRow
          icon="phone-portrait-outline"
          label={t('calendar.copy.label')}
          value={copy.value}
          onChange={copy.onChange}
        />
      </Card>
      {reminder.value !== null && <NotificationPermissionNotice />}
    </>
  );
}

function CategoryRow(props: { value: EventCategory; onChange(value: EventCategory): void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={t('calendar.category')}
        leading={<Icon name="pricetag-outline" />}
        trailing={
          <Badge
            label={t(`calendar.categories.${props.value}`)}
            color={CATEGORY_ACCENTS[props.value]}
            icon={props.value === 'health' ? 'lock-closed' : undefined}
          />
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('calendar.category')}
          options={CATEGORIES.map(({ value, icon }) => ({
            value,
            label: t(`calendar.categories.${value}`),
            detail: value === 'health' ? t('calendar.healthAudience') : undefined,
            leading: <IconTile name={icon} color={CATEGORY_ACCENTS[value]} />,
          }))}
          value={props.value}
          onSelect={props.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
