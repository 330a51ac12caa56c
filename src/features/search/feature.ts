import { SearchScreen } from './SearchScreen';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Search: undefined;
  }
}

export const searchFeature: Feature = { screens: { Search: SearchScreen } };
