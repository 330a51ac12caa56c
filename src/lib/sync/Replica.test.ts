import { randomUUID } from 'node:crypto';

import { FAMILY_ID, setUpInMemoryApi } from '@dev/testing/network';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { Replica, type ReplicaOptions } from './Replica';
import { deleteEffect, type Mutation, updateEffect } from './mutation';
import { getRecords } from './records';
import { createTransport } from './transport';

import { useConnection } from '@/store/connection';

const server = setUpInMemoryApi();
const openReplicas: Replica[] = [];

afterEach(() => Promise.all(openReplicas.splice(0).map((replica) => replica.close())));

async function openReplica(options: Partial<ReplicaOptions> = {}): Promise<Replica> {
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

function buildMutation(fields: Pick<Mutation, 'method' | 'path'> & Partial<Mutation>): Mutation {
  return { key: randomUUID(), effects: [], label: '', createdAt: Date.now(), ...fields };
}

function buildCreate(title: string, fields: Partial<Mutation> = {}): Mutation {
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

function buildRename(id: string, title: string): Mutation {
  const effects = [updateEffect('lists', id, { title })];
  return buildMutation({
    method: 'patch',
    path: `lists/${id}`,
    body: { title },
    effects,
    label: title,
  });
}

function getTitles(replica: Replica): string[] {
  return getRecords(replica.store.getState().tables, 'lists').map(({ title }) => title);
}

function getServerTitles(): string[] {
  return server.api.getRecords('lists').map((record) => (record as { title: string }).title);
}

function refuseRequestsWith(text: string, status: number, code?: string): void {
  server.api.findFault = ({ body }) =>
    body.includes(text) ? { type: 'refuse', status, code } : undefined;
}

describe('the queue', () => {
  test('shows a write in the same frame', async () => {
    const replica = await openReplica();

    replica.enqueue(buildCreate('Groceries'));

    expect(getTitles(replica)).toEqual(['Groceries']);
  });

  test('sends writes made offline in order after a restart', async () => {
    useConnection.setState({ isConnected: false });
    const before = await openReplica();
    before.enqueue(buildCreate('Groceries'));
    before.enqueue(buildRename('id-Groceries', 'Food'));
    await before.close();
    useConnection.setState({ isConnected: true });

    const after = await openReplica();
    await after.synchronize();

    expect(getServerTitles()).toEqual(['Food']);
    expect(after.store.getState().pendingIds.size).toBe(0);
  });

  test('creates one record when the response to a committed create is dropped', async () => {
    const replica = await openReplica();
    server.api.findFault = () => ({ type: 'drop' });
    replica.enqueue(buildCreate('Groceries'));
    await replica.synchronize();
    server.api.findFault = () => undefined;

    await replica.synchronize();

    expect(getServerTitles()).toEqual(['Groceries']);
    expect(replica.store.getState().failedWrites).toEqual([]);
  });

  test('keeps cached rows visible and editable while requests hang', async () => {
    server.api.setRecord('lists', 'a', { title: 'Groceries' });
    const replica = await openReplica();
    await replica.pull();
    server.api.findFault = () => ({ type: 'delay', until: new Promise(() => {}) });
    void replica.pull();

    replica.enqueue(buildRename('a', 'Food'));

    expect(getTitles(replica)).toEqual(['Food']);
  });

  test.each([429, 502, 503, 504])('keeps a write after a %i', async (status) => {
    const replica = await openReplica();
    refuseRequestsWith('Groceries', status);
    replica.enqueue(buildCreate('Groceries'));

    await replica.synchronize();

    expect(replica.store.getState().unsentMutations).toHaveLength(1);
  });

  test('never shows an acknowledged write as undone by an earlier pull', async () => {
    server.api.setRecord('lists', 'a', { title: 'Old' });
    const replica = await openReplica();
    let releasePull = () => {};
    const until = new Promise<void>((resolve) => (releasePull = resolve));
    server.api.findFault = ({ method }) =>
      method === 'GET' ? { type: 'delay', until } : undefined;
    void replica.pull();
    await waitFor(() => expect(server.api.requests).toHaveLength(1));
    replica.enqueue(buildRename('a', 'New'));
    await waitFor(() => expect(replica.store.getState().unsentMutations).toEqual([]));
    const shownTitles = new Set<string>();
    replica.store.subscribe(() => getTitles(replica).forEach((title) => shownTitles.add(title)));

    releasePull();
    await replica.synchronize();

    expect([...shownTitles]).toEqual(['New']);
  });

  test('lets other writes pass a delete that waits for Undo', async () => {
    server.api.setRecord('lists', 'a', { title: 'Deleted' });
    server.api.setRecord('lists', 'b', { title: 'Old' });
    const replica = await openReplica();
    const effects = [deleteEffect('lists', 'a')];
    replica.enqueue(
      buildMutation({ method: 'delete', path: 'lists/a', effects, sendAfter: Date.now() + 60_000 }),
    );
    replica.enqueue(buildRename('b', 'New'));

    await replica.synchronize();

    expect(getServerTitles()).toEqual(['Deleted', 'New']);
  });

  test('holds up only the record that waits for its upload', async () => {
    const transport = {
      ...createTransport(FAMILY_ID),
      uploadFile: () => Promise.reject(new Error()),
    };
    const replica = await openReplica({ transport });
    replica.enqueue(buildCreate('Photo', { uploads: [{ key: 'key', uri: 'file:///photo.jpg' }] }));
    replica.enqueue(buildRename('id-Photo', 'Renamed'));
    replica.enqueue(buildCreate('Text'));

    await replica.synchronize();

    expect(getServerTitles()).toEqual(['Text']);
    expect(replica.store.getState().unsentMutations).toHaveLength(2);
  });

  test('counts a 404 as success for a delete', async () => {
    const replica = await openReplica();
    replica.enqueue(buildMutation({ method: 'delete', path: 'lists/gone', ignoresNotFound: true }));

    await replica.synchronize();

    expect(replica.store.getState()).toMatchObject({ unsentMutations: [], failedWrites: [] });
  });
});

describe('a refused write', () => {
  test('keeps its reason and content, and the ten behind it arrive', async () => {
    const replica = await openReplica();
    const expectedTitles = Array.from({ length: 10 }, (_, index) => `List ${index}`);
    refuseRequestsWith('Refused', 403);
    ['Refused', ...expectedTitles].forEach((title) => replica.enqueue(buildCreate(title)));

    await replica.synchronize();

    expect(getServerTitles()).toEqual(expectedTitles);
    expect(replica.store.getState().failedWrites).toMatchObject([
      { error: { message: 'Refused with 403' }, mutations: [{ label: 'Refused' }] },
    ]);
  });

  test('is retried with its dependents, after a restart too', async () => {
    const before = await openReplica();
    const create = buildCreate('Refused');
    refuseRequestsWith('Refused', 403);
    before.enqueue(create);
    before.enqueue(buildRename('id-Refused', 'Renamed'));
    await before.synchronize();
    await before.close();
    server.api.findFault = () => undefined;
    const after = await openReplica();

    after.retryFailed(create.key);
    await after.synchronize();

    expect(getServerTitles()).toEqual(['Renamed']);
  });

  test('is the result of a third 500', async () => {
    const replica = await openReplica();
    refuseRequestsWith('Groceries', 500);
    replica.enqueue(buildCreate('Groceries'));

    for (let attempt = 0; attempt < 3; attempt++) await replica.synchronize();

    expect(replica.store.getState().failedWrites).toHaveLength(1);
  });

  test('is the result of outliving its idempotency key', async () => {
    const replica = await openReplica();
    replica.enqueue(buildCreate('Groceries', { createdAt: Date.now() - 91 * 86_400_000 }));

    await replica.synchronize();

    expect(replica.store.getState().failedWrites).toMatchObject([
      { error: { code: 'mutation_expired' } },
    ]);
  });
});

describe('the cache', () => {
  async function storeLists(count: number): Promise<Replica> {
    for (let index = 0; index < count; index++)
      server.api.setRecord('lists', `${index}`, { title: 'List' });
    const replica = await openReplica();
    await replica.pull();
    return replica;
  }

  test('opens without the network', async () => {
    await storeLists(200);
    useConnection.setState({ isConnected: false });

    expect(getTitles(await openReplica())).toHaveLength(200);
  });

  test('rewrites one shard and the manifest for one change', async () => {
    const replica = await storeLists(200);
    server.api.setRecord('lists', '100', { title: 'Changed' });
    jest.mocked(AsyncStorage.multiSet).mockClear();

    await replica.pull();

    const keys = jest
      .mocked(AsyncStorage.multiSet)
      .mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(keys.map((key) => key.split('/').pop())).toEqual(['1', 'manifest']);
  });

  test('is replaced by a snapshot when damaged, and the queue stays', async () => {
    const before = await storeLists(2);
    refuseRequestsWith('Queued', 503);
    before.enqueue(buildCreate('Queued'));
    await before.close();
    await AsyncStorage.setItem(`${before.storagePrefix}cache/member/0`, '{"damaged');

    const after = await openReplica();
    await after.pull();

    expect(getTitles(after)).toEqual(['List', 'List', 'Queued']);
  });

  test('drops paged-in history that the feed removes', async () => {
    const replica = await storeLists(0);
    replica.addHistory('lists', [{ id: 'old' }]);
    server.api.setRecord('lists', 'old', null);

    await replica.pull();

    expect(getTitles(replica)).toEqual([]);
  });

  test('stores nothing from a pull that ends after the family was erased', async () => {
    server.api.setRecord('lists', 'a', { title: 'Private' });
    const replica = await openReplica();
    let releasePull = () => {};
    const until = new Promise<void>((resolve) => (releasePull = resolve));
    server.api.findFault = () => ({ type: 'delay', until });
    const pull = replica.pull();
    await waitFor(() => expect(server.api.requests).toHaveLength(1));

    await replica.erase({ keepsUnsent: false });
    releasePull();
    await pull;

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
