import type { FileStorage, ImageStorage, StorageDirectory } from '@/types/files';

export function createFakeFileStorage() {
  const directories: Record<StorageDirectory, Map<string, Uint8Array[]>> = {
    images: new Map(),
    pages: new Map(),
    exports: new Map(),
  };

  const storage: FileStorage = {
    getUri: (directory, fileName) => `file:///${directory}/${fileName}`,
    async readFile(directory, fileName) {
      const chunks = directories[directory].get(fileName);
      if (!chunks) throw new Error(`ENOENT: ${directory}/${fileName}`);
      return new Uint8Array(Buffer.concat(chunks));
    },
    writeFile: async (directory, fileName, bytes) =>
      void directories[directory].set(fileName, [bytes]),
    async appendText(directory, fileName, text) {
      const chunks = directories[directory].get(fileName) ?? [];
      directories[directory].set(fileName, [...chunks, Buffer.from(text)]);
    },
    deleteFile: async (directory, fileName) => void directories[directory].delete(fileName),
    clearDirectory: async (directory) => directories[directory].clear(),
    getDirectoryByteCount: async (directory) =>
      [...directories[directory].values()].flat().reduce((sum, chunk) => sum + chunk.length, 0),
  };

  return Object.assign(storage, {
    listFileNames: (directory: StorageDirectory) => [...directories[directory].keys()],
  });
}

/** Stores the bytes undecoded, as a 3:2 image of the maximum width. */
export function createFakeImageStorage(fileStorage: FileStorage): ImageStorage {
  return {
    async saveImage(fileName, bytes, maxWidth) {
      await fileStorage.writeFile('images', fileName, bytes);
      return { width: maxWidth, height: (maxWidth * 2) / 3 };
    },
  };
}
