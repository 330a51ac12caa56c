import { Linking } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/i18n';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const useConfirmation = create<{
  question: (Question & { answer(isConfirmed: boolean): void }) | null;
}>(() => ({ question: null }));

/** Shows a dialog, and resolves to true when the user confirms. */
export function askConfirmation(question: Question): Promise<boolean> {
  dismissConfirmation();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useConfirmation.setState({ question: null });
      resolve(isConfirmed);
    };
    useConfirmation.setState({ question: { ...question, answer } });
  });
}

export function dismissConfirmation(): void {
  useConfirmation.getState().question?.answer(false);
}

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: i18n.t('common.discardTitle'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}

/** Explains a denied permission, and opens the phone's settings on request. */
export async function offerSettings(title: string, message: string): Promise<void> {
  const confirmLabel = i18n.t('common.openSettings');
  if (await askConfirmation({ title, message, confirmLabel })) await Linking.openSettings();
}
