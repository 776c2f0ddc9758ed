import type { FileStorage, ImageStorage, StorageDirectory } from '@/types/files';

import { FILE_CACHE_NAME } from './preview-state';

/** Holds files as blobs, and keeps them over a reload in the Cache API. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open(FILE_CACHE_NAME);
  const files = new Map<string, { blob: Blob; uri: string }>();

  function setFile(key: string, blob: Blob): void {
    files.set(key, { blob, uri: URL.createObjectURL(blob) });
  }

  async function deleteFile(key: string): Promise<void> {
    files.delete(key);
    await cache.delete(key);
  }

  function listKeys(directory: StorageDirectory): string[] {
    return [...files.keys()].filter((key) => key.startsWith(getKey(directory, '')));
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) setFile(new URL(request.url).pathname, await response.blob());
  }

  return {
    getUri: (directory, fileName) => files.get(getKey(directory, fileName))?.uri ?? 'data:,',
    async readFile(directory, fileName) {
      const file = files.get(getKey(directory, fileName));
      if (!file) throw new Error(`ENOENT: ${directory}/${fileName}`);
      return new Uint8Array(await file.blob.arrayBuffer());
    },
    async writeFile(directory, fileName, bytes) {
      const blob = new Blob([new Uint8Array(bytes)]);
      setFile(getKey(directory, fileName), blob);
      await cache.put(getKey(directory, fileName), new Response(blob));
    },
    async appendText(directory, fileName, text) {
      const key = getKey(directory, fileName);
      setFile(key, new Blob([files.get(key)?.blob ?? '', text]));
    },
    deleteFile: (directory, fileName) => deleteFile(getKey(directory, fileName)),
    async clearDirectory(directory) {
      await Promise.all(listKeys(directory).map(deleteFile));
    },
    getDirectoryByteCount: async (directory) =>
      listKeys(directory).reduce((sum, key) => sum + (files.get(key)?.blob.size ?? 0), 0),
  };
}

export function createBrowserImageStorage(fileStorage: FileStorage): ImageStorage {
  return {
    async saveImage(fileName, bytes, maxWidth) {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const width = Math.min(bitmap.width, maxWidth);
      const height = Math.round((bitmap.height * width) / bitmap.width);
      await fileStorage.writeFile('images', fileName, await encodePng(bitmap, width, height));
      return { width, height };
    },
  };
}

export async function encodePng(image: CanvasImageSource, width: number, height: number) {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return new Uint8Array(await (await fetch(canvas.toDataURL())).arrayBuffer());
}

function getKey(directory: StorageDirectory, fileName: string): string {
  return `/${directory}/${encodeURIComponent(fileName)}`;
}
