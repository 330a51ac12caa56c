/** Home's sections. Each renders nothing when it has no rows. */
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CALENDAR_TAB, ROUTINES_TAB, TASKS_TAB } from './destinations';
import type { Agenda } from './useAgenda';

import { Avatar, Card, Row, SectionTitle } from '@/components';
import { OccurrenceRow } from '@/features/calendar/public';
import { ListRow } from '@/features/lists/public';
import { NotificationRow, selectUnreadNotifications } from '@/features/notifications/public';
import { PointsBadge } from '@/features/rewards/public';
import { type Routine, RoutineCard, RoutineRow } from '@/features/routines/public';
import { DecisionCards, type Task, TaskRow } from '@/features/tasks/public';
import { type Destination, openDestination } from '@/lib/navigation';
import { useNow } from '@/lib/useNow';
import { useActiveMembers, useRecords, useTable } from '@/store/records';

// Home is not virtualized, so each section shows its first rows and links to the rest.
const MAX_ROW_COUNT = 8;
const MAX_PREVIEW_COUNT = 3;

interface HomeSectionProps<Item> {
  title: string;
  linkLabel?: string;
  destination: Destination;
  items: readonly Item[];
  maxCount?: number;
  renderRow(item: Item): ReactNode;
}

function HomeSection<Item>({
  title,
  items,
  maxCount = MAX_ROW_COUNT,
  ...props
}: HomeSectionProps<Item>) {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  const label =
    items.length > maxCount
      ? t('home.allCount', { number: items.length })
      : (props.linkLabel ?? t('home.all'));
  const onPress = () => openDestination(props.destination);
  return (
    <>
      <SectionTitle
        title={title}
        action={{ label, accessibilityLabel: `${label}: ${title}`, onPress }}
      />
      <Card>{items.slice(0, maxCount).map(props.renderRow)}</Card>
    </>
  );
}

export function TodaySection({ agenda: { occurrences, date } }: { agenda: Agenda }) {
  const { t } = useTranslation();
  return (
    <HomeSection
      title={t('common.today')}
      linkLabel={t('calendar.title')}
      destination={CALENDAR_TAB}
      items={occurrences}
      renderRow={(occurrence) => (
        <OccurrenceRow key={occurrence.key} occurrence={occurrence} date={date} />
      )}
    />
  );
}

export function RoutinesSection({ routines }: { routines: Routine[] }) {
  const { t } = useTranslation();
  return (
    <HomeSection
      title={t('home.routines')}
      destination={ROUTINES_TAB}
      items={routines}
      renderRow={(routine) => <RoutineRow key={routine.id} routine={routine} showsBalance />}
    />
  );
}

export function RoutineCards({ routines }: { routines: Routine[] }) {
  return routines.map((routine) => <RoutineCard key={routine.id} routine={routine} />);
}

export function TasksSection({ tasks }: { tasks: Task[] }) {
  const { t } = useTranslation();
  return (
    <HomeSection
      title={t('home.myTasks')}
      destination={TASKS_TAB}
      items={tasks}
      renderRow={(task) => <TaskRow key={task.id} task={task} hidesAssignee />}
    />
  );
}

export function ApprovalsSection({ agenda: { submittedTasks, redemptions } }: { agenda: Agenda }) {
  if (submittedTasks.length + redemptions.length === 0) return null;
  return (
    <DecisionCards
      tasks={submittedTasks.slice(0, MAX_PREVIEW_COUNT)}
      redemptions={redemptions.slice(0, MAX_PREVIEW_COUNT)}
    />
  );
}

export function BalancesSection() {
  const { t } = useTranslation();
  const members = useActiveMembers().filter(
    ({ role, points_balance }) => role === 'child' || points_balance,
  );
  return (
    <HomeSection
      title={t('home.points')}
      destination={{ name: 'Rewards', params: undefined }}
      items={members}
      renderRow={(member) => (
        <Row
          key={member.id}
          title={member.display_name}
          leading={<Avatar member={member} />}
          trailing={<PointsBadge points={member.points_balance ?? 0} />}
          onPress={() => openDestination({ name: 'Rewards', params: { memberId: member.id } })}
        />
      )}
    />
  );
}

export function ListsSection() {
  const { t } = useTranslation();
  return (
    <HomeSection
      title={t('home.sharedLists')}
      destination={{ name: 'Lists', params: undefined }}
      items={useRecords('lists')}
      renderRow={(list) => <ListRow key={list.id} list={list} />}
    />
  );
}

export function NotificationsSection() {
  const { t } = useTranslation();
  const now = useNow();
  const notifications = useTable('notifications');
  const unread = useMemo(() => selectUnreadNotifications({ notifications }), [notifications]);
  return (
    <HomeSection
      title={t('home.unread')}
      destination={{ name: 'Notifications', params: undefined }}
      items={unread}
      maxCount={MAX_PREVIEW_COUNT}
      renderRow={(notification) => (
        <NotificationRow key={notification.id} notification={notification} now={now} />
      )}
    />
  );
}
