import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageStorage } from '@/adapters/image-storage';

const mockFile = {
  uri: 'file:///cache/source',
  exists: true,
  write: jest.fn(),
  move: jest.fn(),
  delete: jest.fn(),
};
const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile), Paths: { cache: 'cache' } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { WEBP: 'webp' },
}));
jest.mock('@/adapters/file-storage', () => ({
  getStorageFile: (directory: string, fileName: string) => `${directory}/${fileName}`,
}));

const BYTES = new Uint8Array([1, 2]);

/** Makes the next render yield an image of this size. */
function mockRender(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/result', width, height }));
  const image = { width, height, saveAsync, release: jest.fn() };
  mockContext.renderAsync.mockResolvedValueOnce(image);
  mockContext.resize.mockReturnValue(mockContext);
  return image;
}

describe('imageStorage', () => {
  it('downsizes a wide image and moves the result under images', async () => {
    mockRender(1800, 1200);
    const resized = mockRender(600, 400);

    const size = await imageStorage.saveImage('a.webp', BYTES, 600);

    expect(jest.mocked(File).mock.calls).toEqual([
      ['cache', 'source-a.webp'],
      ['file:///cache/result'],
    ]);
    expect(mockFile.write).toHaveBeenCalledWith(BYTES);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///cache/source');
    expect(mockContext.resize).toHaveBeenCalledWith({ width: 600 });
    expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'webp', compress: 0.8 });
    expect(mockFile.move).toHaveBeenCalledWith('images/a.webp');
    expect(size).toEqual({ width: 600, height: 400 });
  });

  it('does not enlarge a narrow image', async () => {
    mockRender(320, 200);

    expect(await imageStorage.saveImage('a.webp', BYTES, 600)).toEqual({ width: 320, height: 200 });
    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  it('releases both bitmaps', async () => {
    const images = [mockRender(1800, 1200), mockRender(600, 400)];

    await imageStorage.saveImage('a.webp', BYTES, 600);

    expect(images.map((image) => image.release.mock.calls.length)).toEqual([1, 1]);
  });

  it('releases the context and deletes the source if decoding fails', async () => {
    mockContext.renderAsync.mockRejectedValueOnce(new Error('Unknown format'));

    await expect(imageStorage.saveImage('a.webp', BYTES, 600)).rejects.toThrow('Unknown format');

    expect(mockContext.release).toHaveBeenCalledTimes(1);
    expect(mockFile.delete).toHaveBeenCalledTimes(1);
  });
});
