import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Celebration } from './Celebration';
import { useRun } from './hooks';
import { setStep } from './mutations';
import { countCheckedSteps } from './selectors';
import type { Routine, RoutineStep } from './types';

import { Card, Checkbox, Emoji, PendingBadge, ProgressBar, Text } from '@/components';
import { playHaptic } from '@/lib/haptics';
import { fonts, size, spacing } from '@/theme';

interface StepChecklistProps {
  routine: Routine;
  date: string;
  isReadOnly?: boolean;
}

/** One date's progress bar and large, checkable steps. */
export function StepChecklist({ routine, date, isReadOnly = false }: StepChecklistProps) {
  const { t } = useTranslation();
  const run = useRun(routine.id, date);
  const done = countCheckedSteps(routine, run);
  const total = routine.steps.length;
  const isCompleted = run?.completed ?? false;
  return (
    <View>
      <Card>
        <View style={styles.summary}>
          <View style={styles.bar}>
            <ProgressBar
              label={routine.name}
              color="routines"
              progress={isCompleted ? 1 : done / total}
            />
          </View>
          {isCompleted && <Emoji size={16}>🎉</Emoji>}
          <Text
            aria-live="polite"
            variant={isCompleted ? 'label' : 'detail'}
            color={isCompleted ? 'routines' : 'secondaryText'}
          >
            {isCompleted ? t('routines.allDone') : t('common.progress', { done, total })}
          </Text>
          {run && <PendingBadge recordId={run.id} />}
        </View>
        {routine.steps.map((step) => (
          <StepRow
            key={step.id}
            routine={routine}
            date={date}
            step={step}
            isChecked={run?.completed_steps.includes(step.id) ?? false}
            isReadOnly={isReadOnly}
          />
        ))}
      </Card>
      <Celebration key={`${routine.id}/${date}`} isActive={isCompleted} />
    </View>
  );
}

const StepRow = memo(function StepRow(
  props: Required<StepChecklistProps> & { step: RoutineStep; isChecked: boolean },
) {
  const { routine, date, step, isChecked, isReadOnly } = props;
  const toggleStep = () => setStep(routine, date, step, !isChecked);

  function handleTitlePress(): void {
    void playHaptic('check');
    toggleStep();
  }

  return (
    <View style={styles.step}>
      <Checkbox
        label={step.title}
        color="routines"
        size={34}
        isChecked={isChecked}
        isDisabled={isReadOnly}
        onChange={toggleStep}
      />
      {/* Extends the touch target to the whole row. Screen readers use the checkbox. */}
      <Pressable aria-hidden disabled={isReadOnly} onPress={handleTitlePress} style={styles.title}>
        <Text
          variant="section"
          color={isChecked ? 'secondaryText' : 'text'}
          style={[styles.titleText, isChecked && styles.checked]}
        >
          {step.title}
        </Text>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    minHeight: size.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bar: { flexGrow: 1, flexBasis: 60, marginRight: spacing.xs },
  step: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  title: {
    flex: 1,
    minHeight: size.row + spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  titleText: { fontFamily: fonts.medium },
  checked: { textDecorationLine: 'line-through' },
});
