import type { Documents } from '../interfaces/documents';

export function createDocuments(): Documents {
  return {};
}
