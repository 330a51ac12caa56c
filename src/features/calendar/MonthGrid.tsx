import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_NUMBER_SIZE, DayNumber } from './DayNumber';
import { getOccurrenceColor } from './assignees';
import { formatLongDate } from './format';
import { getLastDate } from './occurrences';
import { splitIntoWeeks } from './periods';
import type { DateRange, Occurrence } from './types';

import { Card, Text, Touchable } from '@/components';
import { formatWeekday, getOrderedWeekdays } from '@/lib/dates';
import { useTable } from '@/store/records';
import { radius, size, spacing, useTheme } from '@/theme';

const MAX_DOT_COUNT = 4;

interface MonthGridProps {
  range: DateRange;
  selectedDate: string;
  today: string;
  occurrencesByDate: ReadonlyMap<string, readonly Occurrence[]>;
  onPressDate(date: string): void;
}

export function MonthGrid(props: MonthGridProps) {
  const { range, selectedDate, today, occurrencesByDate, onPressDate } = props;
  return (
    <Card>
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {getOrderedWeekdays().map((weekday) => (
            <Text
              key={weekday}
              variant="badge"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.weekday}
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          ))}
        </View>
        {splitIntoWeeks(range).map((dates, weekIndex) => (
          // Index keys let a month change update the cells instead of mounting new ones.
          <View key={weekIndex} style={styles.week}>
            {dates.map((date, dayIndex) => (
              <DayCell
                key={dayIndex}
                date={date}
                occurrences={occurrencesByDate.get(date)}
                isSelected={date === selectedDate}
                isToday={date === today}
                isInMonth={date.slice(0, 7) === selectedDate.slice(0, 7)}
                onPress={onPressDate}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

interface DayCellProps {
  date: string;
  occurrences: readonly Occurrence[] | undefined;
  isSelected: boolean;
  isToday: boolean;
  isInMonth: boolean;
  onPress(date: string): void;
}

const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, occurrences = [], isSelected, isToday, isInMonth, onPress } = props;
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const members = useTable('members');
  const multiDay = occurrences.find((item) => getLastDate(item) > item.startDate);
  const label = [
    formatLongDate(date),
    ...(isToday ? [t('common.today')] : []),
    t('calendar.eventCount', { count: occurrences.length }),
  ].join(', ');

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {multiDay && (
        <View
          style={[
            styles.band,
            { backgroundColor: tints[getOccurrenceColor(members, multiDay)] },
            date === multiDay.startDate && styles.bandStart,
            date === getLastDate(multiDay) && styles.bandEnd,
          ]}
        />
      )}
      <DayNumber date={date} isFilled={isSelected} isOutlined={isToday} isMuted={!isInMonth} />
      <View style={styles.dots}>
        {occurrences.slice(0, MAX_DOT_COUNT).map((occurrence, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: colors[getOccurrenceColor(members, occurrence)] },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  grid: { padding: spacing.sm },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, height: size.touchTarget, alignItems: 'center', gap: 1, paddingTop: 2 },
  band: { position: 'absolute', top: 2, left: 0, right: 0, height: DAY_NUMBER_SIZE },
  bandStart: {
    left: spacing.xs,
    borderTopLeftRadius: DAY_NUMBER_SIZE / 2,
    borderBottomLeftRadius: DAY_NUMBER_SIZE / 2,
  },
  bandEnd: {
    right: spacing.xs,
    borderTopRightRadius: DAY_NUMBER_SIZE / 2,
    borderBottomRightRadius: DAY_NUMBER_SIZE / 2,
  },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.round },
});
