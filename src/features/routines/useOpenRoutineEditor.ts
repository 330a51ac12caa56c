import { openDestination } from '@/lib/navigation';
import { ensureCapacity } from '@/lib/tiers';
import { useFamily, useRecords } from '@/store/records';

/** Returns a function that opens the editor, or the Subscription screen at the tier's limit. */
export function useOpenRoutineEditor(assigneeId: string | null): () => void {
  const family = useFamily();
  const routineCount = useRecords('routines').length;
  return () => {
    if (!ensureCapacity(family, 'routines', routineCount)) return;
    openDestination({ name: 'RoutineEditor', params: { assigneeId: assigneeId ?? undefined } });
  };
}
