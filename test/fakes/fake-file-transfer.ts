import type { FileTransfer, PickedFile } from '@/types/files';

/** A picked file in memory. The default name says nothing about the format. */
export function createFakeFile(content: string | Uint8Array, name = 'download'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => undefined,
  };
}

export function createFakeFileTransfer() {
  const sharedFiles: { uri: string; mimeType: string }[] = [];
  const pendingFiles: PickedFile[] = [];
  const transfer: FileTransfer = {
    pickFile: async () => pendingFiles.shift() ?? null,
    shareFile: async (uri, mimeType) => void sharedFiles.push({ uri, mimeType }),
  };
  return Object.assign(transfer, {
    sharedFiles,
    /** Sets what the user picks next. Without a file, the user cancels the picker. */
    queueFile: (file: PickedFile) => void pendingFiles.push(file),
  });
}
