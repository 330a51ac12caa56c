export { formatEventDate } from './format';
export { useDayOccurrences } from './hooks';
export { OccurrenceRow } from './OccurrenceRow';
export { canCreateEvents } from './permissions';
export { getDayOccurrences, getEventDestination, involvesMember } from './selectors';
export type { CalendarEvent, Occurrence } from './types';
