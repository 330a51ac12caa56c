import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../interfaces/documents';

const ARCHIVE_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export function createDocuments(): Documents {
  return {
    async pickDocument() {
      // No type filter: many Android providers report an .ics file as application/octet-stream.
      const asset = (await getDocumentAsync()).assets?.[0];
      return asset ? { name: asset.name, content: new File(asset.uri) } : null;
    },

    async shareArchive({ url, headers, fileName }) {
      // The receiving app reads the file after the sheet closes, so it stays until the next call.
      deleteCacheDirectory(ARCHIVE_DIRECTORY_NAME);
      const directory = new Directory(Paths.cache, ARCHIVE_DIRECTORY_NAME);
      directory.create();
      const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
      await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    },

    async deleteCopies() {
      deleteCacheDirectory(ARCHIVE_DIRECTORY_NAME);
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
