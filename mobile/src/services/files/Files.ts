export interface ReadableFile {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface WritableFile {
  appendBytes(bytes: Uint8Array): void;
  close(): void;
}

/** The photo directory in the app's sandbox. Every `fileName` is relative to it. */
export interface PhotoStore {
  /** Copies the camera's temporary file into the directory, so that a failed save can be retried. */
  importCapture(captureUri: string, fileName: string): Promise<void>;
  /** Deletes a temporary file of the camera. */
  discardCapture(captureUri: string): void;
  /** A URI for `Image`, or `null` when the file is missing. */
  findUri(fileName: string): string | null;
  listFileNames(): string[];
  openFile(fileName: string): ReadableFile;
  createFile(fileName: string): WritableFile;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): void;
}

/** Files that leave through the share sheet or arrive through the document picker. */
export interface FileExchange {
  /** Creates or replaces a zip file in the export cache. */
  createExport(fileName: string): WritableFile;
  /** Resolves when the share sheet closes; the system does not report a cancellation. */
  shareExport(fileName: string): Promise<void>;
  /** Resolves with `null` when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Deletes cached exports, copies of picked files and leftover camera captures. */
  clearCache(): void;
}
