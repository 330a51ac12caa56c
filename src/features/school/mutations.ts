import { randomUUID } from 'expo-crypto';

import type { SchoolCollection } from './types';

import { i18n } from '@/i18n';
import { deleteRecord } from '@/store/mutations';

export function buildNewRecordFields(childId: string) {
  return { id: randomUUID(), child_id: childId, created_at: new Date().toISOString() };
}

export function deleteSchoolRecord(collection: SchoolCollection, id: string, name: string): void {
  deleteRecord(collection, id, { label: name, undoMessage: i18n.t('common.deleted', { name }) });
}
