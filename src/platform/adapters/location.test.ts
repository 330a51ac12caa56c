import * as ExpoLocation from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { createLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  GeofencingEventType: { Enter: 1, Exit: 2 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const expoLocation = jest.mocked(ExpoLocation);
const taskManager = jest.mocked(TaskManager);
const GEOFENCE = { id: 'school', lat: 48.15, lng: 11.56, radius_m: 200 };
const NOTICE = { title: 'Alerts are on', body: 'Your parents are told.' };

function buildResponse(status: string, isPrecise = true) {
  const details =
    Platform.OS === 'ios'
      ? { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  const response = { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
  return { ...response, ...details } as ExpoLocation.LocationPermissionResponse;
}

function setPermissions(foreground: string, background: string, isPrecise = true): void {
  const foregroundResponse = buildResponse(foreground, isPrecise);
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(foregroundResponse);
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(foregroundResponse);
  expoLocation.getBackgroundPermissionsAsync.mockResolvedValue(buildResponse(background));
}

function getDefinedTask() {
  const [taskName, executor] = taskManager.defineTask.mock.calls[0]!;
  const runTask = (data: unknown, error: TaskManager.TaskManagerError | null = null) =>
    executor({ data, error, executionInfo: { eventId: 'event', taskName } });
  return { taskName, runTask };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['undetermined', 'undetermined', true, 'undetermined'],
  ['denied', 'denied', true, 'denied'],
  ['granted', 'denied', true, 'foreground'],
  ['granted', 'granted', false, 'foreground'],
  ['granted', 'granted', true, 'background'],
])('foreground %s, background %s, precise %s is %s', async (first, second, isPrecise, expected) => {
  setPermissions(first, second, isPrecise);

  expect(await createLocation().getPermission()).toBe(expected);
});

test.each([
  ['foreground', 'granted', 0],
  ['background', 'denied', 0],
  ['background', 'granted', 1],
] as const)(
  'a %s request with foreground %s shows %d background prompts',
  async (scope, foreground, expectedCount) => {
    setPermissions(foreground, 'undetermined');

    await createLocation().requestPermission(scope);

    expect(expoLocation.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

test('only a return to the foreground signals a possible permission change', () => {
  const listener = jest.fn();
  createLocation().subscribeToPermission(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  handleChange('background');
  handleChange('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a position holds only the coordinates and their accuracy', async () => {
  const motion = { altitude: 520, altitudeAccuracy: 3, heading: 90, speed: 1.4 };
  expoLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 48.15, longitude: 11.56, accuracy: 20, ...motion },
    timestamp: Date.now(),
  });

  const position = await createLocation().getPosition('high');

  expect(position).toEqual({ lat: 48.15, lng: 11.56, accuracy_m: 20 });
});

test('geofences are registered under the defined task', async () => {
  await createLocation().startGeofencing([GEOFENCE], NOTICE);

  expect(expoLocation.startGeofencingAsync).toHaveBeenCalledWith(getDefinedTask().taskName, [
    { identifier: 'school', latitude: 48.15, longitude: 11.56, radius: 200 },
  ]);
});

test('only Android shows a persistent notification while geofencing', async () => {
  await createLocation().startGeofencing([GEOFENCE], NOTICE);

  const { calls } = jest.mocked(Notifications.scheduleNotificationAsync).mock;
  const expectedContents = Platform.OS === 'android' ? [{ ...NOTICE, sticky: true }] : [];
  expect(calls.map(([request]) => request.content)).toMatchObject(expectedContents);
});

test.each([
  [ExpoLocation.GeofencingEventType.Enter, true],
  [ExpoLocation.GeofencingEventType.Exit, false],
])('event type %d reaches the handler with isInside %s', async (eventType, isInside) => {
  const handler = jest.fn();
  createLocation().setGeofenceHandler(handler);

  await getDefinedTask().runTask({ eventType, region: { identifier: 'school' } });

  expect(handler).toHaveBeenCalledWith({ geofenceId: 'school', isInside });
});

test('a task error does not reach the handler', async () => {
  const handler = jest.fn();
  createLocation().setGeofenceHandler(handler);

  await getDefinedTask().runTask(null, { code: 1000, message: 'Geofence not available' });

  expect(handler).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('stopping with the task registered %s unregisters %d times', async (isRegistered, count) => {
  taskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

  await createLocation().stopGeofencing();

  expect(taskManager.unregisterTaskAsync).toHaveBeenCalledTimes(count);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledTimes(count);
});
