import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CrashReporter } from '../interfaces/crashReporter';

/** Keeps each exception's type and stack. Its message can quote what a user typed. */
function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, breadcrumbs, extra, message, ...safeEvent } = event;
  const values = event.exception?.values?.map(({ value, ...exception }) => exception);
  // A phone's name often holds its owner's.
  const { name, ...device } = event.contexts?.device ?? {};
  return { ...safeEvent, exception: { values }, contexts: { ...event.contexts, device } };
}

/** Without a DSN, Sentry is never started. */
export function createCrashReporter(
  dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn,
): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // Breadcrumbs hold URLs and console output, and a native crash bypasses beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: removePersonalData,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
