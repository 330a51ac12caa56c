/** A replica of the in-memory API's family, and writes to its lists. */
import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { InMemoryApi } from '../inMemoryApi';

import { FAMILY_ID } from './network';

import { Replica, type ReplicaOptions } from '@/lib/sync/Replica';
import { type Mutation, updateEffect } from '@/lib/sync/mutation';
import { getRecords } from '@/lib/sync/records';
import { createTransport } from '@/lib/sync/transport';

const openReplicas: Replica[] = [];

afterEach(() => Promise.all(openReplicas.splice(0).map((replica) => replica.close())));

export async function openReplica(options: Partial<ReplicaOptions> = {}): Promise<Replica> {
  const replica = new Replica({
    userId: 'user',
    familyId: FAMILY_ID,
    memberId: 'member',
    storage: AsyncStorage,
    transport: createTransport(FAMILY_ID),
    onWriteRefused: jest.fn(),
    onMembershipEnded: jest.fn(),
    onStorageError: jest.fn(),
    ...options,
  });
  openReplicas.push(replica);
  await replica.load();
  return replica;
}

export function buildMutation(
  fields: Pick<Mutation, 'method' | 'path'> & Partial<Mutation>,
): Mutation {
  return { key: randomUUID(), effects: [], label: '', createdAt: Date.now(), ...fields };
}

export function buildCreate(title: string, fields: Partial<Mutation> = {}): Mutation {
  const record = { id: `id-${title}`, title };
  const effects = [{ type: 'insert', collection: 'lists', id: record.id, record } as const];
  return buildMutation({
    method: 'post',
    path: 'lists',
    body: record,
    effects,
    label: title,
    ...fields,
  });
}

export function buildRename(id: string, title: string): Mutation {
  const effects = [updateEffect('lists', id, { title })];
  return buildMutation({
    method: 'patch',
    path: `lists/${id}`,
    body: { title },
    effects,
    label: title,
  });
}

export function getTitles(replica: Replica): string[] {
  return getRecords(replica.store.getState().tables, 'lists').map(({ title }) => title);
}

export function refuseRequestsWith(api: InMemoryApi, text: string, status: number): void {
  api.findFault = ({ body }) => (body.includes(text) ? { type: 'refuse', status } : undefined);
}
