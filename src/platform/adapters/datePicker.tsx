import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../interfaces/datePicker';

import { Button, Sheet } from '@/components';
import { uses24HourClock } from '@/lib/dates';
import { useTheme } from '@/theme';

export function DatePicker({ mode, label, value, onChange, onClose }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={value}
        is24Hour={uses24HourClock()}
        onDismiss={onClose}
        onValueChange={(_event, date) => {
          onClose();
          onChange(date);
        }}
      />
    );
  }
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
