import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../interfaces/datePicker';

import { Button, Sheet } from '@/components';
import { uses24HourClock } from '@/lib/dates';
import { useTheme } from '@/theme';

/** Opens the dialog once. The library's component resets its selection on every render. */
function AndroidDatePicker({ mode, value, onChange, onClose }: DatePickerProps) {
  const [initialValue] = useState(value);
  const handleClose = useEffectEvent((date?: Date) => {
    onClose();
    if (date) onChange(date);
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: uses24HourClock(),
      onDismiss: () => handleClose(),
      onValueChange: (_event, date) => handleClose(date),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);
  return null;
}

function IosDatePicker({ mode, label, value, onChange, onClose }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        value={value}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // The time wheel keeps the phone's locale, which carries its 12- or 24-hour setting.
        locale={mode === 'date' ? i18n.language : undefined}
        accentColor={theme.colors.primary}
        themeVariant={theme.isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => onChange(date)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}
