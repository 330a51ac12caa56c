/** Signing in and out, and opening one replica per family of the signed-in user. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/i18n';
import { callApi } from '@/lib/api/client';
import { clearTokens, loadTokens, revokeTokens, useTokens } from '@/lib/api/tokens';
import type { Me, Schemas } from '@/lib/api/types';
import { createMutex } from '@/lib/mutex';
import { Replica } from '@/lib/sync/Replica';
import { countUserMutations } from '@/lib/sync/mutation';
import { createTransport } from '@/lib/sync/transport';
import { loadPreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

const SESSION_KEY = 'session/v1';

interface StoredSession {
  me: Me;
  activeFamilyId: string | null;
}

export interface SessionListener {
  onWriteRefused(error: Schemas['Error']): void;
  onStorageError(error: unknown): void;
  onMembershipEnded(familyId: string): void;
  /** The tokens are already gone. keepsUnsent is true when the server ended the session. */
  onSignedOut(options: { keepsUnsent: boolean }): Promise<unknown>;
}

let listener: SessionListener;
let restoration: Promise<void> | null = null;

/** Session changes await storage and the network, so they run one after another. */
const runExclusively = createMutex();

export function configureSession(sessionListener: SessionListener): void {
  listener = sessionListener;
  restoration = null;
}

async function storeSession(): Promise<void> {
  const { me, activeFamilyId } = useSession.getState();
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ me, activeFamilyId }));
}

async function openReplica(userId: string, membership: Schemas['Membership']): Promise<Replica> {
  const familyId = membership.family_id;
  const replica = new Replica({
    userId,
    familyId,
    memberId: membership.member_id,
    storage: AsyncStorage,
    transport: createTransport(familyId),
    onWriteRefused: listener.onWriteRefused,
    onStorageError: listener.onStorageError,
    onMembershipEnded: () => void forgetFamily(familyId),
  });
  await replica.load();
  return replica;
}

/** Makes the open replicas match me.memberships, and erases the families that are gone. */
async function applyMe(me: Me, preferredFamilyId: string | null): Promise<void> {
  const previous = useSession.getState().replicas;
  const replicas = await Promise.all(
    me.memberships.map(
      (membership) =>
        previous.find(({ memberId }) => memberId === membership.member_id) ??
        openReplica(me.id, membership),
    ),
  );
  const active = replicas.find(({ familyId }) => familyId === preferredFamilyId) ?? replicas[0];
  useSession.setState({ isRestored: true, me, replicas, activeFamilyId: active?.familyId ?? null });

  for (const replica of previous.filter((candidate) => !replicas.includes(candidate))) {
    await replica.erase({ keepsUnsent: false });
    listener.onMembershipEnded(replica.familyId);
  }
  for (const replica of replicas) if (!previous.includes(replica)) void replica.synchronize();
  await storeSession();
}

function forgetFamily(familyId: string): Promise<void> {
  return runExclusively(async () => {
    const { me, activeFamilyId } = useSession.getState();
    if (!me) return;
    const memberships = me.memberships.filter(({ family_id }) => family_id !== familyId);
    await applyMe({ ...me, memberships }, activeFamilyId);
  });
}

async function readStoredSession(): Promise<void> {
  const [text] = await Promise.all([AsyncStorage.getItem(SESSION_KEY), loadPreferences()]);
  const stored: StoredSession | null = text ? JSON.parse(text) : null;
  // The iOS keychain survives a reinstall, and AsyncStorage does not.
  await (stored ? loadTokens() : clearTokens());
  if (stored && useTokens.getState().tokens) await applyMe(stored.me, stored.activeFamilyId);
  else useSession.setState({ isRestored: true });
}

/** Opens the stored session, once, without the network. Background tasks await it too. */
export function restoreSession(): Promise<void> {
  restoration ??= runExclusively(readStoredSession).catch((error: unknown) => {
    restoration = null;
    throw error;
  });
  return restoration;
}

let lastMeRequestId = 0;

/** Reloads the user and their memberships, and switches to familyId when it is given. */
export async function refreshMe(familyId?: string): Promise<void> {
  const requestId = ++lastMeRequestId;
  let me = await callApi('get', '/api/v1/me');
  const locale = i18n.language as Me['locale'];
  if (me.locale !== locale) me = await callApi('patch', '/api/v1/me', { body: { locale } });
  await runExclusively(async () => {
    // An older response may predate a join, and would erase the new family.
    const isSuperseded = requestId !== lastMeRequestId && familyId === undefined;
    if (isSuperseded || !useTokens.getState().tokens) return;
    await applyMe(me, familyId ?? useSession.getState().activeFamilyId);
  });
}

export function switchFamily(familyId: string): Promise<void> {
  useSession.setState({ activeFamilyId: familyId });
  return storeSession();
}

/** With keepsUnsent, the queue and drafts stay on the phone until the same user signs in again. */
export function endSession({ keepsUnsent }: { keepsUnsent: boolean }): Promise<void> {
  return runExclusively(async () => {
    const { me, replicas } = useSession.getState();
    if (!me) return;
    useSession.setState({ me: null, replicas: [], activeFamilyId: null });
    await Promise.all(replicas.map((replica) => replica.erase({ keepsUnsent })));
    await revokeTokens();
    await AsyncStorage.removeItem(SESSION_KEY);
    await listener.onSignedOut({ keepsUnsent });
  });
}

export function countUnsentWrites(): number {
  return useSession.getState().replicas.reduce((count, replica) => {
    const { unsentMutations, failedWrites } = replica.store.getState();
    return count + countUserMutations(unsentMutations) + failedWrites.length;
  }, 0);
}
