import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacySummaryScreen } from './PrivacySummaryScreen';
import { SettingsScreen } from './SettingsScreen';
import { ScreenTracker } from './analytics';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Settings: undefined;
    PrivacySummary: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsFeature: Feature = {
  accountScreens: {
    Settings: SettingsScreen,
    PrivacySummary: PrivacySummaryScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  Overlay: ScreenTracker,
};
