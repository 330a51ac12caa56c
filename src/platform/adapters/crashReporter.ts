import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../interfaces/crashReporter';

export function createCrashReporter(): CrashReporter {
  return { reportError: (error) => void Sentry.captureException(error) };
}
