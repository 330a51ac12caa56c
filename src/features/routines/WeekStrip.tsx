import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCheckedSteps, isScheduledOn } from './selectors';
import type { Routine, RoutineRun } from './types';

import { Icon, Text, Touchable } from '@/components';
import { addCalendarDays, getIsoWeekday, toLocalDate } from '@/lib/calendarDates';
import { formatDate, formatWeekday } from '@/lib/dates';
import { createStyles, radius, spacing } from '@/theme';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

interface WeekStripProps {
  routine: Routine;
  runsByDate: ReadonlyMap<string, RoutineRun>;
  today: string;
  selectedDate: string;
  onSelect(date: string): void;
}

/** The last seven dates, each with its outcome. */
export function WeekStrip({ routine, runsByDate, today, selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function describeDate(date: string): string {
    const run = runsByDate.get(date);
    if (run?.completed) return t('routines.allDone');
    if (!isScheduledOn(routine, date)) return t('routines.dayOff');
    const done = countCheckedSteps(routine, run);
    return t('common.progress', { done, total: routine.steps.length });
  }

  return (
    <View role="radiogroup" style={styles.strip}>
      {DAY_OFFSETS.map((offset) => addCalendarDays(today, offset)).map((date) => {
        const run = runsByDate.get(date);
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(toLocalDate(date), 'long')}, ${describeDate(date)}`}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text
              variant="badge"
              color={isSelected ? 'routines' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {formatWeekday(getIsoWeekday(date), 'narrow')}
            </Text>
            <View
              style={[
                styles.circle,
                isScheduledOn(routine, date) && styles.scheduled,
                countCheckedSteps(routine, run) > 0 && styles.started,
                run?.completed && styles.completed,
              ]}
            >
              {run?.completed ? (
                <Icon name="checkmark" color="onPrimary" size={20} />
              ) : (
                <Text variant="badge" color="secondaryText" maxFontSizeMultiplier={1.3}>
                  {Number(date.slice(-2))}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  strip: { flexDirection: 'row', padding: spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selectedDay: { backgroundColor: tints.routines },
  circle: {
    width: 32,
    height: 32,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scheduled: { borderWidth: 2, borderColor: colors.border },
  started: { borderColor: colors.routines },
  completed: { borderWidth: 0, backgroundColor: colors.routines },
}));
