import { randomUUID } from 'expo-crypto';

export function buildNewRecordFields(childId: string) {
  return { id: randomUUID(), child_id: childId, created_at: new Date().toISOString() };
}
