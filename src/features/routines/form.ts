import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { Routine, RoutineStep } from './types';

import { MAX_POINTS } from '@/features/rewards/public';
import { i18n } from '@/i18n';
import { parseDecimal } from '@/lib/text';
import { integerText, MAX_TITLE_LENGTH, optionalText, requiredText } from '@/lib/validation';
import { ALL_WEEKDAYS, WORKDAYS } from '@/lib/weekdays';

export const routineSchema = z.object({
  name: requiredText(),
  assignee_id: z.string().refine(
    ({ length }) => length > 0,
    () => ({ message: i18n.t('routines.chooseMember') }),
  ),
  weekdays: z.array(z.number()).refine(
    ({ length }) => length > 0,
    () => ({ message: i18n.t('routines.chooseDay') }),
  ),
  steps: z.array(z.object({ id: z.string(), title: optionalText(MAX_TITLE_LENGTH) })).refine(
    (steps) => steps.some(({ title }) => title !== ''),
    () => ({ message: i18n.t('routines.addOneStep'), path: [0, 'title'] }),
  ),
  points: integerText(0, MAX_POINTS, { isOptional: true }),
  reminder_time: z.string().nullable(),
});

export type RoutineValues = z.infer<typeof routineSchema>;

export const TEMPLATES = [
  { name: 'morning', emoji: '☀️', weekdays: WORKDAYS },
  { name: 'bedtime', emoji: '🌙', weekdays: ALL_WEEKDAYS },
  { name: 'homework', emoji: '📚', weekdays: WORKDAYS },
] as const;

export function createStep(title: string = ''): RoutineStep {
  return { id: randomUUID(), title };
}

export function getTemplateValues({ name, weekdays }: (typeof TEMPLATES)[number], t: TFunction) {
  const stepKeys = ['step1', 'step2', 'step3', 'step4'] as const;
  return {
    name: t(`routines.templates.${name}.name`),
    weekdays,
    steps: stepKeys.map((key) => createStep(t(`routines.templates.${name}.${key}`))),
  };
}

export function getFormValues(routine: Routine): RoutineValues {
  const { name, weekdays, steps, reminder_time } = routine;
  const points = String(routine.points);
  return { name, weekdays, steps, reminder_time, points, assignee_id: routine.assignee_id ?? '' };
}

/** Steps that were left blank are dropped. */
export function getRoutineFields(values: RoutineValues) {
  return {
    ...values,
    steps: values.steps.filter(({ title }) => title !== ''),
    points: parseDecimal(values.points) ?? 0,
  };
}
