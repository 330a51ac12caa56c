import { i18n } from '@/i18n';
import { countUnsentWrites, endSession } from '@/lib/session';
import { askConfirmation } from '@/store/confirmation';

/** Asks first, and warns when changes would be lost. */
export async function signOut(): Promise<void> {
  const count = countUnsentWrites();
  const isConfirmed = await askConfirmation({
    title: i18n.t('onboarding.signOutTitle'),
    message:
      count > 0
        ? i18n.t('onboarding.signOutUnsent', { count })
        : i18n.t('onboarding.signOutMessage'),
    confirmLabel: i18n.t('onboarding.signOut'),
    isDestructive: count > 0,
  });
  if (isConfirmed) await endSession({ keepsUnsent: false });
}
