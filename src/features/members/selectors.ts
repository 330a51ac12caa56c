import type { Invite } from './roles';

import type { Family, Member, Role } from '@/lib/api/types';
import { isOwner } from '@/lib/roles';
import { getRecords, getTable, type Tables } from '@/lib/sync/records';
import { compareTimestamps } from '@/lib/timestamps';

const ROLES_BY_GROUP = {
  adults: ['parent', 'co_parent', 'adult'],
  children: ['child'],
  helpers: ['service_worker', 'observer'],
  pets: ['pet'],
} satisfies Record<string, Role[]>;

type MemberGroup = keyof typeof ROLES_BY_GROUP;

/** One of the user's families, as its cache describes it. */
export interface Membership {
  family: Family;
  member: Member;
  activeMembers: Member[];
}

/** Groups without members are left out. */
export function groupMembers(members: readonly Member[]): [MemberGroup, Member[]][] {
  return (Object.entries(ROLES_BY_GROUP) as [MemberGroup, Role[]][])
    .map(([group, roles]): [MemberGroup, Member[]] => [
      group,
      members.filter(({ role }) => roles.includes(role)),
    ])
    .filter(([, groupedMembers]) => groupedMembers.length > 0);
}

/** Removed children whose health and school records are still stored. */
export function selectErasableChildren(members: readonly Member[]): Member[] {
  return members.filter(
    ({ role, status, is_deleted }) => role === 'child' && status === 'removed' && !is_deleted,
  );
}

export function isInviteOpen(invite: Invite, now: Date): boolean {
  return invite.used_by_member_id === null && Date.parse(invite.expires_at) > now.getTime();
}

/** Newest first. */
export function selectOpenInvites(invites: readonly Invite[], now: Date): Invite[] {
  return invites
    .filter((invite) => isInviteOpen(invite, now))
    .sort((first, second) => compareTimestamps(second.expires_at, first.expires_at));
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Null before the family's first sync. */
export function selectMembership(tables: Tables, memberId: string): Membership | null {
  const [family] = getRecords(tables, 'families');
  const member = getTable(tables, 'members').get(memberId);
  if (!family || !member) return null;
  const activeMembers = getRecords(tables, 'members').filter(({ status }) => status === 'active');
  return { family, member, activeMembers };
}

/** An owner cannot delete their account while the family has other members. */
export function requiresTransfer({ family, member, activeMembers }: Membership): boolean {
  return isOwner(member, family) && activeMembers.length > 1;
}
