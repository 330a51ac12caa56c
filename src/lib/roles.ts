import type { Member, Role } from '@/lib/api/types';

export function hasRole(member: Member, ...roles: Role[]): boolean {
  return roles.includes(member.role);
}

export function isParent(member: Member): boolean {
  return hasRole(member, 'parent', 'co_parent');
}

/** Parents, adults and children: the audience of a record with is_family_visible. */
export function isHouseholdMember(member: Member): boolean {
  return isParent(member) || hasRole(member, 'adult', 'child');
}
