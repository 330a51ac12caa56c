import { useTranslation } from 'react-i18next';

import { RoutineCard } from './RoutineCard';
import { RoutineRow } from './RoutineRow';
import { getTodaysRoutines, sortRoutines } from './selectors';
import { useOpenRoutineEditor } from './useOpenRoutineEditor';

import { EmptyState, getRecordId, GroupedList } from '@/components';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useRecords } from '@/store/records';

/** The member's own routines of today as cards, and all others as rows. */
export function RoutineList({ assigneeId }: { assigneeId: string | null }) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const { today } = useFamilyClock();
  const openEditor = useOpenRoutineEditor(assigneeId);
  const routines = sortRoutines(useRecords('routines')).filter(
    (routine) => assigneeId === null || routine.assignee_id === assigneeId,
  );
  const todaysRoutines = getTodaysRoutines(routines, today);
  const ownRoutines = todaysRoutines.filter((routine) => routine.assignee_id === member.id);
  const canCreate = isParent(member);
  const sections = [
    {
      key: 'today',
      header: { title: t('common.today') },
      items: todaysRoutines.filter((routine) => !ownRoutines.includes(routine)),
    },
    {
      key: 'other',
      header: { title: t('routines.otherDays') },
      items: routines.filter((routine) => !todaysRoutines.includes(routine)),
    },
  ];
  const cards = ownRoutines.map((routine) => <RoutineCard key={routine.id} routine={routine} />);
  const emptyState = (
    <EmptyState
      icon="repeat"
      color="routines"
      title={t('routines.emptyTitle')}
      message={t(canCreate ? 'routines.emptyMessage' : 'routines.emptyMessageChild')}
      action={canCreate ? { label: t('routines.createRoutine'), onPress: openEditor } : undefined}
    />
  );

  return (
    <GroupedList
      header={cards.length > 0 ? <>{cards}</> : undefined}
      sections={sections}
      getKey={getRecordId}
      renderItem={(routine) => <RoutineRow routine={routine} />}
      empty={routines.length === 0 ? emptyState : undefined}
    />
  );
}
