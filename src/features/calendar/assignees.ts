import type { Occurrence } from './types';

import { getMemberAccent } from '@/components';
import type { Member } from '@/lib/api/types';
import type { Table } from '@/lib/sync/records';
import type { ColorName } from '@/theme';

export function getAssignees(members: Table<'members'>, memberIds: readonly string[]): Member[] {
  return memberIds.flatMap((id) => members.get(id) ?? []);
}

/** The first assignee's colour, or the primary colour for the whole family. */
export function getOccurrenceColor(members: Table<'members'>, occurrence: Occurrence): ColorName {
  const [assignee] = getAssignees(members, occurrence.assigneeIds);
  return assignee ? getMemberAccent(assignee) : 'primary';
}
