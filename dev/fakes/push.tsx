import type { Push } from '@/platform/interfaces/push';

export const fakePush: Push = { register: async () => null };

export const pushControls = {};

export function PushMenu() {
  return null;
}
