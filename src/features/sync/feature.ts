import { FailedWritesScreen } from './FailedWritesScreen';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    FailedWrites: undefined;
  }
}

export const syncFeature: Feature = { screens: { FailedWrites: FailedWritesScreen } };
