/** Files in the app's document directory. Every `path` is relative to that directory. */
export interface Files {
  /** Moves a temporary file, such as a camera's output, to `path`. */
  moveToDocuments(sourceUri: string, path: string): Promise<void>;
  /** Returns the address that an image view can load. */
  getUri(path: string): string;
  /** Returns the size in bytes, or null if there is no such file. */
  getSize(path: string): number | null;
  /**
   * Returns the free space of the volume, or Infinity if the system does not report it. Android
   * includes blocks that are reserved for the system, so a write can fail above zero.
   */
  getFreeBytes(): number;
  readBytes(path: string, offset: number, length: number): Uint8Array;
  /** Replaces the file. Throws unless every byte was written. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Returns the paths of the files directly in `directory`, which need not exist. */
  listFiles(directory: string): string[];
  /** Does nothing if there is no such file. */
  deleteFile(path: string): void;
  /** Deletes what the camera, `compressImage` and uploads left in the cache, while none runs. */
  deleteTemporaryFiles(): void;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  filePath: string;
  mimeType: string;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(): void;
}

/** Streams a multipart POST. Resolves for every HTTP status, and rejects if none arrives. */
export type UploadFile = (request: UploadRequest) => Promise<{ status: number; body: string }>;
