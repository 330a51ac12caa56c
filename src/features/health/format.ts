import { getScheduleTimes } from './doses';
import type { DoseLog, HealthItem, WallClock } from './types';

import { i18n } from '@/i18n';
import type { Member } from '@/lib/api/types';
import { getInstant, getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatDate, formatWeekdayList, getPhoneTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/details';

/** "02:00 your time" for a traveller, and null when the phone's clock matches the family's. */
export function formatPhoneTime({ date, time }: WallClock, timeZone: string): string | null {
  const phoneTimeZone = getPhoneTimeZone();
  if (phoneTimeZone === timeZone) return null;
  const phoneTime = getWallClock(getInstant(date, time, timeZone), phoneTimeZone).time;
  if (phoneTime === time.slice(0, 5)) return null;
  return i18n.t('health.yourTime', { time: formatClockTime(phoneTime) });
}

/** "08:00", or "08:00 (02:00 your time)" for a traveller. */
export function formatFamilyTime(clock: WallClock, timeZone: string): string {
  const phoneTime = formatPhoneTime(clock, timeZone);
  return formatClockTime(clock.time) + (phoneTime ? ` (${phoneTime})` : '');
}

/** "16 January", with the year when it is not today's. */
function formatDay(date: string, today: string): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(toLocalDate(date), isThisYear ? 'dayAndMonth' : 'withYear');
}

/** "Given by Jonas at 08:02". The day is added when it is not shownDate. */
export function describeLog(
  log: DoseLog,
  context: {
    item: HealthItem;
    members: ReadonlyMap<string, Member>;
    timeZone: string;
    shownDate: string;
  },
): string {
  const { item, members, timeZone, shownDate } = context;
  const clock = getWallClock(new Date(log.taken_at), timeZone);
  const sentence = i18n.t(
    log.marked_by_id === item.member_id ? 'health.takenBy' : 'health.givenBy',
    { name: members.get(log.marked_by_id)?.display_name, time: formatFamilyTime(clock, timeZone) },
  );
  return joinDetails(clock.date !== shownDate && formatDay(clock.date, shownDate), sentence);
}

/** "Every day · 08:00, 20:00", or "As needed". */
export function describeSchedule(item: HealthItem): string {
  if (item.schedule_times.length === 0) return i18n.t('health.asNeeded');
  return joinDetails(
    item.weekdays.length === 7 ? i18n.t('health.everyDay') : formatWeekdayList(item.weekdays),
    getScheduleTimes(item).map(formatClockTime).join(', '),
  );
}

/** "From 12 January", "Until 16 January" or "Ended 16 January". Null for an ongoing medication. */
export function describeCourse({ date, end_date }: HealthItem, today: string): string | null {
  if (date && date > today) return i18n.t('health.startsOn', { date: formatDay(date, today) });
  if (!end_date) return null;
  const key = end_date < today ? 'health.endedOn' : 'health.endsOn';
  return i18n.t(key, { date: formatDay(end_date, today) });
}

/** The line under an item's name in a list. */
export function describeItem(item: HealthItem, today: string, timeZone: string): string {
  const { type, date, time } = item;
  if (type === 'medication')
    return joinDetails(describeSchedule(item), describeCourse(item, today));
  return joinDetails(
    date && formatDay(date, today),
    date && time && formatFamilyTime({ date, time }, timeZone),
    item.details,
  );
}

/** The line under one of the four sub-lists. items are the current ones, in list order. */
export function summarizeItems(items: readonly HealthItem[], today: string): string | null {
  const [first] = items;
  if (!first) return null;
  if (first.type === 'vaccination') return i18n.t('health.recorded', { count: items.length });
  if (first.type === 'appointment' && first.date) {
    return `${first.name}, ${formatDay(first.date, today)}`;
  }
  if (first.type === 'medication' && first.end_date && items.length === 1) {
    return i18n.t('health.nameUntil', { name: first.name, date: formatDay(first.end_date, today) });
  }
  return items.map(({ name }) => name).join(', ');
}
