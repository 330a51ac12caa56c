import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsFeature: Feature = {};
