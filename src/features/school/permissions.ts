import type { Member } from '@/lib/api/types';
import { hasRole, isParent } from '@/lib/roles';

export function canSeeSchool(member: Member): boolean {
  return isParent(member) || (hasRole(member, 'child') && !!member.permissions?.school_visible);
}

export function getSchoolChildren(viewer: Member, activeMembers: readonly Member[]): Member[] {
  if (!canSeeSchool(viewer)) return [];
  return isParent(viewer) ? activeMembers.filter((member) => hasRole(member, 'child')) : [viewer];
}
