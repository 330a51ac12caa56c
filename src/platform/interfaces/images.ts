export type ImageSource = 'camera' | 'library';

/** A file in the picker's cache, which the system may purge at any time. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Multipart fields besides the one named `file`. */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(): void;
}

/** The picker, the saved files that wait for upload, and the caches of downloaded images. */
export interface Images {
  pickImage(source: ImageSource): Promise<PickedImage | 'cancelled' | 'denied'>;
  /** The result of a pick during which Android destroyed the activity. Returned once. */
  takeInterruptedPick(): Promise<PickedImage | null>;
  /** Stores a downsized JPEG that survives a restart, and returns its URI. */
  saveFile(name: string, image: PickedImage): Promise<string>;
  findFileUri(name: string): string | null;
  listFiles(): { name: string; savedAt: number }[];
  deleteFile(name: string): void;
  /** Resolves with any HTTP response, and rejects without one. */
  uploadFile(uri: string, request: FileUploadRequest): Promise<{ status: number; body: string }>;
  clearCaches(): Promise<void>;
}
