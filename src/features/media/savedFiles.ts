import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseMediaFileName } from '@/lib/api/media';
import { getServices } from '@/platform/services';

// An open editor holds its photo in memory only, where no sweep can see it.
const UNREFERENCED_RETENTION_MS = 24 * 60 * 60 * 1000;
const UNSENT_KEY_PATTERN = /^family\/[^/]+\/[^/]+\/(queue|draft)\//;

/** Reads storage and not the open replicas: a signed-out user can have unsent writes too. */
async function readUnsentText(): Promise<string> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => UNSENT_KEY_PATTERN.test(key));
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value).join();
}

/** Deletes the files that match, unless a queued or failed mutation or a draft names them. */
async function deleteUnreferencedFiles(
  isMatch: (file: { name: string; savedAt: number }) => boolean,
): Promise<void> {
  const { images } = getServices();
  if (!images.listFiles().some(isMatch)) return;
  const unsentText = await readUnsentText();
  for (const { name } of images.listFiles().filter(isMatch)) {
    if (!unsentText.includes(parseMediaFileName(name).key)) images.deleteFile(name);
  }
}

export function sweepOldFiles(now = Date.now()): Promise<void> {
  return deleteUnreferencedFiles(({ savedAt }) => now - savedAt > UNREFERENCED_RETENTION_MS);
}

/** The download caches cannot be cleared by family, so other families' images load again. */
export async function eraseFamilyImages(familyId: string): Promise<void> {
  await getServices().images.clearCaches();
  await deleteUnreferencedFiles(({ name }) => parseMediaFileName(name).familyId === familyId);
}

/** Runs after the queue and drafts were erased or kept. Their files follow them. */
export async function eraseAllImages(): Promise<void> {
  await getServices().images.clearCaches();
  await deleteUnreferencedFiles(() => true);
}
