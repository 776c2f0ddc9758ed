import { fileStorage } from '@/adapters/file-storage';

const mockCalls: unknown[][] = [];
let mockExists = true;

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    exists = mockExists;
    size = 42;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    create = (options: unknown) => void mockCalls.push(['create', this.uri, options]);
    write = (...values: unknown[]) => void mockCalls.push(['write', this.uri, ...values]);
    delete = () => void mockCalls.push(['delete', this.uri]);
  }
  const Paths = { document: { uri: 'file:///documents' }, cache: { uri: 'file:///cache' } };
  return { Directory: Entry, File: Entry, Paths };
});

beforeEach(() => {
  mockCalls.length = 0;
  mockExists = true;
});

it('resolves an image against the current document directory', () => {
  expect(fileStorage.getUri('images', 'a.jpg')).toBe('file:///documents/images/a.jpg');
});

it('creates the directory before it writes', async () => {
  await fileStorage.writeFile('pages', 'a', new Uint8Array([1]));

  expect(mockCalls).toEqual([
    ['create', 'file:///documents/pages', { idempotent: true }],
    ['write', 'file:///documents/pages/a', new Uint8Array([1])],
  ]);
});

it('appends an export in the cache directory', async () => {
  await fileStorage.appendText('exports', 'a.csv', 'row');

  expect(mockCalls).toContainEqual([
    'write',
    'file:///cache/exports/a.csv',
    'row',
    { append: true },
  ]);
});

it('deletes a file', async () => {
  await fileStorage.deleteFile('images', 'a.jpg');

  expect(mockCalls).toEqual([['delete', 'file:///documents/images/a.jpg']]);
});

it('deletes nothing that does not exist', async () => {
  mockExists = false;

  await fileStorage.deleteFile('images', 'a.jpg');
  await fileStorage.clearDirectory('images');

  expect(mockCalls).toEqual([]);
});

it('reports the size of a directory', async () => {
  expect(await fileStorage.getDirectoryByteCount('images')).toBe(42);
});
