import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DayNumber } from './DayNumber';
import { OlderEventsLoader } from './OlderEventsLoader';
import { getAssignees, getOccurrenceColor } from './assignees';
import { formatDayNumber, formatLongDate, formatTimesOnDate } from './format';
import { getWeekRange, listDates } from './periods';
import { getOccurrenceDestination } from './selectors';
import type { Occurrence } from './types';
import { useOccurrencesByDate, type ViewProps } from './views';

import { Emoji, GroupedList, Icon, PendingBadge, Text, Touchable } from '@/components';
import { getIsoWeekday } from '@/lib/calendarDates';
import { formatWeekday, getWeekStart } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { openDestination } from '@/lib/navigation';
import { useTable } from '@/store/records';
import { radius, size, spacing, useTheme } from '@/theme';

/** Two blocks share a line from this width on, at the default text size. */
const MIN_BLOCK_WIDTH = 130;
const MAX_EMOJI_COUNT = 2;

/** A planner page: one line per day, on which events wrap and never cover each other. */
export function WeekView({ date, today, member, onAddEvent }: ViewProps) {
  const range = getWeekRange(date, getWeekStart());
  const { fromDate, toDate } = range;
  const occurrencesByDate = useOccurrencesByDate(range, member);
  const sections = useMemo(
    () => [{ key: 'week', items: listDates({ fromDate, toDate }) }],
    [fromDate, toDate],
  );
  return (
    <GroupedList
      sections={sections}
      getKey={String}
      header={<OlderEventsLoader range={range} today={today} />}
      renderItem={(day) => (
        <DayLine
          date={day}
          isToday={day === today}
          occurrences={occurrencesByDate.get(day) ?? []}
          onAddEvent={onAddEvent}
        />
      )}
    />
  );
}

interface DayLineProps extends Pick<ViewProps, 'date' | 'onAddEvent'> {
  isToday: boolean;
  occurrences: readonly Occurrence[];
}

function DayLine({ date, isToday, occurrences, onAddEvent }: DayLineProps) {
  const { t } = useTranslation();
  const dateText = formatLongDate(date);
  const addLabel = t('calendar.addOnDate', { date: dateText });
  return (
    <View style={styles.line}>
      <Touchable
        role={onAddEvent ? 'button' : 'heading'}
        aria-label={onAddEvent ? addLabel : dateText}
        disabled={!onAddEvent}
        onPress={() => onAddEvent?.(date)}
        style={styles.day}
      >
        <Text
          variant="badge"
          color={isToday ? 'primary' : 'secondaryText'}
          maxFontSizeMultiplier={1.3}
        >
          {formatWeekday(getIsoWeekday(date), 'short')}
        </Text>
        <DayNumber date={date} isFilled={isToday} />
      </Touchable>
      <View style={styles.blocks}>
        {occurrences.map((occurrence) => (
          <OccurrenceBlock key={occurrence.key} occurrence={occurrence} date={date} />
        ))}
        {occurrences.length === 0 && (
          <Touchable disabled={!onAddEvent} onPress={() => onAddEvent?.(date)} style={styles.empty}>
            <Text variant="detail" color="secondaryText" style={styles.flexible}>
              {t('calendar.nothingPlanned')}
            </Text>
            {onAddEvent && <Icon name="add" size={18} />}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const OccurrenceBlock = memo(function OccurrenceBlock(props: {
  occurrence: Occurrence;
  date: string;
}) {
  const { occurrence, date } = props;
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  const members = useTable('members');
  const assignees = getAssignees(members, occurrence.assigneeIds);
  const color = getOccurrenceColor(members, occurrence);
  const dayNumber = formatDayNumber(occurrence, date);
  const detail = joinDetails(formatTimesOnDate(occurrence, date), dayNumber);
  const names = assignees.map(({ display_name }) => display_name).join(', ');
  const takesWholeLine = dayNumber !== null || occurrence.startTime === null;
  const emojis = assignees.slice(0, MAX_EMOJI_COUNT).map(({ emoji }) => emoji);

  return (
    <Touchable
      aria-label={joinDetails(occurrence.title, detail, names || t('calendar.wholeFamily'))}
      onPress={() => openDestination(getOccurrenceDestination(occurrence))}
      style={[
        styles.block,
        { flexBasis: takesWholeLine ? '100%' : MIN_BLOCK_WIDTH * fontScale },
        { backgroundColor: tints[color] },
      ]}
    >
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <Text variant="label" numberOfLines={2}>
        {occurrence.title}
      </Text>
      <View style={styles.detail}>
        <Text variant="badge" color={color} style={styles.flexible}>
          {detail}
        </Text>
        {emojis.length > 0 ? (
          <Emoji size={13}>{emojis.join('')}</Emoji>
        ) : (
          <Icon name="people" color={color} size={14} />
        )}
      </View>
      <PendingBadge recordId={occurrence.recordId} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingVertical: spacing.sm, paddingRight: spacing.sm },
  day: { width: size.row, alignItems: 'center' },
  blocks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  block: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touchTarget + 2,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs + 2,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  flexible: { flex: 1 },
  empty: {
    flex: 1,
    minHeight: size.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
});
