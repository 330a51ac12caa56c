import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  describeAlert,
  describeFix,
  describePosition,
  formatAge,
  formatCountdown,
} from './descriptions';
import { requestLocation } from './requests';
import {
  findLocation,
  findNewerMovement,
  getLastPosition,
  getRemainingMs,
  getRequestEndTime,
  isOutcomeCurrent,
} from './selectors';
import { ALERT_ICONS, type ChildLocation, type LocationRequest, type SafetyAlert } from './types';
import { useLatestRequest } from './useLatestRequest';

import { Avatar, Button, Icon, type IconName, Row, Text } from '@/components';
import type { Member } from '@/lib/api/types';
import { joinDetails } from '@/lib/details';
import { useOnlineAction } from '@/store/onlineAction';
import { useRecords, useReplica, useReplicaState } from '@/store/records';
import { type ColorName, spacing } from '@/theme';

const STATUS_APPEARANCES = {
  pending: { icon: 'time-outline', color: 'safety' },
  shared: { icon: 'checkmark-circle-outline', color: 'lists' },
  declined: { icon: 'close-circle-outline', color: 'rewards' },
  unavailable: { icon: 'alert-circle-outline', color: 'rewards' },
  expired: { icon: 'hourglass-outline', color: 'rewards' },
} as const satisfies Record<LocationRequest['status'], { icon: IconName; color: ColorName }>;

interface ChildStatusRowProps {
  child: Member;
  /** Shows the child's position on the map. Left out when there is no map. */
  onShowOnMap?(): void;
}

export function ChildStatusRow({ child, onShowOnMap }: ChildStatusRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = findLocation(useRecords('child-locations'), child.id);
  if (location && child.user_id !== null) {
    return <SharingChildRow child={child} location={location} onShowOnMap={onShowOnMap} />;
  }
  return (
    <Row
      leading={<Avatar member={child} size={40} />}
      title={child.display_name}
      detail={t(child.user_id === null ? 'safety.noLogin' : 'safety.sharingOff')}
      hasChevron
      onPress={() => navigation.navigate('Member', { memberId: child.id })}
    />
  );
}

function SharingChildRow({
  child,
  location,
  onShowOnMap,
}: ChildStatusRowProps & { location: ChildLocation }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const places = useRecords('safe-places');
  const { request, now } = useLatestRequest(child.id);
  const { run, isRunning } = useOnlineAction(() => requestLocation(replica, child.id));
  const position = getLastPosition(location, now);
  const movement = findNewerMovement(useRecords('safety-alerts'), child.id, position);
  const isPending = request?.status === 'pending';
  const name = child.display_name;

  return (
    <View>
      <Row
        leading={<Avatar member={child} size={40} />}
        title={joinDetails(name, position && describePosition(position, places))}
        detail={position ? describeFix(position, now) : t('safety.noLocation')}
        onPress={position ? onShowOnMap : undefined}
      />
      <View style={styles.footer}>
        {movement && <MovementLine alert={movement} now={now} />}
        {request && (isPending || isOutcomeCurrent(request, position, now)) && (
          <RequestStatusLine request={request} now={now} />
        )}
        {location.permission === 'denied' && (
          <StatusLine icon="lock-closed-outline" text={t('safety.deniedForParent', { name })} />
        )}
        {location.permission !== 'background' && places.length > 0 && (
          <StatusLine icon="notifications-off-outline" text={t('safety.alertsOff')} />
        )}
        {!isPending && (
          <Button
            isCompact
            variant="tinted"
            color="safety"
            icon="locate-outline"
            label={t('safety.requestLocation')}
            accessibilityLabel={`${t('safety.requestLocation')}, ${name}`}
            isLoading={isRunning}
            onPress={run}
          />
        )}
      </View>
    </View>
  );
}

function MovementLine({ alert, now }: { alert: SafetyAlert; now: Date }) {
  const description = useReplicaState(({ tables }) => describeAlert(alert, tables));
  const text = joinDetails(description, formatAge(alert.occurred_at, now));
  return <StatusLine icon={ALERT_ICONS[alert.kind]} color="safety" text={text} />;
}

function RequestStatusLine({ request, now }: { request: LocationRequest; now: Date }) {
  const { t } = useTranslation();
  const time =
    request.status === 'pending'
      ? t('safety.timeLeft', { time: formatCountdown(getRemainingMs(request, now)) })
      : formatAge(getRequestEndTime(request), now);
  const text = joinDetails(t(`safety.status.${request.status}`), time);
  return <StatusLine {...STATUS_APPEARANCES[request.status]} text={text} />;
}

function StatusLine(props: { icon: IconName; color?: ColorName; text: string }) {
  const { icon, color = 'secondaryText', text } = props;
  return (
    <View style={styles.line}>
      <View style={styles.lineIcon}>
        <Icon name={icon} color={color} size={18} />
      </View>
      <Text variant="detail" color={color} style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineIcon: { width: 40, alignItems: 'center' },
  lineText: { flex: 1 },
});
