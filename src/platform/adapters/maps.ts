import type { Maps } from '../interfaces/maps';

export function createMaps(): Maps {
  return {};
}
