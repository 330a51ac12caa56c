/** Enter and leave alerts. Nothing here needs a render, so it also runs with the app closed. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { describeAlert } from './descriptions';
import { readPosition } from './device';
import { confirmsTransition } from './geometry';
import { findLocation } from './selectors';
import type { SafePlace } from './types';

import { i18n } from '@/i18n';
import { createMutex } from '@/lib/mutex';
import { restoreSession } from '@/lib/session';
import type { Replica } from '@/lib/sync/Replica';
import { getRecords } from '@/lib/sync/records';
import type { Geofence, GeofenceEvent } from '@/platform/interfaces/location';
import { getServices } from '@/platform/services';
import { enqueueMutation } from '@/store/mutations';
import { useSession } from '@/store/session';

const STATES_KEY = 'safety/geofence-states/v1';

/** By geofence id: whether the phone was inside when last reported. */
type GeofenceStates = Record<string, boolean>;

/** The geofences that this process registered. Null at launch, so that each launch registers. */
let registeredIds: string | null = null;

/** Events arrive in bursts, and each reads and rewrites the stored states. */
const runExclusively = createMutex();

async function loadStates(): Promise<GeofenceStates> {
  return JSON.parse((await AsyncStorage.getItem(STATES_KEY)) ?? '{}');
}

function saveStates(states: GeofenceStates): Promise<void> {
  return AsyncStorage.setItem(STATES_KEY, JSON.stringify(states));
}

/** The id includes the circle, so moving or resizing a place never counts as a transition. */
function convertToGeofence({ id, lat, lng, radius_m }: SafePlace): Geofence {
  return { id: [id, lat.toFixed(6), lng.toFixed(6), radius_m].join('/'), lat, lng, radius_m };
}

/** The family in which the user is a child with safety on. A child belongs to only one. */
function findSharingReplica(): Replica | undefined {
  return useSession.getState().replicas.find(({ store, memberId }) => {
    return findLocation(getRecords(store.getState().tables, 'child-locations'), memberId);
  });
}

function getPlaces(replica: Replica): readonly SafePlace[] {
  return getRecords(replica.store.getState().tables, 'safe-places');
}

async function getExpectedGeofences(): Promise<Geofence[]> {
  const replica = findSharingReplica();
  if (!replica || (await getServices().location.getPermission()) !== 'background') return [];
  return getPlaces(replica).map(convertToGeofence);
}

async function registerGeofences(): Promise<void> {
  const geofences = await getExpectedGeofences();
  const ids = geofences.map(({ id }) => id).sort();
  if (ids.join() === registeredIds) return;

  const states = Object.entries(await loadStates()).filter(([id]) => ids.includes(id));
  await saveStates(Object.fromEntries(states));
  const { location } = getServices();
  if (geofences.length === 0) {
    await location.stopGeofencing();
  } else {
    const notice = { title: i18n.t('safety.monitoringTitle'), body: i18n.t('safety.monitoring') };
    await location.startGeofencing(geofences, notice);
  }
  registeredIds = ids.join();
}

/** Makes the monitored geofences match the session, the Safe Places and the permission. */
export function refreshGeofences(): Promise<void> {
  return runExclusively(registerGeofences).catch(getServices().crashReporter.reportError);
}

function enqueueTransition(replica: Replica, place: SafePlace, isInside: boolean, time: Date) {
  const alert = {
    child_id: replica.memberId,
    kind: isInside ? 'entered_place' : 'left_place',
    safe_place_id: place.id,
  } as const;
  enqueueMutation({
    replica,
    route: 'safe-places/{id}/report-transition',
    id: place.id,
    body: { is_inside: isInside, occurred_at: time.toISOString() },
    label: describeAlert(alert, replica.store.getState().tables),
    ignoresNotFound: true,
  });
}

/** Returns true when event was a real transition, and an alert was queued for it. */
async function applyEvent(replica: Replica, event: GeofenceEvent, time: Date): Promise<boolean> {
  const { geofenceId, isInside } = event;
  const place = getPlaces(replica).find((item) => convertToGeofence(item).id === geofenceId);
  const states = await loadStates();
  if (!place || states[geofenceId] === isInside) return false;

  // The first event for a geofence only tells where the phone already was.
  const isTransition = geofenceId in states;
  if (isTransition) {
    const position = await readPosition();
    // The state stays, so that the opposite event after a spurious one is no transition either.
    if (!position || !confirmsTransition(position, place, isInside)) return false;
    enqueueTransition(replica, place, isInside, time);
  }
  await saveStates({ ...states, [geofenceId]: isInside });
  return isTransition;
}

async function handleGeofenceEvent(event: GeofenceEvent): Promise<void> {
  const time = new Date();
  await restoreSession();
  const replica = findSharingReplica();
  if (!replica) return refreshGeofences();
  if (await runExclusively(() => applyEvent(replica, event, time))) {
    await replica.synchronize();
    // That pull may be the first to tell a closed app of a changed place, or that safety is off.
    await refreshGeofences();
  }
}

/** Call once per launch, before any render. */
export function configureGeofencing(): void {
  const { location, crashReporter } = getServices();
  registeredIds = null;
  location.setGeofenceHandler((event) =>
    handleGeofenceEvent(event).catch(crashReporter.reportError),
  );
}
