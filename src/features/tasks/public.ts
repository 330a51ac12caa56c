export { DecisionCards } from './DecisionCards';
export { getOpenTasks, getTasksAwaitingApproval } from './selectors';
export { TaskRow } from './TaskRow';
export type { Task } from './types';
