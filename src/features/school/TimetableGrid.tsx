import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useChildRecords, useSubjects } from './hooks';
import { getSubjectAccent } from './subjects';
import { getPeriodSlot, getTimeSlots, isSchoolDay } from './timetable';
import type { SchoolPeriod } from './types';

import { Card, Icon, Text, Touchable } from '@/components';
import { formatClockTime, formatWeekday, getOrderedWeekdays, uses24HourClock } from '@/lib/dates';
import { openDestination } from '@/lib/navigation';
import { useFamilyClock } from '@/store/familyClock';
import { type AccentName, createStyles, radius, size, spacing, useTheme } from '@/theme';

const MIN_COLUMN_WIDTH = 54;
const CELL_GAP = 3;

/** Weekdays across and start times down. It scrolls sideways when the columns do not fit. */
export function TimetableGrid({ childId, canEdit }: { childId: string; canEdit: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const periods = useChildRecords('school-periods', childId);
  const subjects = useSubjects(childId);
  const currentWeekday = useFamilyClock().weekday;
  const weekdays = getOrderedWeekdays().filter((weekday) => isSchoolDay(periods, weekday));
  const timeColumn = { width: (uses24HourClock() ? 38 : 56) * fontScale };
  const dayColumn = { width: MIN_COLUMN_WIDTH * fontScale, flexGrow: 1, gap: CELL_GAP };

  function renderCell(weekday: number, startTime: string) {
    const label = `${formatWeekday(weekday, 'long')}, ${formatClockTime(startTime)}`;
    const cellPeriods = periods.filter(
      (period) => period.weekday === weekday && getPeriodSlot(period).start_time === startTime,
    );
    const params = { childId, weekday, startTime };
    return (
      <View key={weekday} style={dayColumn}>
        {cellPeriods.map((period) => (
          <PeriodCell
            key={period.id}
            period={period}
            label={label}
            accent={getSubjectAccent(subjects, period.subject)}
            canEdit={canEdit}
          />
        ))}
        {cellPeriods.length === 0 && canEdit && (
          <Touchable
            aria-label={t('school.timetable.addOn', { day: label })}
            onPress={() => openDestination({ name: 'PeriodEditor', params })}
            style={[styles.cell, styles.emptyCell]}
          >
            <Icon name="add" size={16} />
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Card>
      <ScrollView horizontal contentContainerStyle={styles.grid}>
        <View style={styles.row}>
          <View style={timeColumn} />
          {weekdays.map((weekday) => (
            <View
              key={weekday}
              style={[dayColumn, styles.heading, weekday === currentWeekday && styles.today]}
            >
              <Text
                variant="label"
                color={weekday === currentWeekday ? 'onPrimary' : 'text'}
                isCentered
              >
                {formatWeekday(weekday, 'short')}
              </Text>
            </View>
          ))}
        </View>
        {getTimeSlots(periods).map(({ start_time }) => (
          <View key={start_time} style={styles.row}>
            <Text variant="badge" color="secondaryText" style={[timeColumn, styles.time]}>
              {formatClockTime(start_time)}
            </Text>
            {weekdays.map((weekday) => renderCell(weekday, start_time))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

function PeriodCell(props: {
  period: SchoolPeriod;
  label: string;
  accent: AccentName;
  canEdit: boolean;
}) {
  const { period, label, accent, canEdit } = props;
  const styles = useStyles();
  const { tints } = useTheme();
  const params = { childId: period.child_id, recordId: period.id };
  // A single long word is truncated, because wrapping would break it at an arbitrary letter.
  const lineCount = period.subject.includes(' ') ? 3 : 1;
  return (
    <Touchable
      aria-label={`${period.subject}, ${label}`}
      disabled={!canEdit}
      onPress={() => openDestination({ name: 'PeriodEditor', params })}
      style={[styles.cell, { backgroundColor: tints[accent] }]}
    >
      <Text variant="badge" color={accent} isCentered numberOfLines={lineCount}>
        {period.subject}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexGrow: 1, flexDirection: 'column', gap: CELL_GAP, padding: spacing.sm },
  row: { flexDirection: 'row', gap: CELL_GAP },
  heading: { paddingVertical: spacing.xs + 2, borderRadius: radius.control },
  today: { backgroundColor: colors.primary },
  time: { alignSelf: 'center' },
  cell: {
    flexGrow: 1,
    minHeight: size.row + spacing.sm,
    padding: 2,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyCell: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
}));
