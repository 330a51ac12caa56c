import { expandOccurrences, getLastDate, getSpanInZone } from './occurrences';
import { getFirstSpan } from './recurrence';
import { getOccurrences } from './selectors';
import type { CalendarEvent, Occurrence, Span } from './types';

import { addCalendarDays } from '@/lib/calendarDates';
import type { Tables } from '@/lib/sync/records';

const SERIES_LOOKAHEAD_DAYS = 56;

interface Conflict {
  memberId: string;
  occurrence: Occurrence;
}

function getBounds(span: Span): [start: string, end: string] {
  return [
    `${span.startDate}T${span.startTime ?? '00:00'}`,
    `${span.endDate}T${span.endTime ?? '24:00'}`,
  ];
}

/** Spans that only touch do not overlap. */
function haveOverlap(first: Span, second: Span): boolean {
  const [firstStart, firstEnd] = getBounds(first);
  const [secondStart, secondEnd] = getBounds(second);
  return firstStart === secondStart || (firstStart < secondEnd && secondStart < firstEnd);
}

/** Birthdays and anniversaries take no time. */
function isBusyTime(event: CalendarEvent | null): boolean {
  return !(event?.all_day && event.recurrence === 'yearly');
}

/** For each assignee of draft who is busy, the first occurrence that overlaps it. */
export function findConflicts(tables: Tables, draft: CalendarEvent, timeZone: string): Conflict[] {
  if (draft.assignee_ids.length === 0 || !isBusyTime(draft)) return [];
  const first = getSpanInZone(draft, getFirstSpan(draft).startDate, timeZone);
  const lookaheadDays = draft.recurrence === 'none' ? 0 : SERIES_LOOKAHEAD_DAYS;
  const range = {
    fromDate: first.startDate,
    toDate: addCalendarDays(getLastDate(first), lookaheadDays),
  };
  const draftOccurrences = expandOccurrences([draft], range, timeZone);
  const others = getOccurrences(tables, range, timeZone).filter(
    ({ recordId, event }) =>
      recordId !== draft.id && event?.series_id !== draft.id && isBusyTime(event),
  );
  return draft.assignee_ids.flatMap((memberId) => {
    const occurrence = others.find(
      (other) =>
        other.assigneeIds.includes(memberId) &&
        draftOccurrences.some((own) => haveOverlap(own, other)),
    );
    return occurrence ? [{ memberId, occurrence }] : [];
  });
}
