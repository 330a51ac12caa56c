import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Its calendar fields in the phone's time zone are shown and edited. */
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}

/** Opens when it mounts, and calls onClose when the user is done. */
export type DatePicker = ComponentType<DatePickerProps>;
