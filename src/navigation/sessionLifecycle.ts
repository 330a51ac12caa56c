import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { FEATURES } from './features';

import { i18n } from '@/i18n';
import { sendPendingRevocation, useTokens } from '@/lib/api/tokens';
import { endSession, refreshMe, restoreSession, type SessionListener } from '@/lib/session';
import { combineStopFunctions } from '@/lib/subscriptions';
import { startSyncTriggers } from '@/lib/sync/triggers';
import { type LimitName, openSubscription } from '@/lib/tiers';
import { getServices } from '@/platform/services';
import { dismissConfirmation } from '@/store/confirmation';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toast';

export const sessionListener: SessionListener = {
  onWriteRefused(error) {
    if (error.limit) openSubscription(error.limit as LimitName);
    else showToast(error.message || i18n.t('sync.expired'));
  },
  onStorageError(error) {
    getServices().crashReporter.reportError(error);
    showToast(i18n.t('sync.storageFailed'));
  },
  onMembershipEnded(familyId) {
    dismissConfirmation();
    showToast(i18n.t('sync.membershipEnded'));
    for (const feature of FEATURES) void feature.onMembershipEnded?.(familyId);
  },
  onSignedOut: (options) =>
    Promise.allSettled(FEATURES.map((feature) => feature.onSignedOut?.(options))),
};

function startSignedInWork(): () => void {
  // A failed refresh needs no message: the next resume repeats it.
  const reloadMe = () => void refreshMe().catch(() => undefined);
  i18n.on('languageChanged', reloadMe);
  return combineStopFunctions([
    () => i18n.off('languageChanged', reloadMe),
    startSyncTriggers(reloadMe),
    ...FEATURES.map((feature) => feature.start?.(FEATURES)),
  ]);
}

/** Restores the session, and runs sync and each feature's work while a user is signed in. */
export function useSessionLifecycle(): void {
  const { showBoundary } = useErrorBoundary();
  const userId = useSession(({ me }) => me?.id);
  const hasTokens = useTokens(({ tokens }) => tokens !== null);
  const isConnected = useConnection((state) => state.isConnected);

  useEffect(() => {
    restoreSession().catch(showBoundary);
  }, [showBoundary]);

  useEffect(() => (userId ? startSignedInWork() : undefined), [userId]);

  useEffect(() => {
    if (!userId || hasTokens) return;
    showToast(i18n.t('common.signInAgain'));
    void endSession({ keepsUnsent: true });
  }, [userId, hasTokens]);

  useEffect(() => {
    if (isConnected) void sendPendingRevocation();
  }, [isConnected]);
}
