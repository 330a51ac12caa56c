import { useEffect } from 'react';

import { IncomingRequest } from './IncomingRequest';
import { refreshPermission, useDevicePermission } from './device';
import { refreshGeofences } from './geofences';
import { reportPermission } from './requests';
import { findLocation } from './selectors';

import { getServices } from '@/platform/services';
import { useConnection } from '@/store/connection';
import { useRecords, useReplica } from '@/store/records';

/** Keeps the server informed of this phone's permission, while locationId is set. */
function usePermissionReport(locationId: string | undefined): void {
  const replica = useReplica();
  const permissionRead = useDevicePermission();
  const isConnected = useConnection((state) => state.isConnected);

  useEffect(() => {
    if (!locationId) return;
    void refreshPermission();
    return getServices().location.subscribeToPermission(refreshPermission);
  }, [locationId]);

  useEffect(() => {
    const { permission } = permissionRead;
    if (!locationId || !permission || !isConnected) return;
    // A failed report needs no message: the next return to the foreground repeats it.
    reportPermission(replica, locationId, permission).catch(() => undefined);
  }, [replica, locationId, permissionRead, isConnected]);
}

/** The phone's side of location safety. It is active only for a child whose safety is on. */
export function SafetyOverlay() {
  const { memberId } = useReplica();
  const locationId = findLocation(useRecords('child-locations'), memberId)?.id;
  const places = useRecords('safe-places');
  const permission = useDevicePermission((state) => state.permission);

  usePermissionReport(locationId);
  useEffect(() => {
    void refreshGeofences();
  }, [locationId, places, permission]);

  return locationId ? <IncomingRequest /> : null;
}
