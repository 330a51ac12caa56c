/** The text of these reminders shows on the lock screen, so it names only the member and the time. */
import { planDoseTriggers } from './doseTriggers';
import { formatFamilyTime } from './format';

import { getInstant, getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatDate, getPhoneTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import type { Reminder, ReminderContext, LocalReminderSource } from '@/lib/reminders/types';
import { getRecords, getTable } from '@/lib/sync/records';

/** The reminder of an appointment without a time counts back from this time. */
const ALL_DAY_TIME = '09:00';

function getTitle({ tables, t }: ReminderContext, memberId: string): string {
  const name = getTable(tables, 'members').get(memberId)?.display_name;
  return t('health.reminder.title', { name });
}

function getDoseReminders(context: ReminderContext): Reminder[] {
  const { tables, family, now, t } = context;
  const today = getWallClock(now, family.time_zone).date;
  const triggers = planDoseTriggers({
    tables,
    now,
    familyTimeZone: family.time_zone,
    phoneTimeZone: getPhoneTimeZone(),
  });
  return triggers.map(({ item, time, date, trigger }) => {
    const params = { itemId: item.id, time, date };
    const repetition = trigger.type === 'weekly' ? `weekday-${trigger.weekday}` : 'daily';
    return {
      key: `dose/${item.id}/${time}/${date ?? repetition}`,
      category: 'health',
      title: getTitle(context, item.member_id),
      body: t('health.reminder.dose', {
        time: formatFamilyTime({ date: date ?? today, time }, family.time_zone),
      }),
      trigger,
      destination: { name: 'Dose', params },
      markTakenDestination: { name: 'Dose', params: { ...params, marksTaken: true } },
      isEssential: true,
    };
  });
}

function getAppointmentReminders(context: ReminderContext): Reminder[] {
  const { tables, family, now, t } = context;
  const today = getWallClock(now, family.time_zone).date;
  return getRecords(tables, 'health-items').flatMap((item): Reminder[] => {
    const { date, time, reminder_minutes } = item;
    if (item.type !== 'appointment' || !date || date < today || reminder_minutes === null)
      return [];
    const startsAt = getInstant(date, time ?? ALL_DAY_TIME, family.time_zone);
    const timestamp = startsAt.getTime() - reminder_minutes * 60_000;
    if (timestamp <= now.getTime()) return [];

    const day = formatDate(toLocalDate(date), 'long');
    const when = joinDetails(day, time && formatFamilyTime({ date, time }, family.time_zone));
    return [
      {
        key: `appointment/${item.id}`,
        category: 'health',
        title: getTitle(context, item.member_id),
        body: t('health.reminder.appointment', { when }),
        trigger: { type: 'date', timestamp },
        destination: { name: 'HealthItem', params: { itemId: item.id } },
      },
    ];
  });
}

export const doseReminderSource: LocalReminderSource = {
  collections: ['health-items', 'dose-logs'],
  getReminders: getDoseReminders,
};

export const appointmentReminderSource: LocalReminderSource = {
  collections: ['health-items'],
  getReminders: getAppointmentReminders,
};
