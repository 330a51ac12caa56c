import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../Chip';

import { formatWeekday, getOrderedWeekdays } from '@/lib/dates';

interface WeekdayPickerProps {
  /** ISO weekdays. */
  value: readonly number[];
  /** weekdays are in ascending order. */
  onChange(weekdays: number[]): void;
  /** Further chips, after the weekdays. */
  children?: ReactNode;
}

/** Chooses any number of weekdays. Put it in a FieldGroup. */
export function WeekdayPicker({ value, onChange, children }: WeekdayPickerProps) {
  return (
    <ChipGroup>
      {getOrderedWeekdays().map((weekday) => {
        const isSelected = value.includes(weekday);
        const others = value.filter((other) => other !== weekday);
        return (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'short')}
            accessibilityLabel={formatWeekday(weekday, 'long')}
            isSelected={isSelected}
            onPress={() => onChange((isSelected ? others : [...others, weekday]).sort())}
          />
        );
      })}
      {children}
    </ChipGroup>
  );
}
