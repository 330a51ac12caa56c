import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChildGreeting } from './ChildGreeting';
import { FirstRunChecklist, useFirstRunSteps } from './FirstRunChecklist';
import { Greeting } from './Greeting';
import {
  ApprovalsSection,
  BalancesSection,
  ListsSection,
  NotificationsSection,
  RoutineCards,
  RoutinesSection,
  TasksSection,
  TodaySection,
} from './sections';
import { useAgenda } from './useAgenda';

import { EmptyState, IconButton, Screen } from '@/components';
import { NextDoseCard } from '@/features/health/public';
import { FamilySwitcher } from '@/features/members/public';
import { useUnreadCount } from '@/features/notifications/public';
import { ChildSafetyActions, PickupRequestsCard } from '@/features/safety/public';
import { LessonsTodayCard } from '@/features/school/public';
import { isHouseholdMember, isParent } from '@/lib/roles';
import { useCurrentMember } from '@/store/records';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();
  const unreadCount = useUnreadCount();
  return (
    <Screen
      title={<FamilySwitcher />}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="notifications-outline"
            label={t(unreadCount > 0 ? 'home.inboxUnread' : 'home.inbox', { number: unreadCount })}
            badgeCount={unreadCount}
            onPress={() => navigation.navigate('Notifications')}
          />
        </>
      }
    >
      {member.role === 'child' ? <ChildHome /> : <AdultHome />}
      <NotificationsSection />
    </Screen>
  );
}

function ChildHome() {
  const member = useCurrentMember();
  const agenda = useAgenda();
  return (
    <>
      <ChildGreeting />
      <NextDoseCard />
      <RoutineCards routines={agenda.routines} />
      <ChildSafetyActions />
      <TasksSection tasks={agenda.tasks} />
      <TodaySection agenda={agenda} />
      <LessonsTodayCard childId={member.id} />
      {agenda.isEmpty && <EmptyDay />}
    </>
  );
}

function AdultHome() {
  const member = useCurrentMember();
  const agenda = useAgenda();
  const firstRunSteps = useFirstRunSteps();
  return (
    <>
      <Greeting agenda={agenda} isFirstRun={firstRunSteps !== null} />
      <PickupRequestsCard />
      <NextDoseCard />
      {firstRunSteps && <FirstRunChecklist steps={firstRunSteps} />}
      <TodaySection agenda={agenda} />
      <RoutinesSection routines={agenda.routines} />
      <TasksSection tasks={agenda.tasks} />
      <ApprovalsSection agenda={agenda} />
      {agenda.isEmpty && <EmptyDay />}
      {isParent(member) && <BalancesSection />}
      {!isHouseholdMember(member) && <ListsSection />}
    </>
  );
}

function EmptyDay() {
  const { t } = useTranslation();
  const messageKey = isParent(useCurrentMember()) ? 'home.emptyMessage' : 'home.emptyMessageOthers';
  return (
    <EmptyState
      icon="sunny-outline"
      color="calendar"
      title={t('home.emptyTitle')}
      message={t(messageKey)}
    />
  );
}
