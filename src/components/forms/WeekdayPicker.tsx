import { View } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { formatWeekday, getOrderedWeekdays } from '@/lib/dates';
import { createStyles, radius, size, spacing } from '@/theme';

interface WeekdayPickerProps {
  /** ISO weekdays. */
  value: readonly number[];
  /** weekdays are in ascending order. */
  onChange(weekdays: number[]): void;
}

/** Chooses any number of weekdays, on one line. Put it in a FieldGroup. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {getOrderedWeekdays().map((weekday) => {
        const isSelected = value.includes(weekday);
        const others = value.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            hitSlop={spacing.xs / 2}
            onPress={() => onChange((isSelected ? others : [...others, weekday]).sort())}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {formatWeekday(weekday, 'twoLetters')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
}));
