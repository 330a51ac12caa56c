import { NetworkError } from './errors';
import { parseResponse, REQUEST_TIMEOUT_MS, requireConnection } from './http';
import { withAccessToken } from './tokens';

import { i18n } from '@/i18n';
import type { Upload } from '@/lib/sync/mutation';
import { getServices } from '@/platform/services';

/** Saved files are found by name, because iOS moves the app's directory with each update. */
export function getMediaFileName(familyId: string, key: string): string {
  return `${familyId}_${key}.jpg`;
}

export function parseMediaFileName(name: string): { familyId: string; key: string } {
  const [familyId = '', key = ''] = name.split(/[_.]/);
  return { familyId, key };
}

export function getMediaUrl(key: string, size: 'full' | 'thumbnail'): string {
  return `${getServices().apiUrl}/api/v1/media/${key}?size=${size}`;
}

/** Times out only after REQUEST_TIMEOUT_MS without progress, so a slow connection can finish. */
async function postFile(uri: string, fields: Record<string, string>, accessToken: string) {
  requireConnection();
  const { apiUrl, images } = getServices();
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await images.uploadFile(uri, {
      url: `${apiUrl}/api/v1/media`,
      headers: { Authorization: `Bearer ${accessToken}`, 'Accept-Language': i18n.language },
      fields,
      signal: controller.signal,
      onProgress() {
        clearTimeout(timer);
        timer = startTimer();
      },
    });
  } catch (error) {
    throw new NetworkError(`Upload got no response: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export async function uploadMedia(familyId: string, { key }: Upload): Promise<void> {
  const uri = getServices().images.findFileUri(getMediaFileName(familyId, key));
  // An earlier attempt may have arrived. If not, the server refuses the mutation and says why.
  if (!uri) return;
  await withAccessToken(async (accessToken) => {
    const { status, body } = await postFile(uri, { key, family_id: familyId }, accessToken);
    parseResponse(status, body);
  });
}
