import { hasOccurrences } from '@/features/calendar/recurrence';
import {
  type AnyRecord,
  type CollectionName,
  getRecords,
  type RecordOf,
  type Tables,
} from '@/lib/sync/records';
import { foldText } from '@/lib/text';

/** Each searched collection's texts, its title first. Results appear in this order. */
const TEXTS = {
  members: (member) => (member.status === 'active' ? [member.display_name] : []),
  events: (event) => (hasOccurrences(event) ? [event.title, event.location, event.notes] : []),
  tasks: (task) => [task.title, task.notes],
  routines: (routine) => [routine.name, ...routine.steps.map(({ title }) => title)],
  rewards: (reward) => [reward.name],
  lists: (list) => [list.title],
  'list-items': (item) => [item.name],
  notes: (note) => [note.title, note.body],
  'health-items': (item) => [item.name, item.details],
  'school-periods': (period) => [period.subject, period.room],
  grades: (grade) => [grade.subject, grade.note],
  'school-contacts': (contact) => [contact.name, contact.description, contact.phone, contact.email],
  'school-notes': (note) => [note.title, note.body],
  'safe-places': (place) => [place.name],
  messages: (message) => [message.text],
} satisfies { [C in CollectionName]?: (record: RecordOf<C>) => string[] };

export type SearchedCollection = keyof typeof TEXTS;

export type SearchResult = {
  [C in SearchedCollection]: { collection: C; record: RecordOf<C> };
}[SearchedCollection];

interface ResultGroup {
  collection: SearchedCollection;
  /** All matches, of which results holds the best. */
  matchCount: number;
  results: SearchResult[];
}

interface IndexEntry {
  record: AnyRecord;
  title: string;
  text: string;
}

const MAX_GROUP_SIZE = 25;

// Records and their arrays are replaced only on change, so both levels are folded once.
const entriesByRecord = new WeakMap<AnyRecord, IndexEntry>();
const entriesByRecords = new WeakMap<readonly AnyRecord[], IndexEntry[]>();

function getEntry(collection: SearchedCollection, record: AnyRecord): IndexEntry {
  let entry = entriesByRecord.get(record);
  if (!entry) {
    const texts = (TEXTS[collection] as (record: AnyRecord) => string[])(record);
    entry = { record, title: foldText(texts[0] ?? ''), text: foldText(texts.join('\n')) };
    entriesByRecord.set(record, entry);
  }
  return entry;
}

function getEntries(collection: SearchedCollection, records: readonly AnyRecord[]): IndexEntry[] {
  const entries =
    entriesByRecords.get(records) ?? records.map((record) => getEntry(collection, record));
  entriesByRecords.set(records, entries);
  return entries;
}

function findMatches(
  collection: SearchedCollection,
  records: readonly AnyRecord[],
  query: string,
): IndexEntry[] {
  const words = foldText(query).split(/\s+/);
  return getEntries(collection, records).filter(({ text }) =>
    words.every((word) => text.includes(word)),
  );
}

/** Those of records that hold every word of query, in their given order. */
export function filterRecords<C extends SearchedCollection>(
  collection: C,
  records: readonly RecordOf<C>[],
  query: string,
): RecordOf<C>[] {
  return findMatches(collection, records, query).map(({ record }) => record as RecordOf<C>);
}

const COLLECTIONS = Object.keys(TEXTS) as SearchedCollection[];

/** Does the folding ahead of the first keystroke. */
export function prepareIndex(tables: Tables): void {
  for (const collection of COLLECTIONS) getEntries(collection, getRecords(tables, collection));
}

/** The records that hold every word of query, ignoring case and accents. Title matches lead. */
export function searchRecords(tables: Tables, query: string): ResultGroup[] {
  const phrase = foldText(query).replace(/\s+/g, ' ');
  if (phrase === '') return [];
  return COLLECTIONS.map((collection) => {
    const matches = findMatches(collection, getRecords(tables, collection), phrase);
    const ranked = new Set([
      ...matches.filter(({ title }) => title.startsWith(phrase)).slice(0, MAX_GROUP_SIZE),
      ...matches.filter(({ title }) => title.includes(phrase)).slice(0, MAX_GROUP_SIZE),
      ...matches.slice(0, MAX_GROUP_SIZE),
    ]);
    const results = [...ranked]
      .slice(0, MAX_GROUP_SIZE)
      .map(({ record }) => ({ collection, record }) as SearchResult);
    return { collection, matchCount: matches.length, results };
  }).filter(({ matchCount }) => matchCount > 0);
}
