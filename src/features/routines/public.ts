export { RoutineCard } from './RoutineCard';
export { RoutineList } from './RoutineList';
export { RoutineRow } from './RoutineRow';
export { getTodaysRoutines } from './selectors';
export type { Routine } from './types';
export { useOpenRoutineEditor } from './useOpenRoutineEditor';
