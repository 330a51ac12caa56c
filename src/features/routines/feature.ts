import { RoutineEditorScreen } from './RoutineEditorScreen';
import { RoutineScreen } from './RoutineScreen';
import { routineReminderSource } from './reminders';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface ScreenParams {
    Routine: { routineId: string };
    /** assigneeId presets a new routine's assignee. */
    RoutineEditor: { routineId?: string; assigneeId?: string };
  }
}

export const routinesFeature: Feature = {
  screens: { Routine: RoutineScreen },
  editors: { RoutineEditor: RoutineEditorScreen },
  reminderSources: [routineReminderSource],
};
