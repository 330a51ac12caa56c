import { dependsOn, type FailedWrite, type Mutation, mustFollow } from './mutation';
import type { StorageScope } from './storage';

import type { Schemas } from '@/lib/api/types';

const QUEUE_VERSION = 1;

/** One stored value per mutation, so that a tap never rewrites the whole queue. */
interface StoredEntry {
  version: typeof QUEUE_VERSION;
  sequence: number;
  mutation: Mutation;
  /** rootKey names the refused mutation: this one, or the one on which it depends. */
  failure?: { rootKey: string; error: Schemas['Error'] };
}

export interface QueueEntry {
  stored: StoredEntry;
  /** Kept in memory only: after a restart the mutation is sent again under the same key. */
  progress: { state: 'waiting' | 'sending' | 'acknowledged'; uploadCount: number };
  serverErrorCount: number;
}

function createEntry(stored: StoredEntry): QueueEntry {
  return { stored, progress: { state: 'waiting', uploadCount: 0 }, serverErrorCount: 0 };
}

export function getNextUpload({ stored, progress }: QueueEntry) {
  return stored.mutation.uploads?.[progress.uploadCount];
}

/** The ordered, stored mutations of one user in one family, and those that the server refused. */
export class WriteQueue {
  entries: QueueEntry[] = [];
  private failedEntries: StoredEntry[] = [];
  private nextSequence = 0;

  constructor(
    private readonly scope: StorageScope,
    private readonly onStorageError: (error: unknown) => void,
  ) {}

  async load(): Promise<void> {
    const stored: StoredEntry[] = [];
    for (const text of (await this.scope.readAll()).values()) {
      try {
        stored.push(JSON.parse(text));
      } catch (error) {
        this.onStorageError(error);
      }
    }
    stored.sort((first, second) => first.sequence - second.sequence);
    this.entries = stored.filter(({ failure }) => !failure).map(createEntry);
    this.failedEntries = stored.filter(({ failure }) => failure);
    this.nextSequence = (stored.at(-1)?.sequence ?? -1) + 1;
  }

  append(mutation: Mutation): void {
    const stored: StoredEntry = { version: QUEUE_VERSION, sequence: this.nextSequence++, mutation };
    this.entries.push(createEntry(stored));
    this.saveEntries([stored]);
  }

  remove(removed: QueueEntry[]): void {
    const removedSet = new Set(removed);
    this.entries = this.entries.filter((entry) => !removedSet.has(entry));
    this.eraseEntries(removed.map(({ stored }) => stored));
  }

  /** The first mutation that waits neither for Undo, nor an upload, nor one that does. */
  findSendable(now: number): QueueEntry | undefined {
    const held: Mutation[] = [];
    for (const entry of this.entries) {
      if (entry.progress.state === 'acknowledged') continue;
      const { mutation } = entry.stored;
      const isHeld =
        (mutation.sendAfter ?? 0) > now ||
        getNextUpload(entry) !== undefined ||
        held.some((earlier) => mustFollow(mutation, earlier));
      if (!isHeld) return entry;
      held.push(mutation);
    }
    return undefined;
  }

  /** Moves entry and its dependents to the failed writes, and returns their mutations. */
  markFailed(entry: QueueEntry, error: Schemas['Error']): Mutation[] {
    const group = [entry.stored];
    for (const { stored } of this.entries.slice(this.entries.indexOf(entry) + 1)) {
      if (group.some(({ mutation }) => dependsOn(stored.mutation, mutation))) group.push(stored);
    }
    this.entries = this.entries.filter(({ stored }) => !group.includes(stored));
    const failure = { rootKey: entry.stored.mutation.key, error };
    const failed = group.map((stored) => ({ ...stored, failure }));
    this.failedEntries.push(...failed);
    this.saveEntries(failed);
    return group.map(({ mutation }) => mutation);
  }

  getFailedWrites(): FailedWrite[] {
    const writes = new Map<string, FailedWrite>();
    for (const { mutation, failure } of this.failedEntries) {
      if (!failure) continue;
      const write = writes.get(failure.rootKey);
      if (write) write.mutations.push(mutation);
      else writes.set(failure.rootKey, { mutations: [mutation], error: failure.error });
    }
    return [...writes.values()];
  }

  /** Queues a failed write again, overwriting its stored entries. Returns its mutations. */
  retryFailed(rootKey: string): Mutation[] {
    const mutations = this.takeFailed(rootKey).map(({ mutation }) => ({
      ...mutation,
      createdAt: Date.now(),
    }));
    mutations.forEach((mutation) => this.append(mutation));
    return mutations;
  }

  discardFailed(rootKey: string): void {
    this.eraseEntries(this.takeFailed(rootKey));
  }

  private takeFailed(rootKey: string): StoredEntry[] {
    const taken = this.failedEntries.filter(({ failure }) => failure?.rootKey === rootKey);
    this.failedEntries = this.failedEntries.filter((stored) => !taken.includes(stored));
    return taken;
  }

  private saveEntries(entries: StoredEntry[]): void {
    this.scope
      .writeEntries(entries.map((stored) => [stored.mutation.key, JSON.stringify(stored)]))
      .catch(this.onStorageError);
  }

  private eraseEntries(entries: StoredEntry[]): void {
    this.scope.removeKeys(entries.map(({ mutation }) => mutation.key)).catch(this.onStorageError);
  }
}
