import type { RecordCache } from './RecordCache';
import type { WriteQueue } from './WriteQueue';
import { applyEffect, type Effect } from './mutation';
import type { AnyRecord, CollectionName, RecordRef, Tables } from './records';

import type { Schemas } from '@/lib/api/types';

/** What screens read: cached records and paged-in history, with queued effects applied on top. */
export class RecordView {
  tables: Tables = {};

  private history = new Map<string, { collection: CollectionName; record: AnyRecord }>();
  /** Keeps a history page that was in flight from bringing a removed record back. */
  private removedIds = new Set<string>();

  constructor(
    private readonly cache: RecordCache,
    private readonly queue: WriteQueue,
  ) {}

  rebuildTables(): void {
    this.history.clear();
    this.removedIds.clear();
    this.tables = this.cache.buildTables();
    this.refreshRecords(this.getQueuedEffects());
  }

  applyChanges(changes: Schemas['Sync']): void {
    const changed = this.cache.applyChanges(changes);
    if (changes.is_snapshot) return this.rebuildTables();
    for (const id of changes.removed_ids) {
      this.removedIds.add(id);
      const entry = this.history.get(id);
      if (entry) changed.push({ collection: entry.collection, id });
      this.history.delete(id);
    }
    this.refreshRecords(changed);
  }

  addHistory(collection: CollectionName, records: AnyRecord[]): void {
    const current = records.filter(({ id }) => !this.removedIds.has(id));
    for (const record of current) this.history.set(record.id, { collection, record });
    this.refreshRecords(current.map(({ id }) => ({ collection, id })));
  }

  /** Recomputes the given records. An equal result keeps its identity, so its row does not render. */
  refreshRecords(refs: readonly RecordRef[]): void {
    const effectsById = new Map<string, Effect[]>(refs.map(({ id }) => [id, []]));
    for (const effect of this.getQueuedEffects()) effectsById.get(effect.id)?.push(effect);

    const copies: Partial<Record<CollectionName, Map<string, AnyRecord>>> = {};
    for (const ref of refs) {
      const base = this.cache.findRecord(ref) ?? this.history.get(ref.id)?.record;
      const next = (effectsById.get(ref.id) ?? []).reduce(applyEffect, base);
      const previous = this.tables[ref.collection]?.get(ref.id);
      if (JSON.stringify(next) === JSON.stringify(previous)) continue;

      const table = (copies[ref.collection] ??= new Map(this.tables[ref.collection]));
      if (next) table.set(ref.id, next);
      else table.delete(ref.id);
    }
    if (Object.keys(copies).length > 0) this.tables = { ...this.tables, ...copies };
  }

  private getQueuedEffects(): Effect[] {
    return this.queue.entries.flatMap(({ stored }) => stored.mutation.effects);
  }
}
