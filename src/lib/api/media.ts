import type { Upload } from '@/lib/sync/mutation';

export function uploadMedia(familyId: string, upload: Upload): Promise<void> {
  return Promise.reject(new Error(`No media route for family ${familyId} and key ${upload.key}`));
}
