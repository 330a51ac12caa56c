import type { Note } from './types';

import type { Member } from '@/lib/api/types';
import { isHouseholdAdult, isParent } from '@/lib/roles';

export function canWriteNotes(member: Member): boolean {
  return member.status === 'active' && isHouseholdAdult(member);
}

/** Parents take over a shared note once its author can no longer change it. */
export function canEditNote(member: Member, note: Note, author: Member | undefined): boolean {
  return author && canWriteNotes(author) ? note.author_id === member.id : isParent(member);
}
