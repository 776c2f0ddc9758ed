import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from '@/adapters/file-transfer';

const mockBytes = new Uint8Array([10, 11, 12, 13]);
const mockHandle = {
  offset: 0,
  readBytes: (length: number) => mockBytes.slice(mockHandle.offset, mockHandle.offset + length),
  close: jest.fn(),
};
const mockFile = { size: 4, open: jest.fn(() => mockHandle), delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => mockFile),
  FileMode: { ReadOnly: 'r' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function pickFile() {
  const asset = { name: 'links.csv', uri: 'file:///cache/copy.csv', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return fileTransfer.pickFile();
}

describe('fileTransfer', () => {
  it('offers files of every type and opens the copy for reading', async () => {
    const file = await pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
    expect(File).toHaveBeenCalledWith('file:///cache/copy.csv');
    expect(mockFile.open).toHaveBeenCalledWith('r');
    expect(file).toMatchObject({ name: 'links.csv', byteCount: 4 });
  });

  it('resolves with null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileTransfer.pickFile()).toBeNull();
  });

  it('reads from the given offset', async () => {
    const file = await pickFile();

    expect(await file?.readBytes(1, 2)).toEqual(new Uint8Array([11, 12]));
  });

  it('releases the handle and deletes the copy on close', async () => {
    const file = await pickFile();

    await file?.close();

    expect(mockHandle.close).toHaveBeenCalledTimes(1);
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });

  it('shares with the type that each system needs', async () => {
    await fileTransfer.shareFile('file:///exports/a.csv', 'text/csv');

    expect(shareAsync).toHaveBeenCalledWith('file:///exports/a.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });
});
