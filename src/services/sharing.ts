import type { StoragePath } from './files';

export interface TypedFile {
  path: StoragePath;
  mimeType: string;
}

/** Both methods also resolve when the user cancels: the system does not report it. */
export interface ShareSheet {
  shareFile(file: TypedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface FileViewer {
  openFile(file: TypedFile): Promise<'opened' | 'unsupported'>;
}

export interface PickedFile {
  /** A copy in the temporary directory, which the caller deletes. */
  path: StoragePath;
  name: string;
  byteCount: number;
}

export interface SavedFile {
  /** Copies the saved file back to `destination`, so that the caller can verify what was written. */
  readBack(destination: StoragePath): Promise<void>;
}

/** Both methods resolve to null when the user cancels. */
export interface DocumentPicker {
  pickFile(): Promise<PickedFile | null>;
  /** Copies `file`, under its own name, to a directory that the user chooses. Never overwrites. */
  saveFile(file: TypedFile): Promise<SavedFile | null>;
}
