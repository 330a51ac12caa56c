import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { Images, ImageSource, PickedImage } from '../interfaces/images';

// The size that the server keeps.
const MAX_EDGE = 2048;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function launchPicker(source: ImageSource) {
  // The system's photo picker needs no permission.
  if (source === 'library') return ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync(PICKER_OPTIONS) : null;
}

async function encodeDownsized({ uri, width, height }: PickedImage): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE) {
    context.resize(width > height ? { width: MAX_EDGE } : { height: MAX_EDGE });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return new File(result.uri);
}

export function createImages(): Images {
  const directory = new Directory(Paths.document, 'uploads');
  return {
    async pickImage(source) {
      const result = await launchPicker(source);
      return result ? (result.assets?.[0] ?? 'cancelled') : 'denied';
    },
    async takeInterruptedPick() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? (result.assets?.[0] ?? null) : null;
    },
    async saveFile(name, image) {
      const downsized = await encodeDownsized(image);
      const destination = new File(directory, name);
      directory.create({ idempotent: true });
      await downsized.move(destination);
      // The picker's copy is full size, and may hold the location at which it was taken.
      new File(image.uri).delete();
      return destination.uri;
    },
    findFileUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    listFiles: () =>
      (directory.exists ? directory.list() : []).map((file) => ({
        name: file.name,
        savedAt: file.info().modificationTime ?? 0,
      })),
    deleteFile: (name) => new File(directory, name).delete(),
    uploadFile: (uri, { url, fields, ...options }) =>
      new File(uri).upload(url, {
        ...options,
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: fields,
        sessionType: 'foreground',
      }),
    async clearCaches() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
