import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, StorageDirectory } from '@/types/files';

// Exports go to the cache, which is not backed up and which the system may empty.
function getDirectory(name: StorageDirectory): Directory {
  return new Directory(name === 'exports' ? Paths.cache : Paths.document, name);
}

function getFile(directory: StorageDirectory, fileName: string): File {
  return new File(getDirectory(directory), fileName);
}

/** Returns a file to write to, having created its directory. */
export function getStorageFile(directory: StorageDirectory, fileName: string): File {
  getDirectory(directory).create({ idempotent: true });
  return getFile(directory, fileName);
}

export const fileStorage: FileStorage = {
  getUri: (directory, fileName) => getFile(directory, fileName).uri,
  readFile: async (directory, fileName) => getFile(directory, fileName).bytes(),
  writeFile: async (directory, fileName, bytes) => getStorageFile(directory, fileName).write(bytes),
  appendText: async (directory, fileName, text) =>
    getStorageFile(directory, fileName).write(text, { append: true }),
  async deleteFile(directory, fileName) {
    const file = getFile(directory, fileName);
    if (file.exists) file.delete();
  },
  async clearDirectory(name) {
    const directory = getDirectory(name);
    if (directory.exists) directory.delete();
  },
  async getDirectoryByteCount(name) {
    const directory = getDirectory(name);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
};
