import type { IconName } from '@/components';
import type { NotificationPresenter } from '@/lib/feature';
import { getTable } from '@/lib/sync/records';

function createPresenter(
  event: 'assigned' | 'turn' | 'submitted' | 'approved' | 'sentBack',
  icon: IconName,
): NotificationPresenter {
  return {
    icon,
    accent: 'tasks',
    describe: ({ refId, actorName, tables, t }) => ({
      title: t(`tasks.notifications.${event}`, { name: actorName }),
      detail: getTable(tables, 'tasks').get(refId)?.title,
      destination: { name: 'Task', params: { taskId: refId } },
    }),
  };
}

export const notificationPresenters: Record<string, NotificationPresenter> = {
  task_assigned: createPresenter('assigned', 'checkmark-circle-outline'),
  task_rotated: createPresenter('turn', 'repeat'),
  task_submitted: createPresenter('submitted', 'camera'),
  task_approved: createPresenter('approved', 'checkmark-circle'),
  task_sent_back: createPresenter('sentBack', 'arrow-undo'),
};
