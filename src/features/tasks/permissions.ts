import type { Task } from './types';

import type { Member } from '@/lib/api/types';
import { hasRole, isHouseholdAdult, isHouseholdMember, isParent } from '@/lib/roles';

export function isAssignable(member: Member): boolean {
  return isHouseholdMember(member) || hasRole(member, 'service_worker');
}

/** These members also see every task. */
export function canCreateTasks(member: Member): boolean {
  return isHouseholdAdult(member);
}

/** An adult edits the tasks that they created, until a parent puts points on one. */
export function canEditTask(member: Member, task: Task): boolean {
  const isOwnWithoutPoints = task.created_by_id === member.id && task.points === 0;
  return isParent(member) || (hasRole(member, 'adult') && isOwnWithoutPoints);
}

/** Allows completing and reopening. */
export function canPerformTask(member: Member, task: Task): boolean {
  if (task.assignee_id === null) return canEditTask(member, task);
  return isParent(member) || task.assignee_id === member.id;
}

export function needsPhoto(member: Member, task: Task): boolean {
  return task.requires_photo && !isParent(member);
}

/** A repetition's points cannot be earned before the previous one's date has passed. */
export function isTooEarly(member: Member, task: Task, today: string): boolean {
  const isAvailable = task.available_on === null || task.available_on <= today;
  return !isAvailable && task.points > 0 && !isParent(member);
}

/** Once a task's points are spent, only a parent can reopen it. */
export function hasSpentAward(member: Member, task: Task): boolean {
  const { awarded_points } = task;
  return !isParent(member) && awarded_points > 0 && (member.points_balance ?? 0) < awarded_points;
}
