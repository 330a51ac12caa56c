import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeWeekdays } from './descriptions';
import { useRun } from './hooks';
import { countCheckedSteps, isScheduledOn } from './selectors';
import type { Routine } from './types';

import { Avatar, IconTile, ProgressBar, Row, Text } from '@/components';
import { PointsBadge } from '@/features/rewards/public';
import { openDestination } from '@/lib/navigation';
import { useFamilyClock } from '@/store/familyClock';
import { useRecord } from '@/store/records';
import { spacing } from '@/theme';

interface RoutineRowProps {
  routine: Routine;
  /** Shows the assignee's balance instead of the routine's points. */
  showsBalance?: boolean;
}

/** For a Card: today's progress, or the weekdays when the routine is not scheduled today. */
export const RoutineRow = memo(function RoutineRow({ routine, showsBalance }: RoutineRowProps) {
  const { t } = useTranslation();
  const { today } = useFamilyClock();
  const assignee = useRecord('members', routine.assignee_id);
  const done = countCheckedSteps(routine, useRun(routine.id, today));
  const total = routine.steps.length;
  const showsProgress = assignee !== undefined && isScheduledOn(routine, today);
  const schedule = assignee ? describeWeekdays(routine, t) : t('routines.unassigned');
  const badge = showsBalance ? (
    <PointsBadge points={assignee?.points_balance ?? 0} />
  ) : (
    routine.points > 0 && <PointsBadge points={routine.points} isChange />
  );
  return (
    <Row
      title={routine.name}
      detail={showsProgress ? undefined : schedule}
      recordId={routine.id}
      leading={
        assignee ? (
          <Avatar member={assignee} size={40} />
        ) : (
          <IconTile name="repeat" color="routines" />
        )
      }
      trailing={badge}
      onPress={() => openDestination({ name: 'Routine', params: { routineId: routine.id } })}
    >
      {showsProgress && (
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar label={routine.name} color="routines" progress={done / total} />
          </View>
          <Text variant="detail" color={done === total ? 'routines' : 'secondaryText'}>
            {done === total ? t('common.done') : t('common.progress', { done, total })}
          </Text>
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  bar: { flex: 1 },
});
