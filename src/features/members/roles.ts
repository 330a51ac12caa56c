import type { IconName } from '@/components';
import type { Family, Member, Role, Schemas } from '@/lib/api/types';
import { isOwner, isParent } from '@/lib/roles';
import type { AccentName } from '@/theme';

export type Invite = Schemas['Invite'];
export type InviteRole = Invite['role'];
export type PermissionName = keyof Schemas['Permissions'];

export const ROLE_STYLES: Record<Role, { icon: IconName; accent: AccentName }> = {
  parent: { icon: 'home', accent: 'members' },
  co_parent: { icon: 'heart', accent: 'health' },
  adult: { icon: 'person', accent: 'calendar' },
  child: { icon: 'happy', accent: 'notes' },
  service_worker: { icon: 'briefcase', accent: 'routines' },
  observer: { icon: 'eye', accent: 'school' },
  pet: { icon: 'paw', accent: 'rewards' },
};

export const INVITE_ROLES: readonly InviteRole[] = [
  'co_parent',
  'child',
  'adult',
  'service_worker',
  'observer',
  'parent',
];

const ADJUSTABLE_PERMISSIONS: Partial<Record<Role, PermissionName[]>> = {
  adult: ['health_visible'],
  child: ['chat_enabled', 'school_visible', 'health_visible', 'safety_enabled'],
  service_worker: ['chat_enabled'],
};

/** Accurate for parents, who are the only ones to receive another member's username. */
export function hasEmailLogin(member: Member): boolean {
  return member.user_id !== null && member.username === null;
}

export function getAdjustablePermissions(member: Member): PermissionName[] {
  return member.user_id === null ? [] : (ADJUSTABLE_PERMISSIONS[member.role] ?? []);
}

/** The member's own role and those that they can be given. Nobody is changed to child. */
export function getSelectableRoles(member: Member, family: Family): Role[] {
  if (!hasEmailLogin(member) || isOwner(member, family)) return [member.role];
  return INVITE_ROLES.filter((role) => role !== 'child' || role === member.role);
}

export function canEditProfile(member: Member, viewer: Member): boolean {
  return isParent(viewer) || member.id === viewer.id;
}
