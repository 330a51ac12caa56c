import { CreateFamilyScreen } from './CreateFamilyScreen';
import { JoinFamilyScreen } from './JoinFamilyScreen';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    CreateFamily: undefined;
    JoinFamily: undefined;
  }
}

export const onboardingFeature: Feature = {
  accountScreens: { CreateFamily: CreateFamilyScreen, JoinFamily: JoinFamilyScreen },
};
