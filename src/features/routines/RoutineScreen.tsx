import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepChecklist } from './StepChecklist';
import { WeekStrip } from './WeekStrip';
import { describeWeekdays } from './descriptions';
import { getRunsByDate, getStreak, isScheduledOn } from './selectors';
import type { Routine } from './types';

import {
  Avatar,
  Badge,
  Card,
  IconButton,
  MissingRecordScreen,
  Notice,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { PointsBadge } from '@/features/rewards/public';
import { toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatRelativeDay } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useRecord, useRecords } from '@/store/records';

export function RoutineScreen({ route }: ScreenProps<'Routine'>) {
  const routine = useRecord('routines', route.params.routineId);
  return routine ? <RoutineDetail key={routine.id} routine={routine} /> : <MissingRecordScreen />;
}

function RoutineDetail({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = isParent(useCurrentMember());
  const assignee = useRecord('members', routine.assignee_id);
  const { today } = useFamilyClock();
  // Null follows today, also past midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const date = pastDate ?? today;
  const runsByDate = getRunsByDate(useRecords('routine-runs'), routine.id);
  const streak = getStreak(routine, runsByDate, today);
  const schedule = joinDetails(
    describeWeekdays(routine, t),
    routine.reminder_time && formatClockTime(routine.reminder_time),
  );

  function getReadOnlyReason(): string | undefined {
    if (!assignee) return t('routines.unassignedNotice');
    if (!isScheduledOn(routine, date)) return t('routines.dayOffNotice');
    if (date !== today && !canManage) return t('routines.pastDayNotice');
    return undefined;
  }
  const readOnlyReason = getReadOnlyReason();

  return (
    <Screen
      title={routine.name}
      actions={
        canManage && (
          <IconButton
            icon="create-outline"
            label={t('routines.editRoutine')}
            onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
          />
        )
      }
    >
      <Card>
        <Row
          title={assignee?.display_name ?? t('routines.unassigned')}
          detail={schedule}
          recordId={routine.id}
          leading={assignee && <Avatar member={assignee} size={44} />}
          trailing={
            streak > 0 && (
              <Badge icon="flame" color="notes" label={t('routines.streak', { count: streak })} />
            )
          }
        />
        <WeekStrip
          routine={routine}
          runsByDate={runsByDate}
          today={today}
          selectedDate={date}
          onSelect={(selected) => setPastDate(selected === today ? null : selected)}
        />
      </Card>
      <SectionTitle
        title={formatRelativeDay(toLocalDate(date), toLocalDate(today))}
        trailing={routine.points > 0 && <PointsBadge points={routine.points} isChange />}
      />
      {readOnlyReason && <Notice message={readOnlyReason} />}
      <StepChecklist routine={routine} date={date} isReadOnly={readOnlyReason !== undefined} />
    </Screen>
  );
}
