export { formatEventDate } from './format';
export { useDayOccurrences } from './hooks';
export { OccurrenceRow } from './OccurrenceRow';
export { getEventDestination } from './selectors';
export type { Occurrence } from './types';
