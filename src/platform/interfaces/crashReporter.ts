export interface CrashReporter {
  /** Reports the error's type and stack, and no personal data. */
  reportError(error: unknown): void;
}
