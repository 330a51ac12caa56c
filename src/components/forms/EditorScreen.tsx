import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import {
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { useAnnouncement } from '../useAnnouncement';

import { getErrorMessage } from '@/lib/api/client';
import { ResponseError, hasErrorCode } from '@/lib/api/errors';
import { confirmDiscard } from '@/store/confirmation';
import { reportRequestError } from '@/store/onlineAction';

/** Shows a failed request beside its fields, or else above the form. The input stays. */
export function showFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  if (hasErrorCode(error, 'tier_limit_exceeded')) return reportRequestError(error);
  const fieldMessages = Object.entries(
    (error instanceof ResponseError && error.body.fields) || {},
  ).filter(([name]) => name in form.getValues());
  for (const [name, message] of fieldMessages) form.setError(name as Path<Values>, { message });
  if (fieldMessages.length === 0) form.setError('root', { message: getErrorMessage(error) });
}

/** Saving focuses an invalid text field. Any other invalid field may be scrolled out of view. */
function hasUnfocusableError({ root, ...fieldErrors }: FieldErrors): boolean {
  const errors = Object.values(fieldErrors) as (FieldError | undefined)[];
  return errors.some((error) => error?.message && !error.ref?.focus);
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** Return false to stay open. A rejection is shown in the form. */
  onSave(values: Values): unknown;
  /** Adds a delete button. */
  deleteAction?: {
    label: string;
    /** Return false to stay open. */
    onDelete(): unknown;
    /** For an editor that is opened from its record's own screen, which a delete must close too. */
    closesRecordScreen?: boolean;
  };
  /** Replaces the default of going back after a save. */
  onFinished?(): void;
  /** Runs when the user confirms that their changes may be discarded. */
  onDiscard?(): void;
  children: ReactNode;
}

/** A full-screen form with ✕ and ✓. It saves once, and asks before discarding changes. */
export function EditorScreen<Values extends FieldValues>(props: EditorScreenProps<Values>) {
  const { form, deleteAction } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const phase = useRef<'editing' | 'finishing'>('editing');
  const formMessage =
    errors.root?.message ?? (hasUnfocusableError(errors) ? t('common.checkFields') : undefined);
  useAnnouncement(errors.root?.message);

  usePreventRemove(isDirty, async ({ data }) => {
    if (phase.current === 'editing') {
      if (!(await confirmDiscard())) return;
      props.onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  async function finishEditing(action: () => unknown, closeEditor: () => void): Promise<void> {
    if (phase.current === 'finishing') return;
    phase.current = 'finishing';
    try {
      if ((await action()) !== false) return closeEditor();
    } catch (error) {
      showFormError(form, error);
    }
    phase.current = 'editing';
  }

  function handleSave(): void {
    const closeEditor = props.onFinished ?? navigation.goBack;
    void form.handleSubmit((values) => finishEditing(() => props.onSave(values), closeEditor))();
  }

  function closeAfterDelete(): void {
    navigation.dispatch(StackActions.pop(deleteAction?.closesRecordScreen ? 2 : 1));
  }

  return (
    <Screen
      isEditor
      title={props.title}
      backIcon="close"
      header={formMessage && <Notice color="error" message={formMessage} />}
      actions={
        <IconButton
          icon="checkmark"
          variant="filled"
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      }
    >
      {props.children}
      {deleteAction && (
        <Button
          variant="tinted"
          color="error"
          icon="trash-outline"
          label={deleteAction.label}
          onPress={() => finishEditing(deleteAction.onDelete, closeAfterDelete)}
        />
      )}
    </Screen>
  );
}
