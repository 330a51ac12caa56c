import { getBounds, getBoundsOfDistance, getDistance } from 'geolib';

import type { SafePlace } from './types';

import type { Coordinates, Position } from '@/platform/interfaces/location';
import type { MapBounds } from '@/platform/interfaces/maps';

const MAP_MARGIN_M = 180;

type Area = Coordinates & { radius_m: number };

interface PlaceRelation {
  /** `near`: inside the circle by a fix that is less accurate than its radius. */
  type: 'at' | 'near' | 'away';
  place: SafePlace;
  /** To the place's centre. */
  distanceM: number;
}

function isAccurateEnough(position: Position, area: Area): boolean {
  return position.accuracy_m !== null && position.accuracy_m <= area.radius_m;
}

/** The smallest place that contains position, or else the closest. Undefined without places. */
export function findPlaceRelation(
  position: Position,
  places: readonly SafePlace[],
): PlaceRelation | undefined {
  const relations = places.map((place): PlaceRelation => {
    const distanceM = getDistance(position, place);
    const insideType = isAccurateEnough(position, place) ? 'at' : 'near';
    return { type: distanceM <= place.radius_m ? insideType : 'away', place, distanceM };
  });
  const containing = relations
    .filter(({ type }) => type === 'at')
    .sort((first, second) => first.place.radius_m - second.place.radius_m);
  return containing[0] ?? relations.sort((first, second) => first.distanceM - second.distanceM)[0];
}

/** True when position is accurate enough for area, and does not rule out the reported side. */
export function confirmsTransition(position: Position, area: Area, isInside: boolean): boolean {
  if (!isAccurateEnough(position, area)) return false;
  const distanceOutsideM = getDistance(position, area) - area.radius_m;
  const errorM = position.accuracy_m ?? 0;
  return isInside ? distanceOutsideM <= errorM : distanceOutsideM >= -errorM;
}

/** The bounds that show every area with a margin. Null without areas. */
export function getMapBounds(areas: readonly Area[]): MapBounds | null {
  if (areas.length === 0) return null;
  return getBounds(
    areas.flatMap((area) => getBoundsOfDistance(area, area.radius_m + MAP_MARGIN_M)),
  );
}
