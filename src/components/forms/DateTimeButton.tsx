import { useState } from 'react';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { getLocalWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatClockTime, formatDate } from '@/lib/dates';
import { getServices } from '@/platform/services';
import { createStyles, radius, spacing } from '@/theme';

interface DateTimeButtonProps {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` for a date, and `HH:mm` for a time. */
  value: string;
  onChange(value: string): void;
}

/** Shows a date or a time, and opens the platform's picker. */
export function DateTimeButton({ mode, label, value, onChange }: DateTimeButtonProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = getServices();
  // A time is edited on a date on which no zone changes its offset.
  const date =
    mode === 'date' ? toLocalDate(value) : new Date(`2024-01-15T${value.slice(0, 5)}:00`);
  const dateStyle = date.getFullYear() === new Date().getFullYear() ? 'short' : 'withYear';
  const text = mode === 'date' ? formatDate(date, dateStyle) : formatClockTime(value);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${text}`}
        hitSlop={4}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="label">{text}</Text>
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          label={label}
          value={date}
          onChange={(picked) => onChange(getLocalWallClock(picked)[mode])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
