/** Turns a tap on a reminder or push into navigation. */
import { useEffect } from 'react';
import { create } from 'zustand';

import { markRead } from './mutations';
import { presentNotification, usePresenters } from './presentation';
import { sortNewestFirst } from './selectors';

import { i18n } from '@/i18n';
import { type Destination, openDestination } from '@/lib/navigation';
import { switchFamily } from '@/lib/session';
import type { Replica } from '@/lib/sync/Replica';
import { getRecords } from '@/lib/sync/records';
import type { PushAction, PushMessage, RemotePush } from '@/platform/interfaces/push';
import { useReplica } from '@/store/records';
import { useSession } from '@/store/session';

/** A push names a record that the phone may not have yet, so a tap waits this long for a pull. */
const PULL_TIMEOUT_MS = 3000;

const usePendingTap = create<{ tap: { familyId: string; destination: Destination } | null }>(
  () => ({ tap: null }),
);

export function findReplica(familyId: string): Replica | undefined {
  return useSession.getState().replicas.find((replica) => replica.familyId === familyId);
}

function pullWithTimeout(replica: Replica): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PULL_TIMEOUT_MS);
    void replica.pull().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Marks the push's inbox row as read, if it has one, and returns where it leads. */
function readPush(push: RemotePush, replica: Replica): Destination {
  const { tables } = replica.store.getState();
  const notification = sortNewestFirst(getRecords(tables, 'notifications')).find(
    ({ type, ref_id }) => type === push.type && ref_id === push.ref_id,
  );
  if (notification) markRead(notification, replica);
  const { presenters } = usePresenters.getState();
  const fields = notification ?? { ...push, actor_id: null, params: {} };
  return presentNotification(fields, { presenters, tables, t: i18n.t }).destination;
}

export async function openMessage(message: PushMessage, action: PushAction): Promise<void> {
  const { familyId } = message;
  const replica = findReplica(familyId);
  if (!replica) return;
  if (useSession.getState().activeFamilyId !== familyId) await switchFamily(familyId);

  let destination: Destination;
  if (message.origin === 'local') {
    const { reminder } = message;
    destination = (action === 'markTaken' && reminder.markTakenDestination) || reminder.destination;
    void replica.pull();
  } else {
    await pullWithTimeout(replica);
    destination = readPush(message.push, replica);
  }
  usePendingTap.setState({ tap: { familyId, destination } });
}

export function discardPendingTap(): void {
  usePendingTap.setState({ tap: null });
}

/** Mounts with a family's screens, so it navigates only once they exist. */
export function PendingTapNavigator() {
  const { familyId } = useReplica();
  const tap = usePendingTap((state) => state.tap);
  useEffect(() => {
    if (tap?.familyId !== familyId) return;
    discardPendingTap();
    openDestination(tap.destination);
  }, [tap, familyId]);
  return null;
}
