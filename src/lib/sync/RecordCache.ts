import type { AnyRecord, CollectionName, RecordRef } from './records';
import type { StorageScope } from './storage';

import type { Schemas } from '@/lib/api/types';

/** Increment when the API adds a collection or changes a record's fields. */
const CACHE_VERSION = 2;
const MANIFEST_KEY = 'manifest';
// Android cannot read a value above about 2 MB, and one changed record rewrites its whole shard.
const MAX_SHARD_RECORD_COUNT = 64;
const MAX_SHARD_LENGTH = 32_000;

interface Manifest {
  version: number;
  cursor: string;
  revision: number;
  shardKeys: string[];
}

interface Shard {
  key: string;
  collection: CollectionName;
  records: AnyRecord[];
  /** Approximate length of the serialized records. */
  length: number;
}

/** The server's records as last pulled, stored in small shards. */
export class RecordCache {
  cursor: string | undefined;
  revision = 0;

  private shards: Shard[] = [];
  private shardsById = new Map<string, Shard>();
  private openShards = new Map<CollectionName, Shard>();
  private dirtyShards = new Set<Shard>();
  private nextShardNumber = 0;
  private hasObsoleteShards = false;

  constructor(private readonly scope: StorageScope) {}

  /** Leaves the cache empty when it is missing, damaged or of another version. */
  async load(): Promise<void> {
    try {
      const stored = await this.scope.readAll();
      const manifest: Manifest = JSON.parse(stored.get(MANIFEST_KEY) ?? '');
      if (manifest.version !== CACHE_VERSION) return;
      for (const key of manifest.shardKeys) this.loadShard(key, stored.get(key) ?? '');
      this.cursor = manifest.cursor;
      this.revision = manifest.revision;
    } catch {
      this.clearRecords();
    }
  }

  findRecord({ collection, id }: RecordRef): AnyRecord | undefined {
    const shard = this.shardsById.get(id);
    return shard?.collection === collection
      ? shard.records.find((record) => record.id === id)
      : undefined;
  }

  buildTables(): Partial<Record<CollectionName, Map<string, AnyRecord>>> {
    const tables: ReturnType<RecordCache['buildTables']> = {};
    for (const shard of this.shards) {
      const table = (tables[shard.collection] ??= new Map());
      for (const record of shard.records) table.set(record.id, record);
    }
    return tables;
  }

  /** Applies a pull in memory, and returns the records that it added, replaced or removed. */
  applyChanges(changes: Schemas['Sync']): RecordRef[] {
    if (changes.is_snapshot) this.clearRecords();
    const changed: RecordRef[] = [];
    for (const id of changes.removed_ids) {
      const shard = this.shardsById.get(id);
      if (!shard) continue;
      shard.records = shard.records.filter((record) => record.id !== id);
      this.shardsById.delete(id);
      this.dirtyShards.add(shard);
      changed.push({ collection: shard.collection, id });
    }
    for (const collection of Object.keys(changes.records) as CollectionName[]) {
      for (const record of changes.records[collection] ?? []) {
        const shard = this.shardsById.get(record.id);
        if (shard) this.replaceRecord(shard, record);
        else this.addRecord(collection, record);
        changed.push({ collection, id: record.id });
      }
    }
    this.cursor = changes.cursor;
    this.revision = changes.revision;
    return changed;
  }

  /** Writes changed shards, then the manifest, so an interrupted save only repeats a pull. */
  async save(): Promise<void> {
    if (this.cursor === undefined) return;
    const shardKeys = this.shards.map(({ key }) => key);
    const { cursor, revision } = this;
    const manifest: Manifest = { version: CACHE_VERSION, cursor, revision, shardKeys };
    await this.scope.writeEntries(
      [...this.dirtyShards].map(({ key, collection, records }) => [
        key,
        JSON.stringify({ collection, records }),
      ]),
    );
    this.dirtyShards.clear();
    await this.scope.writeEntries([[MANIFEST_KEY, JSON.stringify(manifest)]]);
    if (this.hasObsoleteShards) {
      const currentKeys = new Set([MANIFEST_KEY, ...shardKeys]);
      await this.scope.removeAll((key) => currentKeys.has(key));
      this.hasObsoleteShards = false;
    }
  }

  private loadShard(key: string, text: string): void {
    const stored: { collection: CollectionName; records: AnyRecord[] } = JSON.parse(text);
    const shard = this.addShard(key, stored.collection);
    shard.length = text.length;
    shard.records = stored.records;
    for (const { id } of stored.records) this.shardsById.set(id, shard);
  }

  private addShard(key: string, collection: CollectionName): Shard {
    const shard: Shard = { key, collection, records: [], length: 0 };
    this.shards.push(shard);
    this.openShards.set(collection, shard);
    this.nextShardNumber = Number(key) + 1;
    return shard;
  }

  private replaceRecord(shard: Shard, record: AnyRecord): void {
    shard.records[shard.records.findIndex(({ id }) => id === record.id)] = record;
    this.dirtyShards.add(shard);
  }

  private addRecord(collection: CollectionName, record: AnyRecord): void {
    let shard = this.openShards.get(collection);
    if (
      !shard ||
      shard.records.length >= MAX_SHARD_RECORD_COUNT ||
      shard.length > MAX_SHARD_LENGTH
    ) {
      shard = this.addShard(String(this.nextShardNumber), collection);
    }
    shard.length += JSON.stringify(record).length;
    shard.records.push(record);
    this.shardsById.set(record.id, shard);
    this.dirtyShards.add(shard);
  }

  /** Shard numbers keep counting, so the stored cache stays whole until the next manifest. */
  private clearRecords(): void {
    this.shards = [];
    this.shardsById.clear();
    this.openShards.clear();
    this.dirtyShards.clear();
    this.hasObsoleteShards = true;
  }
}
