export { ApprovalCard } from './ApprovalCard';
export { getOpenTasks, getTasksAwaitingApproval } from './selectors';
export { TaskRow } from './TaskRow';
export type { Task } from './types';
