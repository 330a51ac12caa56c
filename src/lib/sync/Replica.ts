import { createStore } from 'zustand/vanilla';

import { QueueSender, type Transport } from './QueueSender';
import { RecordCache } from './RecordCache';
import { RecordView } from './RecordView';
import { type QueueEntry, WriteQueue } from './WriteQueue';
import type { FailedWrite, Mutation } from './mutation';
import type { AnyRecord, CollectionName, Tables } from './records';
import { type KeyValueStorage, StorageScope } from './storage';

import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';

const BACKLOG_PULL_INTERVAL_MS = 1000;

export interface ReplicaState {
  tables: Tables;
  /** False until a cache was loaded or a first pull succeeded. */
  hasRecords: boolean;
  revision: number;
  /** Increments with each snapshot, which also drops paged-in history. */
  snapshotCount: number;
  /** Mutations that the server has not acknowledged, and the records that they change. */
  unsentMutations: readonly Mutation[];
  pendingIds: ReadonlySet<string>;
  failedWrites: readonly FailedWrite[];
  pullError: unknown;
}

export interface ReplicaOptions {
  userId: string;
  familyId: string;
  memberId: string;
  storage: KeyValueStorage;
  transport: Transport;
  onWriteRefused(error: Schemas['Error']): void;
  onMembershipEnded(): void;
  onStorageError(error: unknown): void;
}

/** One user's copy of one family: its cache, its write queue, and the store that screens read. */
export class Replica {
  readonly familyId: string;
  readonly memberId: string;
  /** Everything stored under this prefix, drafts included, is erased with the family. */
  readonly storagePrefix: string;
  readonly store = createStore<ReplicaState>(() => ({
    tables: {},
    hasRecords: false,
    revision: 0,
    snapshotCount: 0,
    unsentMutations: [],
    pendingIds: new Set(),
    failedWrites: [],
    pullError: null,
  }));

