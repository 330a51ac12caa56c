/** Safety requests need a connection and are never queued: a late one would mislead. */
import { randomUUID } from 'expo-crypto';

import { locatePhone } from './device';
import type { ChildLocation, LocationRequest, SafetyAlert } from './types';

import { callApi } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { requireConnection } from '@/lib/api/http';
import type { Replica } from '@/lib/sync/Replica';
import type { LocationPermission } from '@/platform/interfaces/location';

export type ShareOutcome = 'shared' | 'denied' | 'noPosition';
export type ManualAlert = Pick<SafetyAlert, 'id' | 'kind' | 'safe_place_id'>;

export async function requestLocation(replica: Replica, childId: string): Promise<void> {
  await callApi('post', '/api/v1/families/{family_id}/location-requests', {
    params: { family_id: replica.familyId },
    body: { id: randomUUID(), child_id: childId },
  });
  await replica.pull();
}

export async function acceptRequest(
  replica: Replica,
  request: LocationRequest,
): Promise<ShareOutcome> {
  // Fails before a permission prompt and a wait for a fix, when the result could not be sent.
  requireConnection();
  const params = { family_id: replica.familyId, id: request.id };
  const result = await locatePhone();
  if (typeof result === 'string') {
    await callApi('post', '/api/v1/families/{family_id}/location-requests/{id}/mark-unavailable', {
      params,
    }).catch((error: unknown) => {
      // The phone's report of a denied permission may have ended the request first.
      if (!hasErrorCode(error, 'request_ended')) throw error;
    });
  } else {
    await callApi('post', '/api/v1/families/{family_id}/location-requests/{id}/share', {
      params,
      body: result,
    });
  }
  await replica.pull();
  return typeof result === 'string' ? result : 'shared';
}

export async function declineRequest(replica: Replica, request: LocationRequest): Promise<void> {
  await callApi('post', '/api/v1/families/{family_id}/location-requests/{id}/decline', {
    params: { family_id: replica.familyId, id: request.id },
  });
  await replica.pull();
}

export async function sharePosition(
  replica: Replica,
  location: ChildLocation,
): Promise<ShareOutcome> {
  requireConnection();
  const result = await locatePhone();
  if (typeof result === 'string') return result;
  await callApi('post', '/api/v1/families/{family_id}/child-locations/{id}/share', {
    params: { family_id: replica.familyId, id: location.id },
    body: result,
  });
  await replica.pull();
  return 'shared';
}

export async function reportPermission(
  replica: Replica,
  locationId: string,
  permission: LocationPermission,
): Promise<void> {
  await callApi('post', '/api/v1/families/{family_id}/child-locations/{id}/report-permission', {
    params: { family_id: replica.familyId, id: locationId },
    body: { permission },
  });
}

/** Safe to repeat with the same alert.id after a lost response. */
export async function sendAlert(replica: Replica, alert: ManualAlert): Promise<void> {
  try {
    await callApi('post', '/api/v1/families/{family_id}/safety-alerts', {
      params: { family_id: replica.familyId },
      body: alert,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'already_exists')) throw error;
  }
  await replica.pull();
}
