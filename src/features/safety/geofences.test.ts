import { createFakeServices, fakeControls } from '@dev/fakeServices';
import { fakeLocation } from '@dev/fakes/location';
import { buildFamily, buildMember, type Records } from '@dev/testing/records';
import { storeSession } from '@dev/testing/renderApp';
import { buildLocation, buildPlace } from '@dev/testing/safetyRecords';

import { refreshGeofences } from './geofences';

import { createApp } from '@/App';
import { endSession, restoreSession } from '@/lib/session';
import { getActiveReplica, useSession } from '@/store/session';

const { getGeofences, moveTo, setPermission, reset } = fakeControls.location;
const child = buildMember({ role: 'child', display_name: 'Lena' });
const family = buildFamily();
const school = buildPlace();
const location = buildLocation({ child_id: child.id });

/** Starts a new process as the system does for a geofence event: offline, and with no render. */
async function launchInBackground(): Promise<void> {
  await Promise.all(useSession.getState().replicas.map((replica) => replica.close()));
  useSession.setState(useSession.getInitialState());
  fakeControls.network.setOffline(true);
  createApp(createFakeServices('http://127.0.0.1'));
}

/** Launches with records in the cache, and registers the geofences as an opened app does. */
async function launchAtSchool(records: Records = {}, member = child): Promise<void> {
  await storeSession(member, family, {
    'safe-places': [school],
    'child-locations': [location],
    ...records,
  });
  await launchInBackground();
  await restoreSession();
  await refreshGeofences();
  await moveTo('school');
}

function getQueuedMutations() {
  return getActiveReplica().store.getState().unsentMutations;
}

function getQueuedLabels(): string[] {
  return getQueuedMutations().map(({ label }) => label);
}

beforeEach(() => {
  reset();
  setPermission('background');
});
afterEach(() => jest.restoreAllMocks());

test('the first report of a geofence gives no alert', async () => {
  await launchAtSchool();

  expect(getGeofences()).toHaveLength(1);
  expect(getQueuedLabels()).toEqual([]);
});

test('a restart inside a Safe Place, with every region reported again, gives no alert', async () => {
  await launchAtSchool({ 'safe-places': [school, buildPlace({ name: 'Pool', lat: 49 })] });

  await launchInBackground();
  await moveTo('school');

  expect(getQueuedLabels()).toEqual([]);
});

test('leaving with the app closed queues an alert with its time', async () => {
  await launchAtSchool();
  await launchInBackground();
  const startTimeMs = Date.now();

  await moveTo('park');

  const [mutation] = getQueuedMutations();
  const body = mutation?.body as { is_inside: boolean; occurred_at: string };
  expect(mutation?.path).toBe(`safe-places/${school.id}/report-transition`);
  expect(body.is_inside).toBe(false);
  expect(Date.parse(body.occurred_at)).toBeGreaterThanOrEqual(startTimeMs);
});

test('each real transition gives exactly one alert', async () => {
  await launchAtSchool();

  for (const name of ['park', 'home', 'school', 'school'] as const) await moveTo(name);

  expect(getQueuedLabels()).toEqual(['Lena left School', 'Lena entered School']);
});

test('a fix less accurate than the radius gives no alert, nor does the recovery', async () => {
  await launchAtSchool();

  await moveTo('weak signal');
  await moveTo('school');

  expect(getQueuedLabels()).toEqual([]);
});

test('an event that an accurate fix contradicts gives no alert', async () => {
  await launchAtSchool();
  jest.spyOn(fakeLocation, 'getPosition').mockResolvedValue({ ...school, accuracy_m: 10 });

  await moveTo('park');

  expect(getQueuedLabels()).toEqual([]);
});

test('moving a Safe Place away from the child gives no alert', async () => {
  await launchAtSchool();

  await launchAtSchool({ 'safe-places': [{ ...school, lat: 49 }] });

  expect(getQueuedLabels()).toEqual([]);
});

test('revoked background permission stops the geofences', async () => {
  await launchAtSchool();

  setPermission('foreground');
  await refreshGeofences();

  expect(getGeofences()).toEqual([]);
});

test('a move made while alerts were off gives no alert when they resume', async () => {
  await launchAtSchool();
  setPermission('foreground');
  await refreshGeofences();
  await moveTo('park');

  setPermission('background');
  await refreshGeofences();
  await moveTo('park');

  expect(getQueuedLabels()).toEqual([]);
});

test('a child whose safety is off has no geofences', async () => {
  await launchAtSchool({ 'child-locations': [] });

  expect(getGeofences()).toEqual([]);
});

test('a parent has no geofences', async () => {
  await launchAtSchool({}, buildMember());

  expect(getGeofences()).toEqual([]);
});

test('signing out stops the geofences', async () => {
  await launchAtSchool();

  await endSession({ keepsUnsent: false });

  expect(getGeofences()).toEqual([]);
});
