import { deleteRecord } from './mutations';

import { i18n } from '@/i18n';
import type { CollectionName } from '@/lib/sync/records';

/** Queues the delete, and shows a message with name and Undo. */
export function deleteWithUndo(collection: CollectionName, id: string, name: string): void {
  deleteRecord(collection, id, { label: name, undoMessage: i18n.t('common.deleted', { name }) });
}
