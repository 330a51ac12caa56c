export { ApprovalCard } from './ApprovalCard';
export { getDueTasks, getTasksAwaitingApproval } from './selectors';
export { TaskRow } from './TaskRow';
export type { Task } from './types';
