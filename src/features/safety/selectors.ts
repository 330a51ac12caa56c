import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ChildLocation, LocationRequest, SafePlace, SafetyAlert } from './types';

import type { Member } from '@/lib/api/types';
import { isParent } from '@/lib/roles';
import { compareByCreation, compareTimestamps } from '@/lib/timestamps';
import type { Position } from '@/platform/interfaces/location';

const REQUEST_TIMEOUT_MS = 10 * millisecondsInMinute;
const POSITION_RETENTION_MS = 7 * millisecondsInDay;
const OPEN_PICKUP_MAX_AGE_MS = 12 * millisecondsInHour;
const ANSWERED_PICKUP_MAX_AGE_MS = 2 * millisecondsInHour;

export type DatedPosition = Position & { located_at: string };

export function canUseSafety(member: Member): boolean {
  return isParent(member) || member.role === 'child';
}

function getAgeMs(timestamp: string, now: Date): number {
  return now.getTime() - Date.parse(timestamp);
}

export function sortPlaces(places: readonly SafePlace[]): SafePlace[] {
  return [...places].sort(compareByCreation);
}

/** Newest first. */
export function sortAlerts(alerts: readonly SafetyAlert[]): SafetyAlert[] {
  return [...alerts].sort((first, second) =>
    compareTimestamps(second.occurred_at, first.occurred_at),
  );
}

/** Undefined while the child's safety is off. */
export function findLocation(
  locations: readonly ChildLocation[],
  childId: string,
): ChildLocation | undefined {
  return locations.find(({ child_id }) => child_id === childId);
}

/** Null when nothing was shared, or when an offline cache outlasted the retention period. */
export function getLastPosition(
  location: ChildLocation | undefined,
  now: Date,
): DatedPosition | null {
  if (!location) return null;
  const { lat, lng, accuracy_m, located_at } = location;
  if (lat === null || lng === null || located_at === null) return null;
  if (getAgeMs(located_at, now) > POSITION_RETENTION_MS) return null;
  return { lat, lng, accuracy_m, located_at };
}

export function findLatestRequest(
  requests: readonly LocationRequest[],
  childId: string,
): LocationRequest | undefined {
  return requests
    .filter(({ child_id }) => child_id === childId)
    .sort((first, second) => compareTimestamps(second.created_at, first.created_at))[0];
}

export function getRemainingMs(request: LocationRequest, now: Date): number {
  return Math.max(0, Math.min(-getAgeMs(request.expires_at, now), REQUEST_TIMEOUT_MS));
}

/** Expiry follows the clock, so it does not wait for the server's worker or for a connection. */
export function getRequestStatus(request: LocationRequest, now: Date): LocationRequest['status'] {
  const isOverdue = request.status === 'pending' && getRemainingMs(request, now) === 0;
  return isOverdue ? 'expired' : request.status;
}

export function getRequestEndTime(request: LocationRequest): string {
  return request.responded_at ?? request.expires_at;
}

/** False once the outcome of an ended request is old, or a newer position has replaced it. */
export function isOutcomeCurrent(
  request: LocationRequest,
  position: DatedPosition | null,
  now: Date,
): boolean {
  const ageMs = getAgeMs(getRequestEndTime(request), now);
  if (request.status === 'shared') return ageMs < REQUEST_TIMEOUT_MS;
  return ageMs < millisecondsInDay && (!position || getAgeMs(position.located_at, now) > ageMs);
}

/** The child's latest arrival or departure, when it is newer than their shared position. */
export function findNewerMovement(
  alerts: readonly SafetyAlert[],
  childId: string,
  position: DatedPosition | null,
): SafetyAlert | undefined {
  const locatedAtMs = position ? Date.parse(position.located_at) : 0;
  const movements = alerts.filter(
    ({ child_id, kind, occurred_at }) =>
      child_id === childId && kind !== 'pickup' && Date.parse(occurred_at) > locatedAtMs,
  );
  return sortAlerts(movements)[0];
}

/** Each child's latest pickup request, while it is recent enough to act on. Newest first. */
export function getCurrentPickups(alerts: readonly SafetyAlert[], now: Date): SafetyAlert[] {
  const latestByChild = new Map<string, SafetyAlert>();
  for (const alert of sortAlerts(alerts.filter(({ kind }) => kind === 'pickup'))) {
    if (!latestByChild.has(alert.child_id)) latestByChild.set(alert.child_id, alert);
  }
  return [...latestByChild.values()].filter(({ answered_at, occurred_at }) =>
    answered_at === null
      ? getAgeMs(occurred_at, now) < OPEN_PICKUP_MAX_AGE_MS
      : getAgeMs(answered_at, now) < ANSWERED_PICKUP_MAX_AGE_MS,
  );
}

export function getOpenPickups(alerts: readonly SafetyAlert[], now: Date): SafetyAlert[] {
  return getCurrentPickups(alerts, now).filter(({ answered_at }) => answered_at === null);
}
