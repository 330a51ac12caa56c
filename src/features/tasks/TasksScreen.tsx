import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DoneTaskList } from './DoneTaskList';
import { OpenTaskList } from './OpenTaskList';
import { canCreateTasks, isAssignable } from './permissions';
import type { TaskSection } from './types';

import { Button, Fab, IconButton, MemberSelector, Screen, Tabs } from '@/components';
import { canEarnPoints } from '@/features/rewards/public';
import { RoutineList, useOpenRoutineEditor } from '@/features/routines/public';
import type { Member } from '@/lib/api/types';
import { openDestination, type TabParams } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useActiveMembers, useCurrentMember } from '@/store/records';
import { radius, useIsNarrow } from '@/theme';

type TasksTab = Pick<TabParams, 'Tasks'>;

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TasksTab, 'Tasks'>>();
  const { params } = useRoute<RouteProp<TasksTab, 'Tasks'>>();
  const member = useCurrentMember();
  const sections: TaskSection[] = canEarnPoints(member)
    ? ['open', 'routines', 'done']
    : ['open', 'done'];
  const section = sections.find((candidate) => candidate === params?.section) ?? 'open';
  const isRoutines = section === 'routines';

  // Whoever can create a section's records also sees other members' records in it.
  const canCreate = isRoutines ? isParent(member) : canCreateTasks(member);
  const members = useActiveMembers().filter(isRoutines ? canEarnPoints : isAssignable);
  const hasFilter = canCreate && members.length > 1;
  const [filterId, setFilterId] = useState<string | null>(null);
  const assigneeId = hasFilter && members.some(({ id }) => id === filterId) ? filterId : null;

  const openRoutineEditor = useOpenRoutineEditor(assigneeId);
  const openTaskEditor = () =>
    openDestination({ name: 'TaskEditor', params: { assigneeId: assigneeId ?? undefined } });

  return (
    <Screen
      title={t('tasks.title')}
      isScrollable={false}
      actions={canEarnPoints(member) && <RewardsButton member={member} />}
      header={
        <>
          <Tabs
            options={sections.map((value) => ({ value, label: t(`tasks.sections.${value}`) }))}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
          {hasFilter && (
            <MemberSelector
              members={members}
              value={assigneeId}
              onChange={setFilterId}
              onClear={() => setFilterId(null)}
            />
          )}
        </>
      }
      fab={
        canCreate && (
          <Fab
            label={t(isRoutines ? 'routines.newRoutine' : 'tasks.newTask')}
            onPress={isRoutines ? openRoutineEditor : openTaskEditor}
          />
        )
      }
    >
      {section === 'open' && <OpenTaskList assigneeId={assigneeId} onCreate={openTaskEditor} />}
      {section === 'routines' && <RoutineList assigneeId={assigneeId} />}
      {section === 'done' && <DoneTaskList assigneeId={assigneeId} />}
    </Screen>
  );
}

/** A child sees their balance here, so that it rises as they check things off. */
function RewardsButton({ member }: { member: Member }) {
  const { t } = useTranslation();
  const title = t('rewards.title');
  const isChild = member.role === 'child';
  const count = member.points_balance ?? 0;
  const points = t('rewards.points', { count });
  const isNarrow = useIsNarrow();
  const openRewards = () => openDestination({ name: 'Rewards', params: undefined });
  if (isNarrow && !isChild) return <IconButton icon="gift" label={title} onPress={openRewards} />;

  const balanceLabel = isNarrow ? String(count) : points;
  return (
    <Button
      isCompact
      variant="tinted"
      color="rewards"
      icon={isChild ? 'star' : 'gift'}
      label={isChild ? balanceLabel : title}
      accessibilityLabel={isChild ? `${title}, ${points}` : title}
      onPress={openRewards}
      style={styles.rewardsButton}
    />
  );
}

const styles = StyleSheet.create({
  rewardsButton: { maxWidth: '50%', borderRadius: radius.round },
});
