/** `background` means precise location while the app is closed, which geofences need. */
export type LocationPermission = 'undetermined' | 'denied' | 'foreground' | 'background';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  /** Null when the phone does not report it. */
  accuracy_m: number | null;
}

export interface Geofence extends Coordinates {
  /** At most 100 characters. */
  id: string;
  radius_m: number;
}

export interface GeofenceEvent {
  geofenceId: string;
  isInside: boolean;
}

export interface Location {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompts that scope still needs, and returns the resulting permission. */
  requestPermission(scope: 'foreground' | 'background'): Promise<LocationPermission>;
  /** Calls listener whenever the permission may have changed. Returns the unsubscribe function. */
  subscribeToPermission(listener: () => void): () => void;
  openSettings(): Promise<void>;
  /** May never settle, so the caller needs a timeout. */
  getPosition(accuracy: 'high' | 'balanced'): Promise<Position>;
  /**
   * Replaces the monitored geofences, which must not be empty. The system then reports the current
   * state of each as an event. Android shows notice as a persistent notification.
   */
  startGeofencing(geofences: Geofence[], notice: { title: string; body: string }): Promise<void>;
  stopGeofencing(): Promise<void>;
  /** Call before any render. The system keeps a closed app running until handler settles. */
  setGeofenceHandler(handler: (event: GeofenceEvent) => Promise<void>): void;
}
