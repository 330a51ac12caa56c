import type { CrashReporter } from '@/platform/interfaces/crashReporter';

export const fakeCrashReporter: CrashReporter = { reportError: (error) => console.error(error) };
