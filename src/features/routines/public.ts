export { useFamilyToday } from './hooks';
export { RoutineCard } from './RoutineCard';
export { RoutineList, useOpenRoutineEditor } from './RoutineList';
export { RoutineRow } from './RoutineRow';
export { getTodaysRoutines } from './selectors';
export type { Routine } from './types';
