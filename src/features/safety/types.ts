import type { RecordOf } from '@/lib/sync/records';

export type SafePlace = RecordOf<'safe-places'>;
export type ChildLocation = RecordOf<'child-locations'>;
export type LocationRequest = RecordOf<'location-requests'>;
export type SafetyAlert = RecordOf<'safety-alerts'>;

export const PLACE_KINDS = ['home', 'school', 'sports', 'friends', 'other'] as const;

export const PLACE_ICONS = {
  home: 'home',
  school: 'school',
  sports: 'football',
  friends: 'people',
  other: 'location',
} as const satisfies Record<SafePlace['kind'], string>;

export const ALERT_ICONS = {
  pickup: 'car',
  arrived: 'flag',
  entered_place: 'enter',
  left_place: 'exit',
} as const satisfies Record<SafetyAlert['kind'], string>;

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 2000;
/** Phones report entering and leaving smaller circles late, or not at all. */
export const MIN_RELIABLE_RADIUS_M = 150;
