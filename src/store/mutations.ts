/** Queued writes: shown at once, stored on the phone, and sent in order. */
import { randomUUID } from 'expo-crypto';

import { getActiveReplica } from './session';
import { showToast, TOAST_DURATION_MS } from './toast';

import { fillPath } from '@/lib/api/client';
import type { FamilyPath, FamilyRoute, Method, RequestBody } from '@/lib/api/types';
import type { Replica } from '@/lib/sync/Replica';
import { deleteEffect, insertEffect, type Mutation, updateEffect } from '@/lib/sync/mutation';
import type { CollectionName, RecordOf } from '@/lib/sync/records';

type Body<Route extends string, M extends Method> = RequestBody<FamilyPath<Route>, M>;

interface MutationOptions extends Pick<
  Mutation,
  'label' | 'uploads' | 'orderGroup' | 'ignoresNotFound' | 'socketEvent' | 'isAutomatic'
> {
  /** Effects on other records, such as a deleted list's items. */
  effects?: Mutation['effects'];
  /** Shows this message with Undo, and holds the mutation until the message is gone. */
  undoMessage?: string;
  /** Defaults to the open family. */
  replica?: Replica;
}

function enqueueRequest(
  request: Pick<Mutation, 'method' | 'path' | 'body'>,
  { undoMessage, replica = getActiveReplica(), effects = [], ...options }: MutationOptions,
): void {
  const key = randomUUID();
  const createdAt = Date.now();
  // The margin covers the toast's animations, during which Undo can still be tapped.
  const sendAfter = undoMessage ? createdAt + TOAST_DURATION_MS + 1000 : undefined;
  replica.enqueue({ ...request, ...options, effects, key, createdAt, sendAfter });
  if (undoMessage) showToast(undoMessage, { onUndo: () => replica.withdraw(key) });
}

/** Queues any family route, typically an action such as `tasks/{id}/approve`. */
export function enqueueMutation<Route extends FamilyRoute, M extends Method = 'post'>({
  route,
  method,
  id,
  body,
  ...options
}: MutationOptions & { route: Route; method?: M; id?: string; body?: Body<Route, M> }): void {
  enqueueRequest({ method: method ?? 'post', path: fillPath(route, { id }), body }, options);
}

/** record is the whole optimistic record. The server ignores its read-only fields. */
export function createRecord<C extends CollectionName>(
  collection: C,
  record: RecordOf<C> & Body<C, 'post'>,
  { effects = [], ...options }: MutationOptions,
): void {
  enqueueRequest(
    { method: 'post', path: collection, body: record },
    { ...options, effects: [insertEffect(collection, record), ...effects] },
  );
}

/**
 * Sends only the fields that differ from original, so that the last write wins field by field.
 * Pass the record as it was when the user started editing.
 */
export function updateRecord<C extends CollectionName>(
  collection: C,
  original: RecordOf<C>,
  fields: Partial<RecordOf<C>> & Body<`${C}/{id}`, 'patch'>,
  { effects = [], ...options }: MutationOptions,
): void {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(Reflect.get(original, name)),
  );
  if (changedEntries.length === 0) return;
  const changes = Object.fromEntries(changedEntries) as Partial<RecordOf<C>>;
  enqueueRequest(
    { method: 'patch', path: `${collection}/${original.id}`, body: changes },
    { ...options, effects: [updateEffect(collection, original.id, changes), ...effects] },
  );
}

export function deleteRecord(
  collection: CollectionName,
  id: string,
  { effects = [], ...options }: MutationOptions,
): void {
  enqueueRequest(
    { method: 'delete', path: `${collection}/${id}` },
    { ...options, ignoresNotFound: true, effects: [deleteEffect(collection, id), ...effects] },
  );
}