  private readonly cacheScope: StorageScope;
  private readonly queueScope: StorageScope;
  private readonly cache: RecordCache;
  private readonly queue: WriteQueue;
  private readonly view: RecordView;
  private readonly sender: QueueSender;
  private lastPull: Promise<void> = Promise.resolve();
  private queuedPull: Promise<void> | null = null;
  private pullTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly options: ReplicaOptions) {
    this.familyId = options.familyId;
    this.memberId = options.memberId;
    this.storagePrefix = `family/${options.userId}/${options.familyId}/`;
    // Keyed by member too: someone who is removed and invited again starts from a snapshot.
    const cachePrefix = `${this.storagePrefix}cache/${options.memberId}/`;
    this.cacheScope = new StorageScope(options.storage, cachePrefix);
    this.queueScope = new StorageScope(options.storage, `${this.storagePrefix}queue/`);
    this.cache = new RecordCache(this.cacheScope);
    this.queue = new WriteQueue(this.queueScope, options.onStorageError);
    this.view = new RecordView(this.cache, this.queue);
    this.sender = new QueueSender(this.queue, options.transport, {
      onAcknowledged: () => {
        this.publishState();
        this.requestPull();
      },
      onRefused: (entry, error) => this.handleRefusal(entry, error),
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.cache.load(), this.queue.load()]);
    this.view.rebuildTables();
    this.publishState({ failedWrites: this.queue.getFailedWrites() });
  }

  /** Sends what is queued and pulls. Never rejects: a failed pull is in the store's pullError. */
  async synchronize(): Promise<void> {
    await Promise.all([this.sender.flush(), this.pull()]);
    await this.lastPull;
  }

  /** Resolves after a pull that starts no earlier than this call. One runs at a time. */
  pull(): Promise<void> {
    this.queuedPull ??= this.lastPull.then(() => {
      this.queuedPull = null;
      return this.runPull();
    });
    this.lastPull = this.queuedPull;
    return this.queuedPull;
  }

  /** Pulls now, or at most once a second while a backlog of writes is being sent. */
  requestPull(): void {
    if (!this.queue.findSendable(Date.now())) return void this.pull();
    this.pullTimer ??= setTimeout(() => {
      this.pullTimer = undefined;
      void this.pull();
    }, BACKLOG_PULL_INTERVAL_MS);
  }

  enqueue(mutation: Mutation): void {
    if (this.isClosed) return;
    this.queue.append(mutation);
    this.refreshMutations([mutation]);
    void this.sender.flush();
  }

  /** Withdraws a mutation that has not been sent. Returns false when it is too late. */
  withdraw(key: string): boolean {
    const entry = this.queue.entries.find(({ stored }) => stored.mutation.key === key);
    if (entry?.progress.state !== 'waiting') return false;
    this.removeEntries([entry]);
    void this.sender.flush();
    return true;
  }

  retryFailed(rootKey: string): void {
    this.refreshMutations(this.queue.retryFailed(rootKey));
    this.publishState({ failedWrites: this.queue.getFailedWrites() });
    void this.sender.flush();
  }

  discardFailed(rootKey: string): void {
    this.queue.discardFailed(rootKey);
    this.publishState({ failedWrites: this.queue.getFailedWrites() });
  }

  /** Shows records from outside the working set, in memory only, until the next snapshot. */
  addHistory(collection: CollectionName, records: AnyRecord[]): void {
    this.view.addHistory(collection, records);
    this.publishState();
  }

  /** Stops all requests' effects, and resolves once nothing more will be stored. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.pullTimer);
    this.sender.stop();
    await Promise.all([this.cacheScope.waitForWrites(), this.queueScope.waitForWrites()]);
  }

  /** With keepsUnsent, only the cache goes: the queue and drafts wait for the same user. */
  async erase({ keepsUnsent }: { keepsUnsent: boolean }): Promise<void> {
    await this.close();
    await this.cacheScope.removeAll();
    if (!keepsUnsent) await new StorageScope(this.options.storage, this.storagePrefix).removeAll();
  }

  private async runPull(): Promise<void> {
    if (this.isClosed) return;
    // Only a pull that began after an acknowledgement is certain to contain that write.
    const acknowledged = this.queue.entries.filter(
      ({ progress }) => progress.state === 'acknowledged',
    );
    let changes: Schemas['Sync'];
    try {
      changes = await this.options.transport.pullChanges(this.cache.cursor);
    } catch (error) {
      if (this.isClosed) return;
      if (hasErrorCode(error, 'membership_ended')) this.options.onMembershipEnded();
      else this.store.setState({ pullError: error });
      return;
    }
    if (this.isClosed) return;

    if (changes.is_snapshot || changes.cursor !== this.cache.cursor) {
      this.view.applyChanges(changes);
      const { snapshotCount } = this.store.getState();
      this.publishState({ snapshotCount: snapshotCount + Number(changes.is_snapshot) });
      await this.cache.save().catch(this.options.onStorageError);
    }
    if (this.store.getState().pullError) this.store.setState({ pullError: null });
    if (acknowledged.length > 0 && !this.isClosed) this.removeEntries(acknowledged);
  }

  private handleRefusal(entry: QueueEntry, error: Schemas['Error']): void {
    if (error.code === 'membership_ended') {
      this.sender.stop();
      this.options.onMembershipEnded();
      return;
    }
    this.refreshMutations(this.queue.markFailed(entry, error));
    this.publishState({ failedWrites: this.queue.getFailedWrites() });
    this.options.onWriteRefused(error);
    void this.pull();
  }

  private removeEntries(entries: QueueEntry[]): void {
    this.queue.remove(entries);
    this.refreshMutations(entries.map(({ stored }) => stored.mutation));
  }

  private refreshMutations(mutations: Mutation[]): void {
    this.view.refreshRecords(mutations.flatMap(({ effects }) => effects));
    this.publishState();
  }

  private publishState(extra: Partial<ReplicaState> = {}): void {
    const unsentMutations = this.queue.entries
      .filter(({ progress }) => progress.state !== 'acknowledged')
      .map(({ stored }) => stored.mutation);
    this.store.setState({
      tables: this.view.tables,
      hasRecords: this.cache.cursor !== undefined,
      revision: this.cache.revision,
      unsentMutations,
      pendingIds: new Set(unsentMutations.flatMap(({ effects }) => effects.map(({ id }) => id))),
      ...extra,
    });
  }
}
