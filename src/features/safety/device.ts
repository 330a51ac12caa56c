/** This phone's location permission and position. */
import { create } from 'zustand';

import { i18n } from '@/i18n';
import type { LocationPermission, Position } from '@/platform/interfaces/location';
import { getServices } from '@/platform/services';
import { askConfirmation } from '@/store/confirmation';

// Together they stay within the time that iOS gives a background task.
export const HIGH_ACCURACY_TIMEOUT_MS = 10_000;
export const BALANCED_ACCURACY_TIMEOUT_MS = 5000;

/** Null until the first read. Every read stores a new state object, even for the same value. */
export const useDevicePermission = create<{ permission: LocationPermission | null }>(() => ({
  permission: null,
}));

export async function refreshPermission(): Promise<void> {
  useDevicePermission.setState({ permission: await getServices().location.getPermission() });
}

export async function requestPermission(
  scope: 'foreground' | 'background',
): Promise<LocationPermission> {
  const permission = await getServices().location.requestPermission(scope);
  useDevicePermission.setState({ permission });
  return permission;
}

export function openLocationSettings(): void {
  void getServices().location.openSettings();
}

/** For a permission that the system no longer prompts for. */
export async function offerLocationSettings(question: {
  title: string;
  message: string;
}): Promise<void> {
  const confirmLabel = i18n.t('common.openSettings');
  if (await askConfirmation({ ...question, confirmLabel })) openLocationSettings();
}

function readPositionWithin(
  accuracy: 'high' | 'balanced',
  timeoutMs: number,
): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    getServices()
      .location.getPosition(accuracy)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Null when location services are off, or no fix arrives in time even at lower accuracy. */
export async function readPosition(): Promise<Position | null> {
  return (
    (await readPositionWithin('high', HIGH_ACCURACY_TIMEOUT_MS)) ??
    readPositionWithin('balanced', BALANCED_ACCURACY_TIMEOUT_MS)
  );
}

/** Asks for foreground permission when needed, then reads the position. */
export async function locatePhone(): Promise<Position | 'denied' | 'noPosition'> {
  const permission = await requestPermission('foreground');
  if (permission === 'denied' || permission === 'undetermined') return 'denied';
  return (await readPosition()) ?? 'noPosition';
}
