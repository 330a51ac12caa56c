import { AppState, type AppStateStatus } from 'react-native';

type Unsubscribe = () => void;

export function subscribeToAppState(listener: (state: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls listener on each return to the foreground. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  return subscribeToAppState((state) => {
    if (state === 'active') listener();
  });
}

/** Returns one function that calls all of stopFunctions. */
export function combineStopFunctions(stopFunctions: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => stopFunctions.forEach((stop) => stop?.());
}
