import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageSize, ImageStorage } from '@/types/files';

import { getStorageFile } from './file-storage';

// WebP keeps the transparency of logos and diagrams, which JPEG would turn black.
const SAVE_OPTIONS = { format: SaveFormat.WEBP, compress: 0.8 };

export const imageStorage: ImageStorage = {
  async saveImage(fileName, bytes, maxWidth) {
    const sourceFile = new File(Paths.cache, `source-${fileName}`);
    try {
      sourceFile.write(bytes);
      return await downsizeImage(sourceFile, getStorageFile('images', fileName), maxWidth);
    } finally {
      if (sourceFile.exists) sourceFile.delete();
    }
  },
};

async function downsizeImage(source: File, target: File, maxWidth: number): Promise<ImageSize> {
  const context = ImageManipulator.manipulate(source.uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    // `resize` would also enlarge a small image.
    if (original.width > maxWidth)
      resized = await context.resize({ width: maxWidth }).renderAsync();
    const { uri, width, height } = await (resized ?? original).saveAsync(SAVE_OPTIONS);
    await new File(uri).move(target);
    return { width, height };
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}
