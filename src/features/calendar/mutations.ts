import { randomUUID } from 'expo-crypto';

import { getFirstSpan } from './recurrence';
import {
  buildException,
  buildSuccessor,
  getEventChanges,
  getInheritedChanges,
  type OccurrenceEdit,
} from './seriesEdits';
import type { CalendarEvent, Scope } from './types';

import { i18n } from '@/i18n';
import { addCalendarDays } from '@/lib/calendarDates';
import { deleteEffect, type Effect, insertEffect, updateEffect } from '@/lib/sync/mutation';
import { getRecords, getTable } from '@/lib/sync/records';
import { createRecord, deleteRecord, enqueueMutation } from '@/store/mutations';
import { getActiveReplica } from '@/store/session';

function getLabel({ title, location, notes }: CalendarEvent): string {
  return [title, location, notes].filter(Boolean).join('\n');
}

function getExceptions(series: CalendarEvent, fromDate: string = ''): CalendarEvent[] {
  return getRecords(getActiveReplica().store.getState().tables, 'events').filter(
    (event) => event.series_id === series.id && (event.original_date ?? '') >= fromDate,
  );
}

/** Takes the occurrences that scope covers out of series, as the server will. */
function buildRemovalEffect(series: CalendarEvent, date: string, scope: Scope): Effect {
  if (scope === 'this') {
    const current = getTable(getActiveReplica().store.getState().tables, 'events').get(series.id);
    const excluded_dates = [...(current ?? series).excluded_dates, date].sort();
    return updateEffect('events', series.id, { excluded_dates });
  }
  return date === getFirstSpan(series).startDate
    ? deleteEffect('events', series.id)
    : updateEffect('events', series.id, { recurrence_end_date: addCalendarDays(date, -1) });
}

export function createEvent(event: CalendarEvent): void {
  createRecord('events', event, { label: getLabel(event) });
}

/** Returns the event that holds the edited occurrence from now on. */
export function editEvent(edit: OccurrenceEdit, scope: Scope): CalendarEvent {
  const { event, date } = edit;
  if (scope === 'all') {
    const changes = getEventChanges(edit);
    const updated = { ...event, ...changes };
    enqueueMutation({
      route: 'events/{id}',
      method: 'patch',
      id: event.id,
      body: changes,
      effects: [
        updateEffect('events', event.id, changes),
        ...getExceptions(event).map((exception) =>
          updateEffect('events', exception.id, getInheritedChanges(exception, event, updated)),
        ),
      ],
      label: getLabel(updated),
    });
    return updated;
  }

  const replacement = (scope === 'this' ? buildException : buildSuccessor)(edit, randomUUID());
  const movedExceptions = scope === 'following' ? getExceptions(event, date) : [];
  enqueueMutation({
    route: 'events/{id}/edit-occurrences',
    id: event.id,
    body: { ...replacement, occurrence_date: date, scope },
    effects: [
      buildRemovalEffect(event, date, scope),
      insertEffect('events', replacement),
      ...movedExceptions.map((exception) =>
        updateEffect('events', exception.id, {
          ...getInheritedChanges(exception, event, replacement),
          series_id: replacement.id,
        }),
      ),
    ],
    label: getLabel(replacement),
  });
  return replacement;
}

export function deleteEvent(event: CalendarEvent, date: string, scope: Scope): void {
  const options = {
    label: event.title,
    undoMessage: i18n.t('common.deleted', { name: event.title }),
  };
  const exceptions = scope === 'this' ? [] : getExceptions(event, scope === 'all' ? '' : date);
  const effects = exceptions.map(({ id }) => deleteEffect('events', id));
  if (scope === 'all') return deleteRecord('events', event.id, { ...options, effects });
  enqueueMutation({
    ...options,
    route: 'events/{id}/delete-occurrences',
    id: event.id,
    body: { occurrence_date: date, scope },
    effects: [buildRemovalEffect(event, date, scope), ...effects],
    ignoresNotFound: true,
  });
}
