import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { formatWeekday, getOrderedWeekdays } from '@/lib/dates';
import { createStyles, radius, size, spacing } from '@/theme';

/** value holds ISO weekdays. */
export function WeekdayPicker(props: { value: number[]; onChange(weekdays: number[]): void }) {
  const { value, onChange } = props;
  const styles = useStyles();
  return (
    <View style={styles.line}>
      {getOrderedWeekdays().map((weekday) => {
        const isSelected = value.includes(weekday);
        const others = value.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            hitSlop={2}
            onPress={() => onChange(isSelected ? others : [...others, weekday])}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
            >
              {formatWeekday(weekday, 'short').slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minHeight: size.touchTarget - spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.routines },
}));
