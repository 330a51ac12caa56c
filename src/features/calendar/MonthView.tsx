import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthGrid } from './MonthGrid';
import { OccurrenceRow } from './OccurrenceRow';
import { OlderEventsLoader } from './OlderEventsLoader';
import { formatLongDate } from './format';
import { getMonthRange } from './periods';
import { getOccurrenceKey, useOccurrencesByDate, type ViewProps } from './views';

import { Card, GroupedList, IconTile, Row, SectionTitle } from '@/components';
import { getWeekStart } from '@/lib/dates';

export function MonthView(props: ViewProps & { onSelectDate(date: string): void }) {
  const { date, today, member, onAddEvent, onSelectDate } = props;
  const { t } = useTranslation();
  const range = getMonthRange(date, getWeekStart());
  const occurrencesByDate = useOccurrencesByDate(range, member);
  const sections = useMemo(
    () => [{ key: date, items: occurrencesByDate.get(date) ?? [] }],
    [date, occurrencesByDate],
  );

  // A ref keeps the handler stable, so that a tap renders two cells and not the whole month.
  const selectedDate = useRef(date);
  useEffect(() => {
    selectedDate.current = date;
  }, [date]);
  const handlePressDate = useCallback(
    (pressedDate: string) => {
      if (pressedDate === selectedDate.current || !occurrencesByDate.has(pressedDate)) {
        onAddEvent?.(pressedDate);
      }
      onSelectDate(pressedDate);
    },
    [occurrencesByDate, onAddEvent, onSelectDate],
  );

  return (
    <GroupedList
      sections={sections}
      getKey={getOccurrenceKey}
      renderItem={(occurrence) => <OccurrenceRow occurrence={occurrence} date={date} />}
      header={
        <>
          <OlderEventsLoader range={range} today={today} />
          <MonthGrid
            range={range}
            selectedDate={date}
            today={today}
            occurrencesByDate={occurrencesByDate}
            onPressDate={handlePressDate}
          />
          <SectionTitle title={formatLongDate(date)} />
        </>
      }
      empty={
        <Card>
          <Row
            title={t('calendar.nothingPlanned')}
            detail={onAddEvent && t('calendar.tapToAdd')}
            leading={<IconTile name="sunny-outline" color="calendar" />}
            onPress={onAddEvent && (() => onAddEvent(date))}
          />
        </Card>
      }
    />
  );
}
