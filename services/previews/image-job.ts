import { MAX_IMAGE_WIDTH } from '@/constants/content-limits';
import { recordImageFailure, saveImage } from '@/database/image-repository';
import type { ImageSource } from '@/types/preview';

import type { ServiceContext } from '../service-context';
import { attemptRequest } from './attempt-request';
import type { Downloads } from './downloads';
import { storeItemFile } from './item-files';

export async function runImageJob(
  context: ServiceContext,
  downloads: Downloads,
  image: ImageSource,
): Promise<void> {
  const attempt = await attemptRequest(context, () => downloads.images.takeRequest(image.url));
  if (attempt.outcome === 'succeeded') await storeImage(context, image, attempt.result);
  if (attempt.outcome === 'failed') {
    await context.database.runSilentTransaction((sql) => recordImageFailure(sql, image));
  }
}

export function generateImageFileName({ generateId }: ServiceContext): string {
  return `${generateId()}.webp`;
}

/** An image that cannot be decoded or written counts one attempt, and fails nothing else. */
export async function storeImage(context: ServiceContext, image: ImageSource, bytes: Uint8Array) {
  const fileName = generateImageFileName(context);
  try {
    await storeItemFile(context, {
      itemId: image.itemId,
      directory: 'images',
      fileName,
      writeFile: () => context.imageStorage.saveImage(fileName, bytes, MAX_IMAGE_WIDTH),
      saveReference: (sql, size) => saveImage(sql, { ...image, ...size, fileName }),
    });
  } catch {
    await context.database.runSilentTransaction((sql) => recordImageFailure(sql, image));
  }
}
