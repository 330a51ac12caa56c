import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Sheet, TextInput } from '@/components';
import { getLocalWallClock } from '@/lib/calendarDates';
import type { DatePickerProps } from '@/platform/interfaces/datePicker';

/** Takes `yyyy-MM-dd` or `HH:mm` as text, where the platform has no picker. */
export function FakeDatePicker({ mode, label, value, onChange, onClose }: DatePickerProps) {
  const { t } = useTranslation();
  const wallClock = getLocalWallClock(value);
  const [text, setText] = useState(wallClock[mode]);
  const date = mode === 'date' ? text.trim() : wallClock.date;
  const time = mode === 'time' ? text.trim() : wallClock.time;
  const picked = new Date(`${date}T${time}:00`);
  const isValid = !Number.isNaN(picked.getTime());

  function handleDone(): void {
    if (!isValid) return;
    onClose();
    onChange(picked);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Card isPadded>
        <TextInput
          label={label}
          variant="title"
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleDone}
        />
      </Card>
      <Button label={t('common.done')} isDisabled={!isValid} onPress={handleDone} />
    </Sheet>
  );
}
