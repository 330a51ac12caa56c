/** Safety records as text in the user's language. */
import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import { findPlaceRelation } from './geometry';
import type { DatedPosition } from './selectors';
import type { SafePlace, SafetyAlert } from './types';

import { i18n } from '@/i18n';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { getTable, type Tables } from '@/lib/sync/records';
import type { Position } from '@/platform/interfaces/location';

export function formatDistance(distanceM: number): string {
  const formatNumber = (value: number, maximumFractionDigits: number) =>
    value.toLocaleString(i18n.language, { maximumFractionDigits });
  return distanceM < 1000
    ? `${formatNumber(distanceM, 0)} m`
    : `${formatNumber(distanceM / 1000, distanceM < 10_000 ? 2 : 0)} km`;
}

/** "8:41" */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "Just now", "12 min ago", the time of day, or the day and the time. */
export function formatAge(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const minutes = Math.floor((now.getTime() - date.getTime()) / millisecondsInMinute);
  if (minutes < 1) return i18n.t('safety.justNow');
  if (minutes < 60) return i18n.t('safety.minutesAgo', { minutes });
  if (isSameDay(date, now)) return formatTime(date);
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}

/** "at School", "1.2 km from Home", or the coordinates in a family without Safe Places. */
export function describePosition(position: Position, places: readonly SafePlace[]): string {
  const relation = findPlaceRelation(position, places);
  if (!relation) return `${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}`;
  return i18n.t(`safety.relation.${relation.type}`, {
    place: relation.place.name,
    distance: formatDistance(Math.round(relation.distanceM / 10) * 10),
  });
}

/** "12 min ago · within 20 m" */
export function describeFix({ located_at, accuracy_m }: DatedPosition, now: Date): string {
  const accuracy =
    accuracy_m === null
      ? null
      : i18n.t('safety.accuracy', { distance: formatDistance(accuracy_m) });
  return joinDetails(formatAge(located_at, now), accuracy);
}

export function getMemberName(tables: Tables, memberId: string | null): string {
  return getTable(tables, 'members').get(memberId ?? '')?.display_name ?? '';
}

export function describeAlert(
  alert: Pick<SafetyAlert, 'child_id' | 'kind' | 'safe_place_id'>,
  tables: Tables,
): string {
  const name = getMemberName(tables, alert.child_id);
  const place = getTable(tables, 'safe-places').get(alert.safe_place_id ?? '')?.name;
  if (alert.kind === 'pickup') return i18n.t('safety.alert.pickup', { name });
  return place === undefined
    ? i18n.t(`safety.alert.${alert.kind}`, { name })
    : i18n.t(`safety.placeAlert.${alert.kind}`, { name, place });
}
