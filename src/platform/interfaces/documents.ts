export interface PickedDocument {
  name: string;
  /** Can be appended to a FormData. */
  content: Blob;
}

export interface RemoteDocument {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface Documents {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Downloads a ZIP file and opens the share sheet with it. */
  shareArchive(document: RemoteDocument): Promise<void>;
  /** Deletes the copies that the other two methods left on the phone. */
  deleteCopies(): Promise<void>;
}
