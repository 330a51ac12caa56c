import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStep, type RoutineValues } from './form';
import { MAX_STEP_COUNT } from './types';

import { Button, Card, IconButton, TextField } from '@/components';
import { spacing } from '@/theme';

/** The editor's ordered steps. Return moves to the next step, and adds one after the last. */
export function StepFields({ form }: { form: UseFormReturn<RoutineValues> }) {
  const { t } = useTranslation();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'steps' });
  const canAdd = fields.length < MAX_STEP_COUNT;
  const hasOneStep = fields.length === 1;

  function addStep(): void {
    append(createStep(), { focusName: `steps.${fields.length}.title` });
  }

  function focusStep(index: number): void {
    if (index < fields.length) form.setFocus(`steps.${index}.title`);
    else if (canAdd) addStep();
  }

  return (
    <Card>
      {fields.map((field, index) => {
        const number = index + 1;
        const isFirst = index === 0;
        return (
          <View key={field.id} style={styles.step}>
            <View style={styles.input}>
              <TextField
                control={form.control}
                name={`steps.${index}.title`}
                label={t('routines.stepNumber', { number })}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => focusStep(index + 1)}
              />
            </View>
            <IconButton
              variant="plain"
              icon={isFirst ? 'arrow-down' : 'arrow-up'}
              label={t(isFirst ? 'routines.moveDown' : 'routines.moveUp', { number })}
              isDisabled={hasOneStep}
              onPress={() => move(index, isFirst ? 1 : index - 1)}
            />
            <IconButton
              variant="plain"
              icon="close"
              label={t('routines.removeStep', { number })}
              isDisabled={hasOneStep}
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      <Button
        variant="plain"
        icon={canAdd ? 'add' : undefined}
        label={canAdd ? t('routines.addStep') : t('routines.stepLimit', { max: MAX_STEP_COUNT })}
        isDisabled={!canAdd}
        onPress={addStep}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  input: { flex: 1, marginRight: -spacing.md },
});
