import { useEffect } from 'react';
import { AppState } from 'react-native';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { navigationRef } from '@/lib/navigation';
import { useSession } from '@/store/session';

export const SEND_INTERVAL_MS = 30_000;
const MAX_BATCH_SIZE = 50;

/** Sends the names of opened screens, never their parameters. Stopping discards unsent events. */
function startScreenTracking(): () => void {
  const pendingEvents: Schemas['AnalyticsEventRequest'][] = [];
  let lastRouteKey: string | undefined;

  function recordScreenView(): void {
    const route = navigationRef.getCurrentRoute();
    if (!route || route.key === lastRouteKey) return;
    lastRouteKey = route.key;
    pendingEvents.push({ name: `screen.${route.name}`, occurred_at: new Date().toISOString() });
  }

  function sendEvents(): void {
    const events = pendingEvents.splice(0, MAX_BATCH_SIZE);
    if (events.length === 0) return;
    // A lost batch is worth neither storage nor a message.
    callApi('post', '/api/v1/analytics/events', { body: { events } }).catch(() => undefined);
  }

  const stopListening = navigationRef.addListener('state', recordScreenView);
  const appStateSubscription = AppState.addEventListener('change', sendEvents);
  const timer = setInterval(sendEvents, SEND_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    stopListening();
  };
}

export function useIsOptedIn(): boolean {
  return useSession(({ me }) => me?.analytics_opt_in ?? false);
}

/** An overlay, so that it restarts with the navigation container that it listens to. */
export function ScreenTracker(): null {
  const isOptedIn = useIsOptedIn();
  useEffect(() => (isOptedIn ? startScreenTracking() : undefined), [isOptedIn]);
  return null;
}
