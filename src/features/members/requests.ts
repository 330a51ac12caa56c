/** Membership changes need a connection, so they bypass the queue. */
import { randomUUID } from 'expo-crypto';

import type { InviteRole } from './roles';

import { callApi } from '@/lib/api/client';
import type { FamilyPath, FamilyRoute, Method, RequestBody, Schemas } from '@/lib/api/types';
import { getActiveReplica } from '@/store/session';

/** Writes to the open family, and resolves once the store shows the result. */
export async function sendFamilyWrite<M extends Method, Route extends FamilyRoute>(
  method: M,
  route: Route,
  { id = '', body }: { id?: string; body?: RequestBody<FamilyPath<Route>, M> } = {},
): Promise<void> {
  const replica = getActiveReplica();
  const path = `/api/v1/families/{family_id}/${route}` as FamilyPath<Route>;
  await callApi(method, path, { params: { family_id: replica.familyId, id }, body });
  await replica.pull();
}

export async function updateFamily(body: Schemas['PatchedFamilyRequest']): Promise<void> {
  const replica = getActiveReplica();
  const params = { family_id: replica.familyId };
  await callApi('patch', '/api/v1/families/{family_id}', { params, body });
  await replica.pull();
}

/** Returns the invite's id. With memberId, the invite gives that child a login. */
export async function createInvite(role: InviteRole, memberId?: string): Promise<string> {
  const id = randomUUID();
  await sendFamilyWrite('post', 'invites', { body: { id, role, member_id: memberId } });
  return id;
}
