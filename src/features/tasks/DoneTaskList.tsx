import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from './TaskRow';
import { filterByAssignee, groupApprovedTasks } from './selectors';

import { EmptyState, getRecordId, GroupedList, HistoryFooter } from '@/components';
import { useOlderRecords } from '@/features/rewards/public';
import { toLocalDate } from '@/lib/calendarDates';
import { formatRelativeDay } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useRecords } from '@/store/records';

export function DoneTaskList({ assigneeId }: { assigneeId: string | null }) {
  const { t } = useTranslation();
  const now = useNow();
  const tasks = useRecords('tasks');
  const pager = useOlderRecords('tasks', 'completed_before', {
    assignee_id: assigneeId ?? undefined,
  });
  const groups = useMemo(
    () => groupApprovedTasks(filterByAssignee(tasks, assigneeId)),
    [tasks, assigneeId],
  );
  const sections = groups.map((group) => ({
    ...group,
    header: { title: formatRelativeDay(toLocalDate(group.key), now) },
  }));
  return (
    <GroupedList
      sections={sections}
      getKey={getRecordId}
      renderItem={(task) => <TaskRow task={task} />}
      footer={<HistoryFooter pager={pager} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          color="tasks"
          title={t('tasks.noneDoneTitle')}
          message={t('tasks.noneDoneMessage')}
        />
      }
    />
  );
}
