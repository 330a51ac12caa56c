import { DoseScreen } from './DoseScreen';
import { HealthItemEditorScreen } from './HealthItemEditorScreen';
import { HealthItemScreen } from './HealthItemScreen';
import { HealthRecordsScreen } from './HealthRecordsScreen';
import { HealthScreen, useHealthSummary } from './HealthScreen';
import { duplicateDosePresenter } from './duplicateDosePresenter';
import { canSeeHealth } from './permissions';
import { appointmentReminderSource, doseReminderSource } from './reminders';
import type { DoseReference, HealthItemType } from './types';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Health: { memberId?: string } | undefined;
    HealthRecords: { memberId: string; type: HealthItemType };
    HealthItem: { itemId: string };
    HealthItemEditor: { itemId: string } | { memberId: string; type: HealthItemType };
    /** marksTaken is set by a reminder's Mark Taken button. */
    Dose: DoseReference & { marksTaken?: boolean };
  }
}

export const healthFeature: Feature = {
  screens: {
    Health: HealthScreen,
    HealthRecords: HealthRecordsScreen,
    HealthItem: HealthItemScreen,
    Dose: DoseScreen,
  },
  editors: { HealthItemEditor: HealthItemEditorScreen },
  tile: {
    labelKey: 'health.title',
    icon: 'medkit-outline',
    accent: 'health',
    destination: { name: 'Health', params: {} },
    isVisible: canSeeHealth,
    useSummary: useHealthSummary,
  },
  reminderSources: [doseReminderSource, appointmentReminderSource],
  notificationPresenters: { dose_marked_twice: duplicateDosePresenter },
};
