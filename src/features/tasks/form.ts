import { z } from 'zod/v3';

import { MAX_NOTES_LENGTH, REPEATS, type Task } from './types';

import { MAX_POINTS } from '@/features/rewards/public';
import { i18n } from '@/i18n';
import { getInstant, getWallClock } from '@/lib/calendarDates';
import { parseDecimal } from '@/lib/text';
import { integerText, optionalText, requiredText } from '@/lib/validation';

// Noon keeps a task without a time on its date if the family moves to a nearby time zone.
const DATE_ONLY_TIME = '12:00';

export const taskSchema = z.object({
  title: requiredText(),
  notes: optionalText(MAX_NOTES_LENGTH),
  assignee_id: z.string().nullable(),
  subject_id: z.string().nullable(),
  dueDate: z
    .string()
    .nullable()
    .refine(
      (date) => date === null || (date >= '2000' && date < '2101'),
      () => ({ message: i18n.t('tasks.dueDateRange') }),
    ),
  dueTime: z.string().nullable(),
  repeat: z.enum(REPEATS),
  rotation_ids: z.array(z.string()),
  points: integerText(0, MAX_POINTS, { isOptional: true }),
  requires_photo: z.boolean(),
});

export type TaskValues = z.infer<typeof taskSchema>;

export function buildNewTask(fields: Pick<Task, 'id' | 'created_by_id' | 'assignee_id'>): Task {
  return {
    title: '',
    notes: '',
    subject_id: null,
    due_at: null,
    has_due_time: false,
    points: 0,
    requires_photo: false,
    repeat: 'none',
    rotation_ids: [],
    created_at: new Date().toISOString(),
    available_on: null,
    status: 'open',
    completed_at: null,
    photo_key: null,
    send_back_reason: '',
    awarded_points: 0,
    reopen_count: 0,
    ...fields,
  };
}

export function getFormValues(task: Task, timeZone: string): TaskValues {
  const { title, notes, assignee_id, subject_id, repeat, rotation_ids, requires_photo } = task;
  const due = task.due_at === null ? null : getWallClock(new Date(task.due_at), timeZone);
  return {
    title,
    notes,
    assignee_id,
    subject_id,
    repeat,
    rotation_ids,
    requires_photo,
    dueDate: due?.date ?? null,
    dueTime: due && task.has_due_time ? due.time : null,
    points: String(task.points),
  };
}

/** Keeps original's due_at when its date and time are unchanged, so that a PATCH omits it. */
export function getTaskFields(values: TaskValues, original: Task, timeZone: string) {
  const { dueDate, dueTime, ...fields } = values;
  const originalValues = getFormValues(original, timeZone);
  const isDueUnchanged = dueDate === originalValues.dueDate && dueTime === originalValues.dueTime;
  const dueAt = dueDate && getInstant(dueDate, dueTime ?? DATE_ONLY_TIME, timeZone).toISOString();
  return {
    ...fields,
    due_at: isDueUnchanged ? original.due_at : dueAt,
    has_due_time: dueDate !== null && dueTime !== null,
    rotation_ids: fields.repeat === 'none' ? [] : fields.rotation_ids,
    points: parseDecimal(fields.points) ?? 0,
  };
}
