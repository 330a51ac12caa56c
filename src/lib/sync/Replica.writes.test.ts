import { FAMILY_ID, setUpInMemoryApi } from '@dev/testing/network';
import {
  buildCreate,
  buildMutation,
  buildRename,
  getTitles,
  openReplica,
  refuseRequestsWith,
} from '@dev/testing/replica';
import { waitFor } from '@testing-library/react-native';

import { deleteEffect } from './mutation';
import { createTransport } from './transport';

import { useConnection } from '@/store/connection';

const server = setUpInMemoryApi();

function getServerTitles(): string[] {
  return server.api.getRecords('lists').map((record) => (record as { title: string }).title);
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
    refuseRequestsWith(server.api, 'Groceries', status);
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
    refuseRequestsWith(server.api, 'Refused', 403);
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
    refuseRequestsWith(server.api, 'Refused', 403);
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
    refuseRequestsWith(server.api, 'Groceries', 500);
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
