import type { ReactNode } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';

import { Button, Card, Notice, Screen, Text } from '@/components';

interface OnboardingFormProps<Values extends FieldValues> {
  title: string;
  introduction: string;
  submitLabel: string;
  form: UseFormReturn<Values>;
  onSubmit(): void;
  children: ReactNode;
}

export function OnboardingForm<Values extends FieldValues>(props: OnboardingFormProps<Values>) {
  const { errors, isSubmitting } = useFormState({ control: props.form.control });
  return (
    <Screen title={props.title}>
      <Text color="secondaryText">{props.introduction}</Text>
      <Card>{props.children}</Card>
      {errors.root?.message && <Notice color="error" message={errors.root.message} />}
      <Button label={props.submitLabel} isLoading={isSubmitting} onPress={props.onSubmit} />
    </Screen>
  );
}
