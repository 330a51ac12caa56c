import { z } from 'zod/v3';

import { MAX_RADIUS_M, MIN_RADIUS_M, PLACE_KINDS, type SafePlace } from './types';

import { i18n } from '@/i18n';
import { parseDecimal } from '@/lib/text';
import { requiredText } from '@/lib/validation';
import type { Coordinates } from '@/platform/interfaces/location';

const DEFAULT_RADIUS_M = 200;
const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

function parseDegrees(text: string, maxDegrees: number): number | null {
  const degrees = parseDecimal(text);
  return degrees !== null && Math.abs(degrees) <= maxDegrees ? degrees : null;
}

function createDegreesSchema(maxDegrees: number) {
  return z.string().refine(
    (text) => parseDegrees(text, maxDegrees) !== null,
    () => ({ message: i18n.t('safety.degreesRange', { max: maxDegrees }) }),
  );
}

export const placeSchema = z.object({
  name: requiredText(),
  kind: z.enum(PLACE_KINDS),
  lat: createDegreesSchema(MAX_LATITUDE),
  lng: createDegreesSchema(MAX_LONGITUDE),
  radius_m: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
});

export type PlaceValues = z.infer<typeof placeSchema>;

export function getPlaceValues(place: SafePlace | undefined): PlaceValues {
  if (!place) return { name: '', kind: 'other', lat: '', lng: '', radius_m: DEFAULT_RADIUS_M };
  const { name, kind, radius_m } = place;
  return { name, kind, radius_m, lat: String(place.lat), lng: String(place.lng) };
}

/** Null while either text is not a coordinate in range. */
export function parseCoordinates(latText: string, lngText: string): Coordinates | null {
  const lat = parseDegrees(latText, MAX_LATITUDE);
  const lng = parseDegrees(lngText, MAX_LONGITUDE);
  return lat === null || lng === null ? null : { lat, lng };
}
