import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer, PickedFile } from '@/types/files';

/** iOS identifies a shared file by these instead of by its MIME type. */
const TYPE_IDENTIFIERS: Record<string, string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'text/html': 'public.html',
};

export const fileTransfer: FileTransfer = {
  async pickFile() {
    // Android providers mislabel MIME types, and some can only be read in order, unlike a copy.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    return asset ? openCopy(asset.name, new File(asset.uri)) : null;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] }),
};

function openCopy(name: string, file: File): PickedFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    name,
    byteCount: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      file.delete();
    },
  };
}
