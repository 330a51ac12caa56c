import { setUpInMemoryApi } from '@dev/testing/network';
import { buildCreate, getTitles, openReplica, refuseRequestsWith } from '@dev/testing/replica';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import type { Replica } from './Replica';

import { useConnection } from '@/store/connection';

const server = setUpInMemoryApi();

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

test('reopens with the changes and removals of a delta', async () => {
  const replica = await storeLists(3);
  server.api.setRecord('lists', '0', null);
  server.api.setRecord('lists', '2', { title: 'Changed' });

  await replica.pull();

  expect(getTitles(await openReplica())).toEqual(['List', 'Changed']);
});

test('is replaced by a snapshot when damaged, and the queue stays', async () => {
  const before = await storeLists(2);
  refuseRequestsWith(server.api, 'Queued', 503);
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
