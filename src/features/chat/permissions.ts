import type { Message, Thread } from './types';

import type { Member } from '@/lib/api/types';
import { hasRole, isHouseholdAdult, isParent } from '@/lib/roles';

/** A parent decides whether this member has chat, and whom they may message. */
export function isRestricted(member: Member): boolean {
  return hasRole(member, 'child', 'service_worker');
}

/** For the signed-in member: other members' permissions reach only parents. */
export function hasChat(member: Member): boolean {
  if (isRestricted(member)) return member.permissions?.chat_enabled ?? false;
  return isHouseholdAdult(member);
}

export function canDeleteMessage(member: Member, message: Message, thread: Thread): boolean {
  return message.sender_id === member.id || (thread.is_family && isParent(member));
}
