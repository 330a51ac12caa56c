import { encodeAsJpeg, SAMPLE_PICTURE } from './samplePicture';

import type { Images } from '@/platform/interfaces/images';

const STORAGE_KEY = 'dev/images';

// The preview keeps the files across a reload, so that an offline restart can be tried.
const files = new Map<string, { uri: string; savedAt: number }>(
  JSON.parse(globalThis.localStorage?.getItem(STORAGE_KEY) ?? '[]'),
);

function persistFiles(): void {
  globalThis.localStorage?.setItem(STORAGE_KEY, JSON.stringify([...files]));
}

/** The camera and the library both return the sample picture. */
export const fakeImages: Images = {
  pickImage: async () => SAMPLE_PICTURE,
  takeInterruptedPick: async () => null,
  async saveFile(name, { uri }) {
    files.set(name, { uri, savedAt: Date.now() });
    persistFiles();
    return uri;
  },
  findFileUri: (name) => files.get(name)?.uri ?? null,
  listFiles: () => [...files].map(([name, { savedAt }]) => ({ name, savedAt })),
  deleteFile(name) {
    files.delete(name);
    persistFiles();
  },
  async uploadFile(uri, { url, headers, fields, signal }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', await encodeAsJpeg(uri), 'photo.jpg');
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  },
  // A browser keeps no image cache: the server forbids it.
  clearCaches: async () => undefined,
};
