import type { Push } from '../interfaces/push';

export function createPush(): Push {
  return { register: async () => null };
}
