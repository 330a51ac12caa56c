/** Dates in the user's language, with the phone's clock format and first weekday. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { bs } from 'date-fns/locale/bs';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { getCalendars } from 'expo-localization';

import { i18n, type Language } from '@/i18n';

const LOCALES = { en: enGB, de, bs, es };

const PATTERNS = {
  /** 12 Jan */
  short: { en: 'd MMM', de: 'd. MMM', bs: 'd. MMM', es: 'd MMM' },
  /** 12 January */
  dayAndMonth: { en: 'd MMMM', de: 'd. MMMM', bs: 'd. MMMM', es: "d 'de' MMMM" },
  /** 12 Jan 2027 */
  withYear: { en: 'd MMM yyyy', de: 'd. MMM yyyy', bs: 'd. MMM yyyy.', es: 'd MMM yyyy' },
  /** Tuesday, 12 January */
  long: { en: 'EEEE, d MMMM', de: 'EEEE, d. MMMM', bs: 'EEEE, d. MMMM', es: "EEEE, d 'de' MMMM" },
};

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

/** 0 is Sunday, as in date-fns' weekStartsOn. */
export function getWeekStart(): 0 | 1 | 2 | 3 | 4 | 5 | 6 {
  return ((getCalendars()[0].firstWeekday ?? 2) - 1) as ReturnType<typeof getWeekStart>;
}

export function getPhoneTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Formats with a date-fns pattern, in the phone's time zone. */
export function formatPattern(date: Date, pattern: string): string {
  return format(date, pattern, { locale: LOCALES[i18n.language as Language] });
}

export function formatDate(date: Date, style: keyof typeof PATTERNS): string {
  return capitalize(formatPattern(date, PATTERNS[style][i18n.language as Language]));
}

export function formatTime(date: Date): string {
  return formatPattern(date, uses24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** "Today", "Tomorrow", "Yesterday", a weekday within six days, or else the date. */
export function formatRelativeDay(date: Date, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return i18n.t('common.today');
  if (dayOffset === 1) return i18n.t('common.tomorrow');
  if (dayOffset === -1) return i18n.t('common.yesterday');
  if (Math.abs(dayOffset) < 7) return capitalize(formatPattern(date, 'EEEE'));
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'short' : 'withYear');
}

/** isoWeekday: 1 is Monday and 7 is Sunday. */
export function formatWeekday(
  isoWeekday: number,
  width: 'long' | 'short' | 'twoLetters' | 'narrow',
): string {
  if (width === 'twoLetters') return formatWeekday(isoWeekday, 'long').slice(0, 2);
  // date-fns abbreviates the Bosnian "srijeda" as the Serbian "sre".
  if (width === 'short' && i18n.language === 'bs')
    return formatWeekday(isoWeekday, 'long').slice(0, 3);
  const pattern = { long: 'EEEE', short: 'EEE', narrow: 'EEEEE' }[width];
  // 1 January 2024 was a Monday.
  return capitalize(formatPattern(new Date(2024, 0, isoWeekday), pattern));
}

/** The seven ISO weekdays, starting with the phone's first. */
export function getOrderedWeekdays(): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => (getWeekStart() + offset) % 7 || 7);
}

/** "Mon, Wed", in the order of the phone's week. */
export function formatWeekdayList(isoWeekdays: readonly number[]): string {
  return getOrderedWeekdays()
    .filter((weekday) => isoWeekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'short'))
    .join(', ');
}

/** Formats an `HH:mm` or `HH:mm:ss` wall-clock time. */
export function formatClockTime(clockTime: string): string {
  return formatTime(new Date(`2024-01-01T${clockTime.slice(0, 5)}:00`));
}
