import type { CalendarEvent } from './types';

import type { Member } from '@/lib/api/types';
import { hasRole, isHouseholdAdult, isParent } from '@/lib/roles';

export function canCreateEvents(member: Member): boolean {
  return isHouseholdAdult(member);
}

export function canEditEvent(member: Member, event: CalendarEvent): boolean {
  return isParent(member) || (hasRole(member, 'adult') && event.created_by_id === member.id);
}
