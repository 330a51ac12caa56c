import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Disclaimer } from './Disclaimer';
import { NextDoseRow } from './DoseRow';
import { ItemSummary, SummaryLine } from './ItemSummary';
import { EARLY_WINDOW_MINUTES, getCurrentDoses, getDoseKey, getPendingDoses } from './doses';
import { describeLog, formatFamilyTime } from './format';
import { useHealthTables } from './hooks';
import { markDose, reportDose, unmarkDose } from './mutations';
import type { Dose, DoseLog } from './types';
import { useOpenedDose } from './useOpenedDose';

import {
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  MissingRecordScreen,
  Notice,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { toLocalDate } from '@/lib/calendarDates';
import { formatRelativeDay } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import type { ScreenProps } from '@/lib/navigation';
import { isParent } from '@/lib/roles';
import { askConfirmation } from '@/store/confirmation';
import { useFamilyClock } from '@/store/familyClock';
import { useCurrentMember, useFamily, useRecord, useTable } from '@/store/records';

/** One dose: who gave it, or Mark Taken. Reminders open this screen. */
export function DoseScreen({ route }: ScreenProps<'Dose'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, timeZone } = useFamilyClock();
  const item = useRecord('health-items', route.params.itemId);
  const { dose, status } = useOpenedDose(route.params);
  if (!item) return <MissingRecordScreen />;

  return (
    <Screen title={t('health.dose')}>
      <Disclaimer />
      {dose ? (
        <ItemSummary item={item}>
          <SummaryLine
            icon="time-outline"
            text={joinDetails(
              formatRelativeDay(toLocalDate(dose.date), toLocalDate(today)),
              formatFamilyTime(dose, timeZone),
            )}
          />
        </ItemSummary>
      ) : (
        <EmptyState
          icon="time-outline"
          color="health"
          title={t('health.noDoseDue')}
          message={t('health.noDoseDueMessage', { name: item.name })}
        />
      )}
      {dose && dose.logs.length > 0 && <DoseReports dose={dose} />}
      {dose?.logs.length === 0 && (
        <>
          {status === 'stale' && (
            <Notice icon="cloud-offline-outline" color="rewards" message={t('health.unverified')} />
          )}
          <Button
            icon="checkmark"
            label={t(status === 'pulling' ? 'health.checking' : 'health.markTaken')}
            isLoading={status === 'pulling'}
            onPress={() => markDose(dose, timeZone)}
          />
        </>
      )}
      <OtherDueDoses itemId={item.id} />
      <Button
        variant="plain"
        label={t('health.showHistory')}
        onPress={() => navigation.navigate('HealthItem', { itemId: item.id })}
      />
    </Screen>
  );
}

function DoseReports({ dose }: { dose: Dose }) {
  const { t } = useTranslation();
  const timeZone = useFamily().time_zone;
  const member = useCurrentMember();
  const hasOwnLog = dose.logs.some((log) => log.marked_by_id === member.id);

  async function reportSecondDose(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('health.secondReportQuestion'),
      message: t('health.secondReportMessage'),
      confirmLabel: t('health.secondReport'),
    });
    if (isConfirmed) reportDose(dose, timeZone);
  }

  return (
    <>
      {dose.logs.length > 1 ? (
        <Notice icon="warning" color="error" message={t('health.markedTwiceMessage')} />
      ) : (
        <Notice
          icon="checkmark-circle"
          color="lists"
          message={t(hasOwnLog ? 'health.doseRecorded' : 'health.alreadyGiven')}
        />
      )}
      <Card>
        {dose.logs.map((log) => (
          <ReportRow key={log.id} dose={dose} log={log} />
        ))}
      </Card>
      {!hasOwnLog && (
        <Button variant="tinted" label={t('health.secondReport')} onPress={reportSecondDose} />
      )}
    </>
  );
}

function ReportRow({ dose, log }: { dose: Dose; log: DoseLog }) {
  const { t } = useTranslation();
  const timeZone = useFamily().time_zone;
  const member = useCurrentMember();
  const members = useTable('members');
  const marker = members.get(log.marked_by_id);
  const title = describeLog(log, { item: dose.item, members, timeZone, shownDate: dose.date });
  return (
    <Row
      title={title}
      recordId={log.id}
      leading={marker && <Avatar member={marker} size={36} />}
      trailingControl={
        (isParent(member) || log.marked_by_id === member.id) && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={`${t('health.unmark')}, ${title}`}
            onPress={() => unmarkDose(dose, log, timeZone)}
          />
        )
      }
    />
  );
}

/** Reminders for the same time look alike on the lock screen, so each one leads to the others. */
function OtherDueDoses({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const { now, timeZone } = useFamilyClock();
  const doses = getPendingDoses(getCurrentDoses(useHealthTables(), timeZone, now)).filter(
    ({ item, minutesUntilDue }) => item.id !== itemId && minutesUntilDue <= EARLY_WINDOW_MINUTES,
  );
  if (doses.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('health.alsoDue')} />
      <Card>
        {doses.map((dose) => (
          <NextDoseRow key={getDoseKey(dose)} dose={dose} />
        ))}
      </Card>
    </>
  );
}
