/** What runs while a user is signed in: reminders, the icon badge, banners and taps. */
import { isPushSuppressed } from './hooks';
import { discardPendingTap, findReplica, openMessage } from './opening';
import {
  applyPushLabels,
  ensureNotificationPermission,
  refreshPermission,
  usePushPermission,
} from './permission';
import { usePresenters } from './presentation';
import { startDeviceRegistration } from './registration';
import { countUnread } from './selectors';

import { i18n } from '@/i18n';
import type { Feature } from '@/lib/feature';
import { ReminderScheduler } from '@/lib/reminders/ReminderScheduler';
import { combineStopFunctions, subscribeToAppState } from '@/lib/subscriptions';
import { getRecords } from '@/lib/sync/records';
import type { PushMessage } from '@/platform/interfaces/push';
import { getServices } from '@/platform/services';
import { useSession } from '@/store/session';

/** Sources depend on the time, so an app that stays open runs them again at this interval. */
const FULL_PASS_INTERVAL_MS = 15 * 60_000;

function reportError(error: unknown): void {
  getServices().crashReporter.reportError(error);
}

function getFamilies() {
  return useSession.getState().replicas.map(({ familyId, memberId, store }) => {
    const { tables, hasRecords } = store.getState();
    return { familyId, memberId, tables, hasRecords };
  });
}

/** Calls listener now, when any family's state changes, and when a family is added or removed. */
function subscribeToFamilies(listener: () => void): () => void {
  let stopFunctions: (() => void)[] = [];
  function resubscribe(): void {
    stopFunctions.forEach((stop) => stop());
    stopFunctions = useSession.getState().replicas.map(({ store }) => store.subscribe(listener));
    listener();
  }
  const unsubscribeFromSession = useSession.subscribe(resubscribe);
  resubscribe();
  return () => [unsubscribeFromSession, ...stopFunctions].forEach((stop) => stop());
}

function startBadgeUpdates(): () => void {
  let shownCount: number | null = null;
  return subscribeToFamilies(() => {
    const count = getFamilies().reduce(
      (sum, { tables }) => sum + countUnread(getRecords(tables, 'notifications')),
      0,
    );
    if (count !== shownCount) getServices().push.setBadgeCount(count).catch(reportError);
    shownCount = count;
  });
}

function createScheduler(features: readonly Feature[]): ReminderScheduler {
  let hasPrompted = false;
  return new ReminderScheduler({
    push: getServices().push,
    sources: features.flatMap(({ reminderSources = [] }) => reminderSources),
    getFamilies,
    // The first reminder on this phone may be one that somebody else set for this member.
    async checkPermission() {
      if (hasPrompted) return usePushPermission.getState().permission === 'granted';
      hasPrompted = true;
      return ensureNotificationPermission();
    },
    onError: reportError,
  });
}

export function startNotifications(features: readonly Feature[]): () => void {
  const { push } = getServices();
  const scheduler = createScheduler(features);
  usePresenters.setState({
    presenters: Object.assign({}, ...features.map((feature) => feature.notificationPresenters)),
  });

  function refreshAll(): void {
    applyPushLabels().then(refreshPermission).catch(reportError);
    scheduler.requestFullPass();
  }

  function handleMessage(message: PushMessage): { showsBanner: boolean } {
    if (message.origin === 'local') {
      // The reminder has freed a slot for a later one.
      scheduler.requestFullPass();
      return { showsBanner: true };
    }
    const replica = findReplica(message.familyId);
    void replica?.pull();
    return { showsBanner: replica !== undefined && !isPushSuppressed(message.push.ref_id) };
  }

  const timer = setInterval(() => scheduler.requestFullPass(), FULL_PASS_INTERVAL_MS);
  const unsubscribeFromAppState = subscribeToAppState((state) => {
    if (state === 'active') refreshAll();
    // Timers stop in the background, where a pass that is still waiting would be lost.
    else void scheduler.flush();
  });
  i18n.on('languageChanged', refreshAll);
  const stopFunctions = [
    () => clearInterval(timer),
    unsubscribeFromAppState,
    () => i18n.off('languageChanged', refreshAll),
    () => scheduler.stop(),
    discardPendingTap,
    subscribeToFamilies(() => scheduler.requestPass()),
    usePushPermission.subscribe((state, previous) => {
      const hasChanged =
        state.permission !== previous.permission ||
        state.alarmSettingsVisitCount !== previous.alarmSettingsVisitCount;
      // An alarm that was set before exact alarms were allowed stays inexact until it is replaced.
      if (hasChanged) scheduler.requestFullPass({ replacesAll: true });
    }),
    push.onReceive(handleMessage),
    push.onOpen((message, action) => void openMessage(message, action).catch(reportError)),
    startBadgeUpdates(),
    startDeviceRegistration(),
  ];
  refreshAll();
  return combineStopFunctions(stopFunctions);
}

/** The scheduler would cancel these too, but a membership can end while it is not running. */
export async function clearFamilyNotifications(familyId: string): Promise<void> {
  const { push } = getServices();
  for (const reminder of await push.getScheduled()) {
    if (reminder.familyId === familyId) await push.cancel(reminder.id);
  }
  await push.dismissFamily(familyId);
}
