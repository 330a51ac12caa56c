import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionCards } from './DecisionCards';
import { TaskRow } from './TaskRow';
import { canCreateTasks } from './permissions';
import { filterByAssignee, getTasksAwaitingApproval, groupOpenTasks } from './selectors';

import { EmptyState, getRecordId, GroupedList } from '@/components';
import { getPendingRedemptions } from '@/features/rewards/public';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useRecords } from '@/store/records';

export function OpenTaskList(props: { assigneeId: string | null; onCreate(): void }) {
  const { assigneeId, onCreate } = props;
  const { t } = useTranslation();
  const { now, timeZone } = useFamilyClock();
  const member = useCurrentMember();
  const allTasks = useRecords('tasks');
  const tasks = useMemo(() => filterByAssignee(allTasks, assigneeId), [allTasks, assigneeId]);
  const groups = useMemo(() => groupOpenTasks(tasks, now, timeZone), [tasks, now, timeZone]);
  const submittedTasks = getTasksAwaitingApproval(tasks);
  const requests = getPendingRedemptions(useRecords('redemptions')).filter(
    ({ member_id }) => assigneeId === null || member_id === assigneeId,
  );
  const canApprove = isParent(member);
  const canCreate = canCreateTasks(member);
  const hasDecisions = canApprove && submittedTasks.length + requests.length > 0;

  const sections = [
    ...groups.map((group) => ({ ...group, header: { title: t(`tasks.groups.${group.key}`) } })),
    {
      key: 'submitted',
      header: { title: t('tasks.groups.submitted') },
      items: canApprove ? [] : submittedTasks,
    },
  ];

  return (
    <GroupedList
      header={
        hasDecisions ? <DecisionCards tasks={submittedTasks} redemptions={requests} /> : undefined
      }
      sections={sections}
      getKey={getRecordId}
      renderItem={(task) => <TaskRow task={task} />}
      empty={
        <EmptyState
          icon={tasks.length > 0 ? 'happy-outline' : 'checkmark-circle-outline'}
          color="tasks"
          title={t(tasks.length > 0 ? 'tasks.allDoneTitle' : 'tasks.emptyTitle')}
          message={t(canCreate ? 'tasks.emptyMessage' : 'tasks.emptyMessageAssignee')}
          action={canCreate ? { label: t('tasks.addTask'), onPress: onCreate } : undefined}
        />
      }
    />
  );
}
