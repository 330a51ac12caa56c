import type { Images } from '../interfaces/images';

export function createImages(): Images {
  return {};
}
