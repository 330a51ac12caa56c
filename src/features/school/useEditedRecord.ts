import { useState } from 'react';

import type { SchoolCollection, SchoolEditorParams } from './types';

import { isParent } from '@/lib/roles';
import type { RecordOf } from '@/lib/sync/records';
import { useCurrentMember, useRecord } from '@/store/records';

/** record stays as it was on opening, so that a sync neither resets the form nor counts as an edit. */
export function useEditedRecord<C extends SchoolCollection>(
  collection: C,
  { recordId }: SchoolEditorParams,
): { record: RecordOf<C> | undefined; isAvailable: boolean } {
  const [record] = useState(useRecord(collection, recordId));
  const canEdit = isParent(useCurrentMember());
  return { record, isAvailable: canEdit && (recordId === undefined || record !== undefined) };
}
