import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clampDate } from './periods';

import { Text, Touchable } from '@/components';
import { getLocalWallClock, toLocalDate } from '@/lib/calendarDates';
import { capitalize, formatPattern } from '@/lib/dates';
import { getServices } from '@/platform/services';
import { size, useIsNarrow } from '@/theme';

interface PeriodTitleProps {
  date: string;
  today: string;
  onSelectDate(date: string): void;
}

/** The month's name, with its year when that is not the current one. A tap jumps to any date. */
export function PeriodTitle({ date, today, onSelectDate }: PeriodTitleProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [isPicking, setIsPicking] = useState(false);
  const { DatePicker } = getServices();
  const month = capitalize(formatPattern(toLocalDate(date), 'LLLL'));
  const year = date.slice(0, 4);
  const showsYear = year !== today.slice(0, 4);

  return (
    <>
      <Touchable
        aria-label={`${t('calendar.goToDate')}, ${month} ${year}`}
        onPress={() => setIsPicking(true)}
        style={styles.button}
      >
        {showsYear && (
          <Text variant="badge" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {year}
          </Text>
        )}
        <Text
          variant={showsYear || isNarrow ? 'title' : 'screenTitle'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
        >
          {month}
        </Text>
      </Touchable>
      {isPicking && (
        <DatePicker
          mode="date"
          label={t('calendar.goToDate')}
          value={toLocalDate(date)}
          onChange={(picked) => onSelectDate(clampDate(getLocalWallClock(picked).date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, justifyContent: 'center' },
});
