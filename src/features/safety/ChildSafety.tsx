import { useTranslation } from 'react-i18next';

import { RecentAlerts } from './AlertsScreen';
import { ChildSafetyActions } from './ChildSafetyActions';
import { DismissedRequestNotice } from './IncomingRequest';
import { PlaceRow } from './PlaceRow';
import { describeFix, describePosition, formatAge } from './descriptions';
import {
  offerLocationSettings,
  openLocationSettings,
  requestPermission,
  useDevicePermission,
} from './device';
import { NotSentNotice } from './notices';
import { sharePosition } from './requests';
import { findLocation, getLastPosition, sortPlaces } from './selectors';
import type { ChildLocation } from './types';
import { useLatestRequest } from './useLatestRequest';
import { useSender } from './useSender';

import { Button, Card, IconTile, Notice, Row, SectionTitle, SwitchRow } from '@/components';
import { ensureNotificationPermission } from '@/features/notifications/public';
import { i18n } from '@/i18n';
import { capitalize } from '@/lib/dates';
import { joinDetails } from '@/lib/details';
import { askConfirmation } from '@/store/confirmation';
import { useRecord, useRecords, useReplica } from '@/store/records';

export function ChildSafety() {
  const { t } = useTranslation();
  const location = findLocation(useRecords('child-locations'), useReplica().memberId);
  const places = useRecords('safe-places');
  return (
    <>
      <DismissedRequestNotice />
      {location && <ShareLocationButton location={location} />}
      <ChildSafetyActions />

      <SectionTitle title={t('safety.parentsSee')} />
      {location ? (
        <SharedInformation location={location} />
      ) : (
        <Card>
          <Row
            leading={<IconTile name="eye-off" color="safety" />}
            title={t('safety.sharingOff')}
            detail={t('safety.sharingOffForChild')}
          />
        </Card>
      )}
      <RecentAlerts />

      {location && places.length > 0 && (
        <>
          <SectionTitle title={t('safety.places')} />
          <Card>
            {sortPlaces(places).map((place) => (
              <PlaceRow key={place.id} place={place} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

function ShareLocationButton({ location }: { location: ChildLocation }) {
  const { t } = useTranslation();
  const replica = useReplica();
  const isDenied = useDevicePermission(({ permission }) => permission === 'denied');
  const { send, activeName, failure } = useSender<'share'>();
  return (
    <>
      {isDenied && (
        <Notice
          color="rewards"
          icon="warning-outline"
          message={t('safety.deniedNotice')}
          action={{ label: t('common.openSettings'), onPress: openLocationSettings }}
        />
      )}
      <NotSentNotice failure={failure} />
      <Button
        color="safety"
        icon="navigate"
        label={t('safety.shareLocation')}
        isLoading={activeName === 'share'}
        onPress={() => send('share', () => sharePosition(replica, location))}
      />
    </>
  );
}

/** Both stores require this disclosure before the system's background prompt. */
async function enableAutomaticAlerts(): Promise<void> {
  const isAccepted = await askConfirmation({
    title: i18n.t('safety.disclosureTitle'),
    message: i18n.t('safety.disclosure'),
    confirmLabel: i18n.t('safety.disclosureAccept'),
    cancelLabel: i18n.t('safety.disclosureDecline'),
  });
  if (!isAccepted) return;
  // Android shows a persistent notification while the alerts are on.
  await ensureNotificationPermission();
  if ((await requestPermission('background')) === 'background') return;
  await offerLocationSettings({
    title: i18n.t('safety.alertsOff'),
    message: i18n.t('safety.backgroundNeeded'),
  });
}

/** An app cannot give a permission back, so the child revokes it in the system's settings. */
function disableAutomaticAlerts(): Promise<void> {
  return offerLocationSettings({
    title: i18n.t('safety.turnOffTitle'),
    message: i18n.t('safety.turnOffMessage'),
  });
}

function SharedInformation({ location }: { location: ChildLocation }) {
  const { t } = useTranslation();
  const places = useRecords('safe-places');
  const { request, now } = useLatestRequest(location.child_id);
  const requester = useRecord('members', request?.requester_id);
  const hasAlerts = useDevicePermission(({ permission }) => permission === 'background');
  const position = getLastPosition(location, now);
  return (
    <>
      <Card>
        <Row
          leading={<IconTile name="location" color="safety" />}
          title={position ? capitalize(describePosition(position, places)) : t('safety.noLocation')}
          detail={position ? describeFix(position, now) : t('safety.noLocationForChild')}
        />
        {request && (
          <Row
            leading={<IconTile name="locate" color="safety" />}
            title={t('safety.lastRequest', { name: requester?.display_name })}
            detail={joinDetails(
              formatAge(request.created_at, now),
              t(`safety.status.${request.status}`),
            )}
          />
        )}
        <SwitchRow
          label={t('safety.automaticAlerts')}
          detail={t(hasAlerts ? 'safety.monitoring' : 'safety.alertsOffForChild')}
          value={hasAlerts}
          onChange={hasAlerts ? disableAutomaticAlerts : enableAutomaticAlerts}
        />
      </Card>
      <Notice icon="lock-closed-outline" message={t('safety.retentionNote')} />
    </>
  );
}
