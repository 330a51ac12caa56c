import type { Documents } from '@/platform/interfaces/documents';

export const fakeDocuments: Documents = {};
