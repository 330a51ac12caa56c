import { randomUUID } from 'expo-crypto';

import { applyStep, findRun } from './selectors';
import type { Routine, RoutineStep } from './types';

import { buildTransactionEffects } from '@/features/rewards/public';
import { playHaptic } from '@/lib/haptics';
import { insertEffect, updateEffect } from '@/lib/sync/mutation';
import { getRecords } from '@/lib/sync/records';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { enqueueMutation } from '@/store/mutations';
import { getActiveReplica } from '@/store/session';

export function setStep(routine: Routine, date: string, step: RoutineStep, checked: boolean): void {
  const { tables } = getActiveReplica().store.getState();
  const storedRun = findRun(getRecords(tables, 'routine-runs'), routine.id, date);
  const run = storedRun ?? {
    id: randomUUID(),
    routine_id: routine.id,
    date,
    completed_steps: [],
    completed: false,
    is_awarded: false,
    streak: 0,
  };
  const fields = applyStep(routine, run, step.id, checked);
  const effects = [
    ...(storedRun ? [] : [insertEffect('routine-runs', run)]),
    updateEffect('routine-runs', run.id, fields),
  ];
  if (fields.is_awarded && !run.is_awarded && routine.assignee_id) {
    effects.push(
      ...buildTransactionEffects({
        member_id: routine.assignee_id,
        kind: 'routine',
        amount: routine.points,
        title: routine.name,
        source_id: run.id,
      }),
    );
  }
  enqueueMutation({
    route: 'routines/{id}/set-step',
    id: routine.id,
    body: { date, step_id: step.id, checked, run_id: run.id },
    effects,
    label: `${routine.name}: ${step.title}`,
    ignoresNotFound: true,
  });
  if (fields.completed) void playHaptic('success');
}

export function deleteRoutine(routine: Routine): void {
  deleteWithUndo('routines', routine.id, routine.name);
}
