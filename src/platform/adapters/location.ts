import * as ExpoLocation from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { GeofenceEvent, Location, LocationPermission } from '../interfaces/location';

import { subscribeToForeground } from '@/lib/subscriptions';

const GEOFENCE_TASK_NAME = 'safe-place-geofences';
const NOTICE_ID = 'safe-place-monitoring';

interface GeofenceTaskData {
  eventType: ExpoLocation.GeofencingEventType;
  region: Required<ExpoLocation.LocationRegion>;
}

async function getPermission(): Promise<LocationPermission> {
  const foreground = await ExpoLocation.getForegroundPermissionsAsync();
  if (foreground.status === ExpoLocation.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!foreground.granted) return 'denied';
  // Approximate location disables geofencing.
  const isPrecise = foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine';
  const background = await ExpoLocation.getBackgroundPermissionsAsync();
  return isPrecise && background.granted ? 'background' : 'foreground';
}

/** Google Play requires a persistent notification while an app monitors a child. */
async function showNotice(notice: { title: string; body: string }): Promise<void> {
  await Notifications.setNotificationChannelAsync(NOTICE_ID, {
    name: notice.title,
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: NOTICE_ID,
    content: { ...notice, sticky: true, autoDismiss: false },
    trigger: { channelId: NOTICE_ID },
  });
}

/** Call while the bundle loads: the system looks the task up before any component mounts. */
export function createLocation(): Location {
  let handleEvent: ((event: GeofenceEvent) => Promise<void>) | undefined;

  TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
    // An error, such as location services being off, carries no transition.
    if (error) return;
    await handleEvent?.({
      geofenceId: data.region.identifier,
      isInside: data.eventType === ExpoLocation.GeofencingEventType.Enter,
    });
  });

  return {
    getPermission,

    async requestPermission(scope) {
      const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
      if (granted && scope === 'background') await ExpoLocation.requestBackgroundPermissionsAsync();
      return getPermission();
    },

    // The user changes it in the system's settings, outside the app.
    subscribeToPermission: subscribeToForeground,

    openSettings: () => Linking.openSettings(),

    async getPosition(accuracy) {
      const { coords } = await ExpoLocation.getCurrentPositionAsync({
        accuracy: accuracy === 'high' ? ExpoLocation.Accuracy.High : ExpoLocation.Accuracy.Balanced,
      });
      return { lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy };
    },

    async startGeofencing(geofences, notice) {
      const regions = geofences.map(({ id, lat, lng, radius_m }) => ({
        identifier: id,
        latitude: lat,
        longitude: lng,
        radius: radius_m,
      }));
      await ExpoLocation.startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
      if (Platform.OS === 'android') await showNotice(notice);
    },

    async stopGeofencing() {
      // On Android, stopGeofencingAsync throws once background permission has been revoked.
      if (!(await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME))) return;
      await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
      await Notifications.dismissNotificationAsync(NOTICE_ID);
    },

    setGeofenceHandler(handler) {
      handleEvent = handler;
    },
  };
}
