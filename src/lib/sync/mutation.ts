import type { AnyRecord, CollectionName, RecordOf, RecordRef } from './records';

import type { Method, Schemas } from '@/lib/api/types';

/** How a queued mutation changes one record on screen until the server's version arrives. */
export type Effect = RecordRef &
  ({ type: 'insert'; record: AnyRecord } | { type: 'update'; fields: object } | { type: 'delete' });

/** A local image that must reach the server under `key` before its mutation is sent. */
export interface Upload {
  key: string;
  uri: string;
}

/** A write, as plain data. It is stored on the phone, so changing this type needs a migration. */
export interface Mutation {
  /** Sent as the Idempotency-Key. */
  key: string;
  method: Method;
  /** Relative to /api/v1/families/{family_id}/. */
  path: string;
  body?: unknown;
  effects: Effect[];
  /** The user's content, shown if the write is refused. */
  label: string;
  createdAt: number;
  /** Not sent before this time, so that Undo can withdraw it. */
  sendAfter?: number;
  uploads?: Upload[];
  /** Mutations of one group never overtake each other, even while one waits for an upload. */
  orderGroup?: string;
  /** A 404 counts as success: the record is gone, and the write holds no content. */
  ignoresNotFound?: boolean;
  /** Sent as this Socket.IO event while the socket is connected, and over REST otherwise. */
  socketEvent?: string;
  /** Queued by the app and not by the user, so it is not counted among their unsent changes. */
  isAutomatic?: boolean;
}

/** A refused mutation and the later ones that depended on it. */
export interface FailedWrite {
  mutations: [Mutation, ...Mutation[]];
  error: Schemas['Error'];
}

export function countUserMutations(mutations: readonly Mutation[]): number {
  return mutations.filter(({ isAutomatic }) => !isAutomatic).length;
}

export function insertEffect<C extends CollectionName>(collection: C, record: RecordOf<C>): Effect {
  return { type: 'insert', collection, id: record.id, record };
}

export function updateEffect<C extends CollectionName>(
  collection: C,
  id: string,
  fields: Partial<RecordOf<C>>,
): Effect {
  return { type: 'update', collection, id, fields };
}

export function deleteEffect(collection: CollectionName, id: string): Effect {
  return { type: 'delete', collection, id };
}

export function applyEffect(record: AnyRecord | undefined, effect: Effect): AnyRecord | undefined {
  switch (effect.type) {
    case 'insert':
      return record ?? effect.record;
    case 'update':
      return record && { ...record, ...effect.fields };
    case 'delete':
      return undefined;
  }
}

/** True when later names a record or an upload that earlier creates. */
export function dependsOn(later: Mutation, earlier: Mutation): boolean {
  const request = later.path + JSON.stringify(later.body);
  return (
    earlier.effects.some(({ type, id }) => type === 'insert' && request.includes(id)) ||
    (earlier.uploads ?? []).some(({ key }) => request.includes(key))
  );
}

/** True when later may not overtake earlier while earlier waits for Undo or an upload. */
export function mustFollow(later: Mutation, earlier: Mutation): boolean {
  const isSameGroup = later.orderGroup !== undefined && later.orderGroup === earlier.orderGroup;
  const hasRelatedEffect = earlier.effects.some((first) =>
    later.effects.some(
      (second) =>
        first.id === second.id ||
        // The delete may free the slot, under a tier limit, that the insert needs.
        (first.type === 'delete' &&
          second.type === 'insert' &&
          first.collection === second.collection),
    ),
  );
  return isSameGroup || hasRelatedEffect || dependsOn(later, earlier);
}
