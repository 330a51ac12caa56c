import { RetryLoop, type StepResult } from './RetryLoop';
import { getNextUpload, type QueueEntry, type WriteQueue } from './WriteQueue';
import type { Mutation, Upload } from './mutation';

import { ResponseError, OfflineError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

// The server keeps an Idempotency-Key for 90 days; an older mutation could be applied twice.
const MAX_MUTATION_AGE_MS = 89 * 24 * 60 * 60 * 1000;
const MAX_SERVER_ERROR_COUNT = 3;
const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];

export const MUTATION_EXPIRED_CODE = 'mutation_expired';

/** Requests for one family. Each rejects with ResponseError or NetworkError. */
export interface Transport {
  pullChanges(cursor: string | undefined): Promise<Schemas['Sync']>;
  sendMutation(mutation: Mutation): Promise<unknown>;
  uploadFile(upload: Upload): Promise<unknown>;
}

interface SenderListener {
  onAcknowledged(): void;
  onRefused(entry: QueueEntry, error: Schemas['Error']): void;
}

/** Sends the queue in order, one mutation at a time. Uploads run beside it. */
export class QueueSender {
  private readonly mutationLoop = new RetryLoop(() => this.sendNextMutation());
  private readonly uploadLoop = new RetryLoop(() => this.sendNextUpload());
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly queue: WriteQueue,
    private readonly transport: Transport,
    private readonly listener: SenderListener,
  ) {}

  /** Resolves when all that can be sent now has been tried. */
  async flush(): Promise<void> {
    await Promise.all([this.uploadLoop.wake(), this.mutationLoop.wake()]);
  }

  stop(): void {
    this.isStopped = true;
    this.mutationLoop.stop();
    this.uploadLoop.stop();
    clearTimeout(this.holdTimer);
  }

  private async sendNextMutation(): Promise<StepResult> {
    const now = Date.now();
    const entry = this.queue.findSendable(now);
    if (!entry) {
      this.wakeAfterNextHold(now);
      return 'idle';
    }
    const { mutation } = entry.stored;
    if (now - mutation.createdAt > MAX_MUTATION_AGE_MS) {
      this.listener.onRefused(entry, { code: MUTATION_EXPIRED_CODE, message: '' });
      return 'continue';
    }

    const previousState = entry.progress.state;
    entry.progress.state = 'sending';
    try {
      await this.transport.sendMutation(mutation);
    } catch (error) {
      // A write that never left the phone can still be withdrawn.
      if (error instanceof OfflineError) entry.progress.state = previousState;
      const isGone =
        error instanceof ResponseError && error.status === 404 && mutation.ignoresNotFound;
      if (!isGone) return this.handleFailure(entry, error);
    }
    entry.progress.state = 'acknowledged';
    if (!this.isStopped) this.listener.onAcknowledged();
    return 'continue';
  }

  private async sendNextUpload(): Promise<StepResult> {
    const entry = this.queue.entries.find(getNextUpload);
    const upload = entry && getNextUpload(entry);
    if (!entry || !upload) return 'idle';
    try {
      await this.transport.uploadFile(upload);
      entry.progress.uploadCount += 1;
    } catch (error) {
      if (this.handleFailure(entry, error) === 'retry') return 'retry';
    }
    void this.mutationLoop.wake();
    return 'continue';
  }

  private handleFailure(entry: QueueEntry, error: unknown): StepResult {
    if (this.isStopped) return 'idle';
    if (!(error instanceof ResponseError) || RETRYABLE_STATUSES.includes(error.status))
      return 'retry';
    if (error.status >= 500 && ++entry.serverErrorCount < MAX_SERVER_ERROR_COUNT) return 'retry';
    if (this.queue.entries.includes(entry)) this.listener.onRefused(entry, error.body);
    return 'continue';
  }

  private wakeAfterNextHold(now: number): void {
    clearTimeout(this.holdTimer);
    const times = this.queue.entries
      .map(({ stored }) => stored.mutation.sendAfter ?? 0)
      .filter((time) => time > now);
    if (times.length > 0) {
      this.holdTimer = setTimeout(() => this.mutationLoop.wake(), Math.min(...times) - now);
    }
  }
}
