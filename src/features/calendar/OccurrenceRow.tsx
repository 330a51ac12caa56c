import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAssignees, getOccurrenceColor } from './assignees';
import { formatDayNumber, formatRule, getTimesOnDate } from './format';
import { formatOtherZoneTimes } from './otherZones';
import { getOccurrenceDestination } from './selectors';
import type { Occurrence } from './types';

import { AvatarStack, IconTile, Row, Text } from '@/components';
import { i18n } from '@/i18n';
import { uses24HourClock } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { openDestination } from '@/lib/navigation';
import { useFamily, useTable } from '@/store/records';
import { radius, spacing, useTheme } from '@/theme';

const TIME_COLUMN_WIDTHS = { hours24: 44, hours12: 64 };
const MAX_TIME_FONT_SCALE = 1.4;

/** The most telling one of location, recurrence and category. */
function getSummary({ event, date }: Occurrence): string {
  if (!event) return i18n.t('calendar.healthAppointment');
  if (event.location) return event.location;
  if (event.recurrence !== 'none') return formatRule(event, date);
  return event.category === 'general' ? '' : i18n.t(`calendar.categories.${event.category}`);
}

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** The date that the row is listed under. It matters for an occurrence over several dates. */
  date: string;
}

/** A row for a Card. A tap opens the event or the health appointment. */
export const OccurrenceRow = memo(function OccurrenceRow({ occurrence, date }: OccurrenceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const members = useTable('members');
  const [otherZoneTime] = formatOtherZoneTimes(occurrence, useFamily().time_zone);
  const assignees = getAssignees(members, occurrence.assigneeIds);
  const { start, end } = getTimesOnDate(occurrence, date);
  const barColor = colors[getOccurrenceColor(members, occurrence)];
  const width =
    TIME_COLUMN_WIDTHS[uses24HourClock() ? 'hours24' : 'hours12'] *
    Math.min(fontScale, MAX_TIME_FONT_SCALE);

  return (
    <Row
      title={occurrence.title}
      detail={joinDetails(formatDayNumber(occurrence, date), otherZoneTime, getSummary(occurrence))}
      recordId={occurrence.recordId}
      onPress={() => openDestination(getOccurrenceDestination(occurrence))}
      leading={
        <View style={styles.leading}>
          <View style={{ width }}>
            {start && (
              <Text variant="label" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
                {start}
              </Text>
            )}
            {(end ? end !== start : !start) && (
              <Text
                variant="badge"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
              >
                {start
                  ? end
                  : end
                    ? t('calendar.untilTime', { time: end })
                    : t('calendar.allDayShort')}
              </Text>
            )}
          </View>
          <View style={[styles.bar, { backgroundColor: barColor }]} />
        </View>
      }
      trailing={
        assignees.length > 0 ? (
          <AvatarStack members={assignees} />
        ) : (
          <View role="img" aria-label={t('calendar.wholeFamily')}>
            <IconTile name="people" size={30} />
          </View>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: radius.round },
});
