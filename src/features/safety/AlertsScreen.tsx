import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAlert, formatAge } from './descriptions';
import { EmergencyNote, NotAllowedScreen } from './notices';
import { canUseSafety, sortAlerts } from './selectors';
import { ALERT_ICONS, type SafetyAlert } from './types';

import {
  Card,
  EmptyState,
  getRecordId,
  GroupedList,
  IconTile,
  Row,
  Screen,
  SectionTitle,
} from '@/components';
import { joinDetails } from '@/lib/details';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useRecord, useRecords, useReplicaState } from '@/store/records';

const RECENT_ALERT_COUNT = 4;

function useSortedAlerts(): SafetyAlert[] {
  const alerts = useRecords('safety-alerts');
  return useMemo(() => sortAlerts(alerts), [alerts]);
}

function AlertRow({ alert }: { alert: SafetyAlert }) {
  const { t } = useTranslation();
  const now = useNow();
  const title = useReplicaState(({ tables }) => describeAlert(alert, tables));
  const parent = useRecord('members', alert.answered_by_id);
  return (
    <Row
      recordId={alert.id}
      leading={<IconTile name={ALERT_ICONS[alert.kind]} color="safety" />}
      title={title}
      detail={joinDetails(
        formatAge(alert.occurred_at, now),
        parent && t('safety.answeredBy', { name: parent.display_name }),
      )}
    />
  );
}

/** Renders nothing without alerts. */
export function RecentAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = useSortedAlerts();
  if (alerts.length === 0) return null;
  const showAll = { label: t('safety.all'), onPress: () => navigation.navigate('SafetyAlerts') };
  return (
    <>
      <SectionTitle
        title={t('safety.recentAlerts')}
        action={alerts.length > RECENT_ALERT_COUNT ? showAll : undefined}
      />
      <Card>
        {alerts.slice(0, RECENT_ALERT_COUNT).map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </Card>
    </>
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const alerts = useSortedAlerts();
  const sections = useMemo(() => [{ key: 'alerts', items: alerts }], [alerts]);
  if (!canUseSafety(useCurrentMember())) return <NotAllowedScreen />;
  return (
    <Screen title={t('safety.recentAlerts')} isScrollable={false}>
      <GroupedList
        header={<EmergencyNote />}
        sections={sections}
        getKey={getRecordId}
        renderItem={(alert) => <AlertRow alert={alert} />}
        empty={<EmptyState icon="flag-outline" color="safety" title={t('safety.noAlerts')} />}
      />
    </Screen>
  );
}
