import { TaskEditorScreen } from './TaskEditorScreen';
import { TaskScreen } from './TaskScreen';
import { TasksScreen } from './TasksScreen';
import { notificationPresenters } from './notificationPresenters';
import { isAssignable } from './permissions';
import { taskReminderSource } from './reminders';
import type { TaskSection } from './types';
import { useDecisionCount } from './useDecisionCount';

import type { Feature } from '@/lib/feature';

declare module '@/lib/navigation' {
  interface TabParams {
    Tasks: { section?: TaskSection } | undefined;
  }
  interface ScreenParams {
    Task: { taskId: string };
    /** assigneeId presets a new task's assignee. */
    TaskEditor: { taskId?: string; assigneeId?: string };
  }
}

export const tasksFeature: Feature = {
  tab: {
    name: 'Tasks',
    labelKey: 'tasks.title',
    icon: 'checkmark-circle-outline',
    selectedIcon: 'checkmark-circle',
    component: TasksScreen,
    isVisible: isAssignable,
    useBadgeCount: useDecisionCount,
  },
  screens: { Task: TaskScreen },
  editors: { TaskEditor: TaskEditorScreen },
  reminderSources: [taskReminderSource],
  notificationPresenters,
};
