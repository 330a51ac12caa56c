import { ExportDataScreen } from './ExportDataScreen';
import { ImportCalendarScreen } from './ImportCalendarScreen';

import type { Feature } from '@/lib/feature';
import { getServices } from '@/platform/services';

declare module '@/lib/navigation' {
  interface ScreenParams {
    ImportCalendar: undefined;
    ExportData: undefined;
  }
}

function deleteCopies(): Promise<void> {
  return getServices().documents.deleteCopies();
}

export const transferFeature: Feature = {
  screens: { ImportCalendar: ImportCalendarScreen, ExportData: ExportDataScreen },
  onMembershipEnded: deleteCopies,
  onSignedOut: deleteCopies,
};
