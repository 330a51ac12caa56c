import type { Location } from '@/platform/interfaces/location';

export const fakeLocation: Location = {};

export const locationControls = {};

export function LocationMenu() {
  return null;
}
