import { HomeScreen } from './HomeScreen';

import type { Feature } from '@/lib/feature';

export const homeFeature: Feature = {
  tab: {
    name: 'Home',
    labelKey: 'home.title',
    icon: 'home-outline',
    selectedIcon: 'home',
    component: HomeScreen,
  },
};
