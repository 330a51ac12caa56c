import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OccurrenceRow } from './OccurrenceRow';
import { OlderEventsLoader } from './OlderEventsLoader';
import { formatLongDate, formatShortDate } from './format';
import type { Occurrence } from './types';
import { useOccurrencesByDate, type ViewProps } from './views';

import { Button, EmptyState, GroupedList } from '@/components';
import { addCalendarDays } from '@/lib/calendarDates';
import { joinDetails } from '@/lib/details';

const PAGE_DAYS = 60;
/** Scrolling extends the agenda this far. The button goes further. */
const MAX_AUTOMATIC_DAYS = 360;

interface AgendaItem {
  occurrence: Occurrence;
  date: string;
}

function getItemKey({ occurrence }: AgendaItem): string {
  return occurrence.key;
}

/** The days with events from date on. Mount it with date as its key. */
export function AgendaView({ date, today, member, onAddEvent }: ViewProps) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(PAGE_DAYS);
  const range = { fromDate: date, toDate: addCalendarDays(date, dayCount) };
  const occurrencesByDate = useOccurrencesByDate(range, member);
  const extendRange = () => setDayCount(dayCount + PAGE_DAYS);

  const sections = useMemo(() => {
    const relativeNames = {
      [today]: t('common.today'),
      [addCalendarDays(today, 1)]: t('common.tomorrow'),
    };
    return [...occurrencesByDate.keys()].sort().map((day) => ({
      key: day,
      header: { title: joinDetails(relativeNames[day], formatLongDate(day)), isQuiet: true },
      items: (occurrencesByDate.get(day) ?? []).map((occurrence) => ({ occurrence, date: day })),
    }));
  }, [occurrencesByDate, today, t]);

  return (
    <GroupedList
      sections={sections}
      getKey={getItemKey}
      renderItem={(item) => <OccurrenceRow {...item} />}
      onEndReached={sections.length > 0 && dayCount < MAX_AUTOMATIC_DAYS ? extendRange : undefined}
      header={<OlderEventsLoader range={range} today={today} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          color="calendar"
          title={t('calendar.nothingPlanned')}
          message={t(onAddEvent ? 'calendar.emptyMessage' : 'calendar.emptyMessageReadOnly')}
          action={onAddEvent && { label: t('calendar.addEvent'), onPress: () => onAddEvent(date) }}
        />
      }
      footer={
        <Button
          variant="plain"
          label={t('calendar.showAfter', { date: formatShortDate(range.toDate) })}
          onPress={extendRange}
        />
      }
    />
  );
}
