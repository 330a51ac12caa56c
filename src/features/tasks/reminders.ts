import type { Task } from './types';

import type { Member } from '@/lib/api/types';
import type { Reminder, LocalReminderSource } from '@/lib/reminders/types';
import { isParent } from '@/lib/roles';
import { getRecords, getTable } from '@/lib/sync/records';

/** The assignee; the parents of one without a login; or else the task's author. */
function isRecipient(member: Member, task: Task, assignee: Member | undefined): boolean {
  if (!assignee) return task.created_by_id === member.id;
  return assignee.user_id === null ? isParent(member) : assignee.id === member.id;
}

export const taskReminderSource: LocalReminderSource = {
  collections: ['tasks'],
  getReminders: ({ tables, member, now, t }) =>
    getRecords(tables, 'tasks').flatMap((task): Reminder[] => {
      if (task.status !== 'open' || !task.has_due_time || task.due_at === null) return [];
      const timestamp = Date.parse(task.due_at);
      const assignee = getTable(tables, 'members').get(task.assignee_id ?? '');
      if (timestamp <= now.getTime() || !isRecipient(member, task, assignee)) return [];
      const body =
        assignee && assignee.id !== member.id
          ? t('tasks.reminderBodyFor', { name: assignee.display_name })
          : t('tasks.reminderBody');
      return [
        {
          key: `task/${task.id}`,
          category: 'tasks',
          title: task.title,
          body,
          trigger: { type: 'date', timestamp },
          destination: { name: 'Task', params: { taskId: task.id } },
        },
      ];
    }),
};
