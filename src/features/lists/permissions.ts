import type { List } from './types';

import type { Member } from '@/lib/api/types';
import { hasRole, isHouseholdAdult, isHouseholdMember, isParent } from '@/lib/roles';

/** Also allows creating a list. */
export function canEditItems(member: Member): boolean {
  return isHouseholdAdult(member);
}

export function canAddAndCheck(member: Member): boolean {
  return isHouseholdMember(member) || hasRole(member, 'service_worker');
}

export function canManageList(member: Member, list: List): boolean {
  return isParent(member) || (hasRole(member, 'adult') && list.created_by_id === member.id);
}

/** For showing who shares a list. The server decides who receives it. */
export function isInAudience(member: Member, list: List): boolean {
  if (member.user_id === null) return false;
  if (isParent(member) || list.shared_with_ids.includes(member.id)) return true;
  return isHouseholdMember(member) && (list.is_family_visible || list.created_by_id === member.id);
}
