import type { FileTransfer, PickedFile } from '@/types/files';

const EXTENSIONS: Record<string, string> = {
  'application/json': 'json',
  'text/csv': 'csv',
  'text/html': 'html',
};

/** A file input stands in for the document picker, and a download for the share sheet. */
export const browserFileTransfer: FileTransfer = {
  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
      });
      input.click();
    });
  },
  async shareFile(uri, mimeType) {
    const anchor = document.createElement('a');
    anchor.href = uri;
    anchor.download = `morrowmark.${EXTENSIONS[mimeType] ?? 'txt'}`;
    anchor.click();
  },
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}
