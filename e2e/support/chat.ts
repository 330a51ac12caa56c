import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/lib/api/types';

import { callAs, type MemberName, type TestFamily } from './family';

function hasExactly(family: TestFamily, memberIds: string[], names: MemberName[]): boolean {
  return (
    memberIds.length === names.length &&
    names.every((name) => memberIds.includes(family.members[name].id))
  );
}

/** The direct thread of two members, or the family thread when none are given. */
export async function getThreadId(family: TestFamily, ...names: MemberName[]): Promise<string> {
  const page = await callAs(family, names[0] ?? 'parent', 'GET', 'threads');
  const threads: Schemas['Thread'][] = page.results;
  return threads.find(({ member_ids }) => hasExactly(family, member_ids, names))!.id;
}

export async function postMessage(
  family: TestFamily,
  sender: MemberName,
  threadId: string,
  text: string,
): Promise<void> {
  await callAs(family, sender, 'POST', 'messages', { id: randomUUID(), thread_id: threadId, text });
}

export async function setPermission(
  family: TestFamily,
  names: [MemberName, MemberName],
  isAllowed: boolean,
): Promise<void> {
  const route = 'direct-message-permissions';
  const page = await callAs(family, 'parent', 'GET', route);
  const permissions: Schemas['DirectMessagePermission'][] = page.results;
  const { id } = permissions.find(({ member_ids }) => hasExactly(family, member_ids, names))!;
  await callAs(family, 'parent', 'PATCH', `${route}/${id}`, { is_allowed: isAllowed });
}
