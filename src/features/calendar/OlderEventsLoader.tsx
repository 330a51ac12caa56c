import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { padRange } from './occurrences';
import type { DateRange } from './types';

import { HistoryFooter, Notice } from '@/components';
import { addCalendarDays } from '@/lib/calendarDates';
import { useIsOffline } from '@/store/connection';
import { useHistory } from '@/store/history';

/** The past days that a snapshot holds. */
const CACHED_PAST_DAYS = 365;

/** Loads the events of a range that the cache does not cover, and says how that is going. */
export function OlderEventsLoader({ range, today }: { range: DateRange; today: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (range.fromDate >= addCalendarDays(today, -CACHED_PAST_DAYS)) return null;
  if (isOffline) return <Notice icon="time-outline" message={t('calendar.olderNeedConnection')} />;
  return <RangeLoader range={padRange(range)} />;
}

function RangeLoader({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const pager = useHistory('events', { from_date: range.fromDate, to_date: range.toDate });
  const { hasMore, isLoading, error, loadMore } = pager;
  useEffect(() => {
    if (hasMore && !isLoading && !error) void loadMore();
  }, [hasMore, isLoading, error, loadMore]);

  if (error) return <HistoryFooter pager={pager} />;
  return hasMore ? <Notice icon="time-outline" message={t('calendar.loadingOlder')} /> : null;
}
