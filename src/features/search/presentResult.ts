import type { TFunction } from 'i18next';

import type { SearchedCollection, SearchResult } from './searchIndex';

import type { IconName } from '@/components';
import { formatEventDate, getEventDestination } from '@/features/calendar/public';
import { getLocalWallClock } from '@/lib/calendarDates';
import { formatClockTime, formatRelativeDay, formatWeekday } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import type { Destination } from '@/lib/navigation';
import { getTable, type Tables } from '@/lib/sync/records';
import type { AccentName } from '@/theme';

export const RESULT_STYLES: Record<SearchedCollection, { icon: IconName; color: AccentName }> = {
  members: { icon: 'person', color: 'members' },
  events: { icon: 'calendar', color: 'calendar' },
  tasks: { icon: 'checkmark-circle', color: 'tasks' },
  routines: { icon: 'repeat', color: 'routines' },
  rewards: { icon: 'gift', color: 'rewards' },
  lists: { icon: 'list', color: 'lists' },
  'list-items': { icon: 'cart', color: 'lists' },
  notes: { icon: 'document-text', color: 'notes' },
  'health-items': { icon: 'medkit', color: 'health' },
  'school-periods': { icon: 'school', color: 'school' },
  grades: { icon: 'ribbon', color: 'school' },
  'school-contacts': { icon: 'call', color: 'school' },
  'school-notes': { icon: 'reader', color: 'school' },
  'safe-places': { icon: 'location', color: 'safety' },
  messages: { icon: 'chatbubble', color: 'tasks' },
};

interface Presentation {
  title: string;
  details?: (string | false | null | undefined)[];
  destination: Destination;
}

export function presentResult(
  { collection, record }: SearchResult,
  tables: Tables,
  t: TFunction,
): Presentation {
  const now = new Date();
  const getName = (memberId: string | null) =>
    getTable(tables, 'members').get(memberId ?? '')?.display_name;
  const formatDay = (timestamp: string | null) =>
    timestamp && formatRelativeDay(new Date(timestamp), now);
  const presentSchoolRecord = (
    childId: string,
    tab: 'timetable' | 'grades' | 'contacts' | 'notes',
    title: string,
    detail: string,
  ): Presentation => ({
    title,
    details: [getName(childId), detail],
    destination: { name: 'School', params: { childId, tab } },
  });

  switch (collection) {
    case 'members':
      return {
        title: record.display_name,
        destination: { name: 'Member', params: { memberId: record.id } },
      };
    case 'events':
      return {
        title: record.title,
        details: [formatEventDate(record, getLocalWallClock(now).date), record.location],
        destination: getEventDestination(record),
      };
    case 'tasks':
      return {
        title: record.title,
        details: [
          getName(record.assignee_id),
          record.status === 'open' && formatDay(record.due_at),
          record.status === 'done' && t('tasks.waitingForParent'),
          record.status === 'approved' && t('common.done'),
        ],
        destination: { name: 'Task', params: { taskId: record.id } },
      };
    case 'routines':
      return {
        title: record.name,
        details: [getName(record.assignee_id)],
        destination: { name: 'Routine', params: { routineId: record.id } },
      };
    case 'rewards':
      return { title: record.name, destination: { name: 'Rewards', params: undefined } };
    case 'lists':
      return { title: record.title, destination: { name: 'List', params: { listId: record.id } } };
    case 'list-items':
      return {
        title: record.name,
        details: [
          getTable(tables, 'lists').get(record.list_id)?.title,
          record.quantity,
          record.checked && t('common.done'),
        ],
        destination: { name: 'List', params: { listId: record.list_id } },
      };
    case 'notes':
      return {
        title: record.title,
        details: [record.body],
        destination: { name: 'Note', params: { noteId: record.id } },
      };
    case 'health-items':
      return {
        title: record.name,
        details: [getName(record.member_id), record.details],
        destination: { name: 'HealthItem', params: { itemId: record.id } },
      };
    case 'school-periods': {
      const time = `${formatWeekday(record.weekday, 'long')}, ${formatClockTime(record.start_time)}`;
      return presentSchoolRecord(
        record.child_id,
        'timetable',
        record.subject,
        joinDetails(time, record.room),
      );
    }
    case 'grades':
      return presentSchoolRecord(
        record.child_id,
        'grades',
        `${record.subject}: ${record.value}`,
        record.note,
      );
    case 'school-contacts':
      return presentSchoolRecord(record.child_id, 'contacts', record.name, record.description);
    case 'school-notes':
      return presentSchoolRecord(record.child_id, 'notes', record.title, record.body);
    case 'safe-places':
      return { title: record.name, destination: { name: 'Safety', params: undefined } };
    case 'messages':
      return {
        title: record.text,
        details: [getName(record.sender_id), formatDay(record.sent_at)],
        destination: { name: 'Thread', params: { threadId: record.thread_id } },
      };
  }
}
