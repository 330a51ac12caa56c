import { hasSpentAward, isTooEarly, needsPhoto } from './permissions';
import type { Task } from './types';

import { buildTransactionEffects, canEarnPoints } from '@/features/rewards/public';
import { i18n } from '@/i18n';
import type { Member } from '@/lib/api/types';
import { getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatDate } from '@/lib/dates';
import { playHaptic } from '@/lib/haptics';
import { type Effect, updateEffect, type Upload } from '@/lib/sync/mutation';
import { type CollectionName, getTable } from '@/lib/sync/records';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { enqueueMutation } from '@/store/mutations';
import { getActiveReplica } from '@/store/session';
import { showToast } from '@/store/toast';

function findRecord<C extends CollectionName>(collection: C, id: string | null) {
  return getTable(getActiveReplica().store.getState().tables, collection).get(id ?? '');
}

function getActor(): Member {
  const actor = findRecord('members', getActiveReplica().memberId);
  if (!actor) throw new Error('getActor was called before the first snapshot');
  return actor;
}

/** The points that approving task gives its assignee. */
function getAward(task: Task): number {
  const assignee = findRecord('members', task.assignee_id);
  return assignee && canEarnPoints(assignee) ? task.points : 0;
}

function buildPointEffects(task: Task, kind: 'task' | 'task_reversal', amount: number): Effect[] {
  if (task.assignee_id === null) return [];
  return buildTransactionEffects({
    member_id: task.assignee_id,
    kind,
    amount,
    title: task.title,
    source_id: task.id,
    source_sequence: task.reopen_count,
  });
}

function buildApprovalEffects(task: Task): Effect[] {
  const awarded_points = getAward(task);
  return [
    updateEffect('tasks', task.id, { status: 'approved', awarded_points }),
    ...buildPointEffects(task, 'task', awarded_points),
  ];
}

function buildResetEffect(task: Task, send_back_reason: string): Effect {
  return updateEffect('tasks', task.id, {
    status: 'open',
    completed_at: null,
    photo_key: null,
    send_back_reason,
    awarded_points: 0,
    reopen_count: task.reopen_count + 1,
  });
}

function describeApproval(task: Task): string {
  const count = getAward(task);
  return count > 0
    ? i18n.t('tasks.doneWithPoints', { name: task.title, count })
    : i18n.t('tasks.doneToast', { name: task.title });
}

function completeTask(task: Task, photo?: Upload): void {
  const needsApproval = needsPhoto(getActor(), task);
  const body = { completed_at: new Date().toISOString(), photo_key: photo?.key ?? null };
  enqueueMutation({
    route: 'tasks/{id}/complete',
    id: task.id,
    body,
    uploads: photo && [photo],
    effects: [
      updateEffect('tasks', task.id, { ...body, status: 'done', send_back_reason: '' }),
      ...(needsApproval ? [] : buildApprovalEffects(task)),
    ],
    label: task.title,
  });
  showToast(needsApproval ? i18n.t('tasks.photoSent') : describeApproval(task), {
    onUndo: () => reopenTask(task.id),
  });
}

/** Completes the task, or asks for its photo first, or says why it has to wait. */
export function startCompletion(taskId: string, openImagePicker: () => void): void {
  const task = findRecord('tasks', taskId);
  const family = findRecord('families', getActiveReplica().familyId);
  if (task?.status !== 'open' || !family) return;
  const actor = getActor();
  const today = getWallClock(new Date(), family.time_zone).date;
  if (task.available_on && isTooEarly(actor, task, today)) {
    const date = formatDate(toLocalDate(task.available_on), 'dayAndMonth');
    showToast(i18n.t('tasks.tooEarly', { date }));
  } else if (needsPhoto(actor, task)) {
    openImagePicker();
  } else {
    completeTask(task);
  }
}

export function submitPhoto(taskId: string, photo: Upload): void {
  const task = findRecord('tasks', taskId);
  if (task?.status === 'open') completeTask(task, photo);
}

export function reopenTask(taskId: string): void {
  const task = findRecord('tasks', taskId);
  if (!task || task.status === 'open') return;
  if (hasSpentAward(getActor(), task)) return showToast(i18n.t('tasks.pointsSpent'));
  enqueueMutation({
    route: 'tasks/{id}/reopen',
    id: task.id,
    effects: [
      buildResetEffect(task, ''),
      ...buildPointEffects(task, 'task_reversal', -task.awarded_points),
    ],
    label: task.title,
    ignoresNotFound: true,
  });
  showToast(i18n.t('tasks.reopened', { name: task.title }));
}

export function approveTask(taskId: string): void {
  const task = findRecord('tasks', taskId);
  if (task?.status !== 'done') return;
  enqueueMutation({
    route: 'tasks/{id}/approve',
    id: task.id,
    effects: buildApprovalEffects(task),
    label: task.title,
  });
  void playHaptic('success');
  showToast(describeApproval(task));
}

export function sendBackTask(task: Task, reason: string): void {
  enqueueMutation({
    route: 'tasks/{id}/send-back',
    id: task.id,
    body: { reason },
    effects: [buildResetEffect(task, reason)],
    label: `${task.title}: ${reason}`,
  });
}

export function deleteTask(task: Task): void {
  deleteWithUndo('tasks', task.id, task.title);
}
