import type { Family, Member, Role } from '@/lib/api/types';

export function hasRole(member: Member, ...roles: Role[]): boolean {
  return roles.includes(member.role);
}

export function isParent(member: Member): boolean {
  return hasRole(member, 'parent', 'co_parent');
}

export function isOwner(member: Member, family: Family): boolean {
  return member.user_id === family.owner_user_id;
}

export function isHouseholdAdult(member: Member): boolean {
  return isParent(member) || hasRole(member, 'adult');
}

/** Parents, adults and children: the audience of a record with is_family_visible. */
export function isHouseholdMember(member: Member): boolean {
  return isHouseholdAdult(member) || hasRole(member, 'child');
}
