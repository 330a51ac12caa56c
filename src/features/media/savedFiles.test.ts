import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { eraseAllImages, eraseFamilyImages, sweepOldFiles } from './savedFiles';

import { getMediaFileName, parseMediaFileName } from '@/lib/api/media';
import { getServices } from '@/platform/services';

const HOUR_MS = 60 * 60 * 1000;

async function saveFile(familyId = 'home'): Promise<string> {
  const key = randomUUID();
  const image = { uri: 'file:///picked.jpg', width: 4, height: 3 };
  await getServices().images.saveFile(getMediaFileName(familyId, key), image);
  return key;
}

function storeReference(scope: string, key: string): Promise<void> {
  return AsyncStorage.setItem(`family/user/home/${scope}/entry`, JSON.stringify({ key }));
}

function listSavedKeys(): string[] {
  return getServices()
    .images.listFiles()
    .map(({ name }) => parseMediaFileName(name).key);
}

beforeEach(eraseAllImages);
afterEach(() => jest.restoreAllMocks());

test('an unreferenced file stays for a day', async () => {
  const key = await saveFile();

  await sweepOldFiles(Date.now() + 23 * HOUR_MS);

  expect(listSavedKeys()).toEqual([key]);
});

test('a file that only a synced record names is swept after a day', async () => {
  await storeReference('cache', await saveFile());

  await sweepOldFiles(Date.now() + 25 * HOUR_MS);

  expect(listSavedKeys()).toEqual([]);
});

test.each(['queue', 'draft'])('a file that the %s names is never swept', async (scope) => {
  const key = await saveFile();
  await storeReference(scope, key);

  await sweepOldFiles(Date.now() + 1000 * HOUR_MS);

  expect(listSavedKeys()).toEqual([key]);
});

test('sign-out keeps only the files of a queue that was kept', async () => {
  await saveFile();
  const unsentKey = await saveFile();
  await storeReference('queue', unsentKey);

  await eraseAllImages();

  expect(listSavedKeys()).toEqual([unsentKey]);
});

test('the end of a membership deletes only that family’s files', async () => {
  await saveFile('home');
  const otherKey = await saveFile('grandparents');

  await eraseFamilyImages('home');

  expect(listSavedKeys()).toEqual([otherKey]);
});

test.each([
  ['sign-out', eraseAllImages],
  ['the end of a membership', () => eraseFamilyImages('home')],
])('%s clears the download caches', async (_name, eraseImages) => {
  const clearCaches = jest.spyOn(getServices().images, 'clearCaches');

  await eraseImages();

  expect(clearCaches).toHaveBeenCalledTimes(1);
});
