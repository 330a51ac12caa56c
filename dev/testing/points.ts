import { randomUUID } from 'node:crypto';

import type { RecordOf } from '@/lib/sync/records';

const CREATED_AT = '2027-01-01T09:00:00Z';

export function buildTask(fields: Partial<RecordOf<'tasks'>> = {}): RecordOf<'tasks'> {
  return {
    id: randomUUID(),
    title: 'Feed the fish',
    notes: '',
    assignee_id: null,
    subject_id: null,
    due_at: null,
    has_due_time: false,
    points: 0,
    requires_photo: false,
    repeat: 'none',
    rotation_ids: [],
    created_by_id: randomUUID(),
    created_at: CREATED_AT,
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

/** Daily, with three steps whose ids equal their titles. */
export function buildRoutine(fields: Partial<RecordOf<'routines'>> = {}): RecordOf<'routines'> {
  return {
    id: 'routine',
    name: 'Morning',
    assignee_id: 'child',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    steps: ['Wash', 'Dress', 'Eat'].map((title) => ({ id: title, title })),
    points: 10,
    reminder_time: null,
    created_at: CREATED_AT,
    ...fields,
  };
}

/** A completed run of buildRoutine's routine. */
export function buildRun(
  date: string,
  fields: Partial<RecordOf<'routine-runs'>> = {},
): RecordOf<'routine-runs'> {
  return {
    id: randomUUID(),
    routine_id: 'routine',
    date,
    completed_steps: ['Wash', 'Dress', 'Eat'],
    completed: true,
    is_awarded: true,
    streak: 0,
    ...fields,
  };
}
