import { randomUUID } from 'node:crypto';

import { SAMPLE_POSITIONS } from '../fakes/location';

import type {
  ChildLocation,
  LocationRequest,
  SafePlace,
  SafetyAlert,
} from '@/features/safety/types';

export function buildPlace(fields: Partial<SafePlace> = {}): SafePlace {
  const { lat, lng } = SAMPLE_POSITIONS.school;
  return {
    id: randomUUID(),
    name: 'School',
    kind: 'school',
    lat,
    lng,
    radius_m: 200,
    created_at: '2027-01-01T09:00:00Z',
    ...fields,
  };
}

export function buildLocation(fields: Partial<ChildLocation> = {}): ChildLocation {
  return {
    id: randomUUID(),
    child_id: 'child',
    permission: 'foreground',
    ...SAMPLE_POSITIONS.school,
    located_at: new Date().toISOString(),
    ...fields,
  };
}

/** Pending for the next ten minutes. */
export function buildRequest(fields: Partial<LocationRequest> = {}): LocationRequest {
  return {
    id: randomUUID(),
    child_id: 'child',
    requester_id: 'parent',
    status: 'pending',
    created_at: new Date().toISOString(),
    expires_at: new Date(Date.now() + 600_000).toISOString(),
    responded_at: null,
    ...fields,
  };
}

export function buildAlert(fields: Partial<SafetyAlert> = {}): SafetyAlert {
  return {
    id: randomUUID(),
    child_id: 'child',
    kind: 'pickup',
    safe_place_id: null,
    occurred_at: new Date().toISOString(),
    answered_by_id: null,
    answered_at: null,
    ...fields,
  };
}
