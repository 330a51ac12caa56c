import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyTab } from './EmptyTab';
import { TimetableGrid } from './TimetableGrid';
import { useChildRecords, useSubjects } from './hooks';
import { getSubjectAccent } from './subjects';
import { getDayPeriods, getWeekdaysFrom, isInProgress } from './timetable';
import type { SchoolPeriod, SchoolTabProps } from './types';

import {
  Badge,
  Chip,
  ChipGroup,
  getRecordId,
  GroupedList,
  Notice,
  Row,
  SwipeToDelete,
  Text,
} from '@/components';
import { formatClockTime, formatWeekday } from '@/lib/dates';
import { openDestination } from '@/lib/navigation';
import { deleteWithUndo } from '@/store/deleteWithUndo';
import { useFamilyClock } from '@/store/familyClock';
import { type AccentName, radius, spacing, useTheme } from '@/theme';

const VIEW_ICONS = { days: 'list-outline', week: 'grid-outline' } as const;

export function TimetableTab(props: SchoolTabProps) {
  const { childId, canEdit } = props;
  const { t } = useTranslation();
  const [view, setView] = useState<keyof typeof VIEW_ICONS>('days');
  const periods = useChildRecords('school-periods', childId);
  const subjects = useSubjects(childId);
  const clock = useFamilyClock();

  function buildSection(weekday: number) {
    const name = formatWeekday(weekday, 'long');
    const action = {
      label: t('common.add'),
      accessibilityLabel: t('school.timetable.addOn', { day: name }),
      onPress: () => openDestination({ name: 'PeriodEditor', params: { childId, weekday } }),
    };
    return {
      key: String(weekday),
      header: {
        title: weekday === clock.weekday ? `${t('common.today')} · ${name}` : name,
        action: canEdit ? action : undefined,
      },
      items: getDayPeriods(periods, weekday),
    };
  }

  const header = (
    <>
      <ChipGroup>
        {(['days', 'week'] as const).map((value) => (
          <Chip
            key={value}
            icon={VIEW_ICONS[value]}
            color="school"
            label={t(`school.timetable.${value}`)}
            isSelected={value === view}
            onPress={() => setView(value)}
          />
        ))}
      </ChipGroup>
      {view === 'week' && <TimetableGrid childId={childId} canEdit={canEdit} />}
      {view === 'days' && !periods.some(({ weekday }) => weekday === clock.weekday) && (
        <Notice icon="sunny-outline" message={t('school.noLessonsToday')} />
      )}
    </>
  );

  return (
    <GroupedList
      header={periods.length > 0 ? header : undefined}
      sections={view === 'days' ? getWeekdaysFrom(clock.weekday).map(buildSection) : []}
      getKey={getRecordId}
      renderItem={(period) => (
        <PeriodRow
          period={period}
          accent={getSubjectAccent(subjects, period.subject)}
          isCurrent={isInProgress(period, clock.weekday, clock.time)}
          canEdit={canEdit}
        />
      )}
      empty={periods.length === 0 ? <EmptyTab tab="timetable" {...props} /> : undefined}
    />
  );
}

interface PeriodRowProps {
  period: SchoolPeriod;
  accent: AccentName;
  isCurrent: boolean;
  canEdit: boolean;
}

const PeriodRow = memo(function PeriodRow({ period, accent, isCurrent, canEdit }: PeriodRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const params = { childId: period.child_id, recordId: period.id };
  const deletePeriod = () => deleteWithUndo('school-periods', period.id, period.subject);
  return (
    <SwipeToDelete recordId={period.id} onDelete={canEdit ? deletePeriod : undefined}>
      <Row
        title={period.subject}
        detail={period.room}
        recordId={period.id}
        leading={
          <>
            <View style={styles.times}>
              <Text variant="label">{formatClockTime(period.start_time)}</Text>
              {period.end_time && (
                <Text variant="badge" color="secondaryText">
                  {formatClockTime(period.end_time)}
                </Text>
              )}
            </View>
            <View style={[styles.bar, { backgroundColor: colors[accent] }]} />
          </>
        }
        trailing={isCurrent && <Badge label={t('school.timetable.now')} color={accent} />}
        onPress={canEdit ? () => openDestination({ name: 'PeriodEditor', params }) : undefined}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  times: { minWidth: 44 },
  bar: { width: spacing.xs, alignSelf: 'stretch', borderRadius: radius.round },
});
