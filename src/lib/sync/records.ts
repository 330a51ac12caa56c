import type { Schemas } from '@/lib/api/types';

export type CollectionName = keyof Schemas['SyncRecords'];
export type RecordOf<C extends CollectionName> = NonNullable<Schemas['SyncRecords'][C]>[number];
export type Table<C extends CollectionName> = ReadonlyMap<string, RecordOf<C>>;

export interface AnyRecord {
  id: string;
}

/** Records by collection and id. A table, like a record, is replaced only when it changes. */
export type Tables = Partial<Record<CollectionName, ReadonlyMap<string, AnyRecord>>>;

export interface RecordRef {
  collection: CollectionName;
  id: string;
}

const EMPTY_TABLE: ReadonlyMap<string, AnyRecord> = new Map();
const arraysByTable = new WeakMap<object, readonly AnyRecord[]>();

export function getTable<C extends CollectionName>(tables: Tables, collection: C): Table<C> {
  return (tables[collection] ?? EMPTY_TABLE) as Table<C>;
}

/** The collection's records in no particular order. The array is stable until one changes. */
export function getRecords<C extends CollectionName>(
  tables: Tables,
  collection: C,
): readonly RecordOf<C>[] {
  const table = getTable(tables, collection);
  if (!arraysByTable.has(table)) arraysByTable.set(table, Array.from(table.values()));
  return arraysByTable.get(table) as readonly RecordOf<C>[];
}
