export type StorageDirectory = 'images' | 'pages' | 'exports';

/** Files are addressed by name, because absolute paths change when iOS updates the app. */
export interface FileStorage {
  getUri(directory: StorageDirectory, fileName: string): string;
  readFile(directory: StorageDirectory, fileName: string): Promise<Uint8Array>;
  writeFile(directory: StorageDirectory, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Appends UTF-8 text, creating the file if it does not exist. */
  appendText(directory: StorageDirectory, fileName: string, text: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(directory: StorageDirectory, fileName: string): Promise<void>;
  clearDirectory(directory: StorageDirectory): Promise<void>;
  getDirectoryByteCount(directory: StorageDirectory): Promise<number>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageStorage {
  /** Decodes `bytes` and stores them under `images`, downsized to at most `maxWidth` pixels. */
  saveImage(fileName: string, bytes: Uint8Array, maxWidth: number): Promise<ImageSize>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Releases the file and removes any temporary copy. */
  close(): Promise<void>;
}

export interface FileTransfer {
  /** Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Also resolves if the user cancels, so it never proves that the file was saved. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
