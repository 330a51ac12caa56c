import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from './Disclaimer';
import { DoseRow } from './DoseRow';
import { ItemSummary, SummaryLine } from './ItemSummary';
import { getDoseHistory, getFirstCachedDate, getLatestLog, getStartDate } from './doseHistory';
import { getDoseKey, isScheduledOn } from './doses';
import { describeCourse, describeLog, describeSchedule, formatFamilyTime } from './format';
import { useHealthTables } from './hooks';
import { getReminderOptions } from './itemForm';
import { markDose } from './mutations';
import type { HealthItem } from './types';

import {
  Button,
  EmptyState,
  GroupedList,
  HistoryFooter,
  IconButton,
  MissingRecordScreen,
  Screen,
} from '@/components';
import { getWallClock, toLocalDate } from '@/lib/calendarDates';
import { formatDate, formatRelativeDay } from '@/lib/dates';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { useFamilyClock } from '@/store/familyClock';
import { useHistory } from '@/store/history';
import { useCurrentMember, useRecord, useTable } from '@/store/records';

export function HealthItemScreen({ route }: ScreenProps<'HealthItem'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = isParent(useCurrentMember());
  const item = useRecord('health-items', route.params.itemId);
  if (!item) return <MissingRecordScreen />;

  const isMedication = item.type === 'medication';
  return (
    <Screen
      title={t(`health.${item.type}.name`)}
      isScrollable={!isMedication}
      actions={
        canEdit && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('HealthItemEditor', { itemId: item.id })}
          />
        )
      }
    >
      {isMedication ? <MedicationHistory item={item} /> : <RecordDetails item={item} />}
    </Screen>
  );
}

function RecordDetails({ item }: { item: HealthItem }) {
  const { t } = useTranslation();
  const { today, timeZone } = useFamilyClock();
  const { date, time } = item;
  const isUpcoming = date !== null && date >= today;
  const reminder = getReminderOptions(t).find(({ value }) => value === item.reminder_minutes);
  return (
    <>
      <Disclaimer />
      <ItemSummary item={item}>
        <SummaryLine
          icon="calendar-outline"
          text={date && formatDate(toLocalDate(date), isUpcoming ? 'long' : 'withYear')}
        />
        <SummaryLine
          icon="time-outline"
          text={date && time && formatFamilyTime({ date, time }, timeZone)}
        />
        {item.type === 'appointment' && isUpcoming && (
          <SummaryLine icon="notifications-outline" text={reminder?.label ?? null} />
        )}
      </ItemSummary>
    </>
  );
}

function MedicationHistory({ item }: { item: HealthItem }) {
  const { t } = useTranslation();
  const tables = useHealthTables();
  const members = useTable('members');
  const { now, today, timeZone } = useFamilyClock();
  const firstCachedDate = getFirstCachedDate(today);
  const pager = useHistory('dose-logs', { health_item_id: item.id, before: firstCachedDate });
  const days = useMemo(
    () => getDoseHistory(tables, item, { today, timeZone }),
    [tables, item, today, timeZone],
  );
  const latestLog = useMemo(() => getLatestLog(tables, item), [tables, item]);
  const clock = getWallClock(now, timeZone);
  const hasOlderDays = getStartDate(item, timeZone) < firstCachedDate;

  function recordDoseNow(): void {
    void markDose({ item, ...getWallClock(new Date(), timeZone), logs: [] }, timeZone);
  }

  const header = (
    <>
      <Disclaimer />
      <ItemSummary item={item}>
        <SummaryLine icon="time-outline" text={describeSchedule(item)} />
        <SummaryLine icon="calendar-outline" text={describeCourse(item, today)} />
        {latestLog && (
          <SummaryLine
            icon="checkmark-circle-outline"
            text={t('health.lastDose')}
            detail={describeLog(latestLog, { item, members, timeZone, shownDate: today })}
          />
        )}
      </ItemSummary>
      {item.schedule_times.length === 0 && isScheduledOn(item, today) && (
        <Button icon="checkmark" label={t('health.recordNow')} onPress={recordDoseNow} />
      )}
    </>
  );

  return (
    <GroupedList
      header={header}
      sections={days.map(({ date, doses }) => ({
        key: date,
        header: { isQuiet: true, title: formatRelativeDay(toLocalDate(date), toLocalDate(today)) },
        items: doses,
      }))}
      getKey={getDoseKey}
      renderItem={(dose) => <DoseRow dose={dose} clock={clock} isInHistory />}
      footer={hasOlderDays ? <HistoryFooter pager={pager} /> : undefined}
      empty={
        <EmptyState
          icon="time-outline"
          color="health"
          title={t('health.noRecentDoses')}
          message={t('health.noRecentDosesMessage')}
        />
      }
    />
  );
}
