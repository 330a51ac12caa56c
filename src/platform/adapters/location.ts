import type { Location } from '../interfaces/location';

export function createLocation(): Location {
  return {};
}
