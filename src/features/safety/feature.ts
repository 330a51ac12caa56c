import { AlertsScreen } from './AlertsScreen';
import { SafePlaceEditorScreen } from './SafePlaceEditorScreen';
import { SafetyOverlay } from './SafetyOverlay';
import { SafetyScreen, useSafetySummary } from './SafetyScreen';
import { configureGeofencing, refreshGeofences } from './geofences';
import { notificationPresenters } from './presenters';
import { canUseSafety } from './selectors';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Safety: undefined;
    SafetyAlerts: undefined;
    SafePlaceEditor: { placeId?: string };
  }
}

export const safetyFeature: Feature = {
  screens: { Safety: SafetyScreen, SafetyAlerts: AlertsScreen },
  editors: { SafePlaceEditor: SafePlaceEditorScreen },
  tile: {
    labelKey: 'safety.title',
    icon: 'shield-checkmark-outline',
    accent: 'safety',
    destination: { name: 'Safety', params: undefined },
    isVisible: canUseSafety,
    useSummary: useSafetySummary,
  },
  Overlay: SafetyOverlay,
  notificationPresenters,
  configure: configureGeofencing,
  onMembershipEnded: refreshGeofences,
  onSignedOut: refreshGeofences,
};
