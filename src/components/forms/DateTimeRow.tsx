import type { ComponentProps } from 'react';

import { Icon } from '../Icon';
import { Row } from '../Row';

import { DateTimeButton } from './DateTimeButton';

type DateTimeRowProps = ComponentProps<typeof DateTimeButton> & { error?: string };

/** A labelled date or time, for a Card. */
export function DateTimeRow({ error, ...buttonProps }: DateTimeRowProps) {
  return (
    <Row
      title={buttonProps.label}
      detail={error}
      detailColor="error"
      leading={<Icon name={buttonProps.mode === 'date' ? 'calendar-outline' : 'time-outline'} />}
      trailingControl={<DateTimeButton {...buttonProps} />}
    />
  );
}
