import type { Member, Role } from '@/lib/api/types';
import { hasRole, isParent } from '@/lib/roles';

const ROLE_ORDER: Role[] = [
  'child',
  'parent',
  'co_parent',
  'pet',
  'adult',
  'observer',
  'service_worker',
];

export function canSeeHealth(member: Member): boolean {
  const isGranted = hasRole(member, 'adult', 'child') && !!member.permissions?.health_visible;
  return isParent(member) || isGranted;
}

/** The members whose health screen viewer may open: firstMemberId, then children, then the rest. */
export function getHealthMembers(
  viewer: Member,
  activeMembers: readonly Member[],
  firstMemberId?: string,
): Member[] {
  if (!canSeeHealth(viewer)) return [];
  if (hasRole(viewer, 'child')) return [viewer];
  const getRank = ({ id, role }: Member) => (id === firstMemberId ? -1 : ROLE_ORDER.indexOf(role));
  return [...activeMembers].sort((first, second) => getRank(first) - getRank(second));
}
