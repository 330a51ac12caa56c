const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type StepResult = 'continue' | 'idle' | 'retry';

/** Runs an asynchronous step, one at a time, until it is idle. Retries with jittered backoff. */
export class RetryLoop {
  private activeRun: Promise<void> | null = null;
  private isWakeRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runStep: () => Promise<StepResult>) {}

  /** Skips any backoff. Resolves when the loop is idle or waiting to retry. */
  wake(): Promise<void> {
    this.isWakeRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runSteps());
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runSteps(): Promise<void> {
    clearTimeout(this.timer);
    let result: StepResult = 'continue';
    try {
      while (!this.isStopped && (result === 'continue' || this.isWakeRequested)) {
        this.isWakeRequested = false;
        result = await this.runStep();
        this.failureCount = result === 'retry' ? this.failureCount + 1 : 0;
      }
    } finally {
      this.activeRun = null;
    }
    if (result === 'retry' && !this.isStopped) {
      const delayMs = Math.min(
        MIN_RETRY_DELAY_MS * 2 ** (this.failureCount - 1),
        MAX_RETRY_DELAY_MS,
      );
      this.timer = setTimeout(() => this.wake(), delayMs * (0.75 + Math.random() / 2));
    }
  }
}
