import type { FileTransfer } from '@/types/files';

export function createFakeFileTransfer() {
  const transfer: FileTransfer = { pickFile: async () => null, shareFile: async () => undefined };
  return transfer;
}
