import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';

import { createFakeServices, fakeControls } from '../fakeServices';

import { buildFamily, buildMember, type Records } from './records';

import { createApp } from '@/App';
import type { Family, Member } from '@/lib/api/types';
import { type Destination, openDestination } from '@/lib/navigation';
import { RecordCache } from '@/lib/sync/RecordCache';
import { StorageScope } from '@/lib/sync/storage';
import type { Services } from '@/platform/services';
import { dismissConfirmation } from '@/store/confirmation';
import { getActiveReplica, useSession } from '@/store/session';
import { hideToast } from '@/store/toast';

interface RenderOptions {
  /** The signed-in member. A parent who owns the family by default. */
  member?: Member;
  family?: Family;
  /** Cached records besides the family and the member. */
  records?: Records;
  destination?: Destination;
  services?: Partial<Services>;
}

afterEach(async () => {
  await Promise.all(useSession.getState().replicas.map((replica) => replica.close()));
  useSession.setState(useSession.getInitialState());
  hideToast();
  dismissConfirmation();
});

/** Stores what a phone holds after signing in and a first sync. */
export async function storeSession(
  member: Member,
  family: Family,
  records: Records,
): Promise<void> {
  const memberships = [{ member_id: member.id, family_id: family.id, family_name: family.name }];
  const me = { id: member.user_id, username: 'amina@example.com', locale: 'en', memberships };
  await AsyncStorage.multiSet([
    ['session/v1', JSON.stringify({ me, activeFamilyId: family.id })],
    ['dev/secure/tokens', JSON.stringify({ access_token: 'access', refresh_token: 'refresh' })],
  ]);
  const prefix = `family/${me.id}/${family.id}/cache/${member.id}/`;
  const cache = new RecordCache(new StorageScope(AsyncStorage, prefix));
  const members = [member, ...(records.members ?? []).filter(({ id }) => id !== member.id)];
  cache.applyChanges({
    cursor: '1.1',
    revision: 1,
    is_snapshot: true,
    removed_ids: [],
    records: { ...records, families: [family], members },
  });
  await cache.save();
}

/** Starts the whole app offline from a stored cache. Writes stay in the returned replica's queue. */
export async function renderApp(options: RenderOptions = {}) {
  const { member = buildMember(), records = {}, destination } = options;
  const family = options.family ?? buildFamily({ owner_user_id: member.user_id! });
  await storeSession(member, family, records);
  fakeControls.network.setOffline(true);
  const App = createApp({ ...createFakeServices('http://127.0.0.1'), ...options.services });
  render(<App />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  if (destination) await act(async () => openDestination(destination));
  return { member, family, replica: getActiveReplica() };
}
