import { create } from 'zustand';

import { CATEGORY_NAMES } from './categories';

import { i18n } from '@/i18n';
import { subscribeToForeground } from '@/lib/subscriptions';
import type { PushLabels, PushPermission } from '@/platform/interfaces/push';
import { getServices } from '@/platform/services';
import { askConfirmation } from '@/store/confirmation';

interface PermissionState {
  /** Null until the phone has been asked. */
  permission: PushPermission | null;
  /** Increments on each return from Android's exact alarm settings. */
  alarmSettingsVisitCount: number;
}

export const usePushPermission = create<PermissionState>(() => ({
  permission: null,
  alarmSettingsVisitCount: 0,
}));

export function applyPushLabels(): Promise<void> {
  const categories = Object.fromEntries(
    CATEGORY_NAMES.map((name) => [name, i18n.t(`notifications.categories.${name}`)]),
  ) as PushLabels['categories'];
  return getServices().push.setLabels({ categories, markTaken: i18n.t('notifications.markTaken') });
}

export async function refreshPermission(): Promise<PushPermission> {
  const permission = await getServices().push.getPermission();
  usePushPermission.setState({ permission });
  return permission;
}

export async function openExactAlarmSettings(): Promise<void> {
  await getServices().push.openExactAlarmSettings?.();
  const unsubscribe = subscribeToForeground(() => {
    unsubscribe();
    usePushPermission.setState(({ alarmSettingsVisitCount }) => ({
      alarmSettingsVisitCount: alarmSettingsVisitCount + 1,
    }));
  });
}

async function offerExactAlarms(): Promise<void> {
  const isAccepted = await askConfirmation({
    title: i18n.t('notifications.exactAlarms.title'),
    message: i18n.t('notifications.exactAlarms.message'),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (isAccepted) await openExactAlarmSettings();
}

async function requestPermission(): Promise<boolean> {
  const { push } = getServices();
  const permission = await refreshPermission();
  if (permission !== 'undetermined') return permission === 'granted';
  await applyPushLabels();
  const isGranted = await push.requestPermission();
  usePushPermission.setState({ permission: isGranted ? 'granted' : 'denied' });
  if (isGranted && push.openExactAlarmSettings) void offerExactAlarms();
  return isGranted;
}

let currentRequest: Promise<boolean> | null = null;

/** Shows the system's prompt if it still can. Call when the user sets a reminder. */
export function ensureNotificationPermission(): Promise<boolean> {
  currentRequest ??= requestPermission().finally(() => (currentRequest = null));
  return currentRequest;
}
