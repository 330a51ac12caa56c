import { useTranslation } from 'react-i18next';

import { ChildSafety } from './ChildSafety';
import { ParentSafety } from './ParentSafety';
import { describePosition, formatAge, getMemberName } from './descriptions';
import { EmergencyNote, NotAllowedScreen } from './notices';
import { canUseSafety, getLastPosition, getOpenPickups } from './selectors';

import { Screen } from '@/components';
import { NotificationPermissionNotice } from '@/features/notifications/public';
import { joinDetails } from '@/lib/details';
import { isParent } from '@/lib/roles';
import { getRecords } from '@/lib/sync/records';
import { compareTimestamps } from '@/lib/timestamps';
import { useNow } from '@/lib/useNow';
import { useCurrentMember, useReplicaState } from '@/store/records';

export function SafetyScreen() {
  const { t } = useTranslation();
  const member = useCurrentMember();
  if (!canUseSafety(member)) return <NotAllowedScreen />;
  return (
    <Screen title={t('safety.title')}>
      <EmergencyNote />
      <NotificationPermissionNotice />
      {isParent(member) ? <ParentSafety /> : <ChildSafety />}
    </Screen>
  );
}

export function useSafetySummary(): string {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const now = useNow();
  return useReplicaState(({ tables }) => {
    const [pickup] = getOpenPickups(getRecords(tables, 'safety-alerts'), now);
    if (!isParent(member)) return t(pickup ? 'safety.pickupSent' : 'safety.childSummary');
    if (pickup) return t('safety.wantsPickup', { name: getMemberName(tables, pickup.child_id) });

    const places = getRecords(tables, 'safe-places');
    const [latest] = getRecords(tables, 'child-locations')
      .flatMap((location) => {
        const position = getLastPosition(location, now);
        return position ? { ...position, name: getMemberName(tables, location.child_id) } : [];
      })
      .sort((first, second) => compareTimestamps(second.located_at, first.located_at));
    if (places.length === 0) return t('safety.noPlaces');
    if (!latest) return t('safety.placeCount', { count: places.length });
    const whereabouts = `${latest.name} ${describePosition(latest, places)}`;
    return joinDetails(whereabouts, formatAge(latest.located_at, now));
  });
}
