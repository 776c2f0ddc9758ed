import { MAX_IMAGE_WIDTH } from '@/constants/content-limits';
import { insertFileRow, type ItemFile } from '@/database/item-file-repository';

import type { ServiceContext } from '../service-context';
import type { Downloads } from './downloads';
import { generateImageFileName } from './image-job';
import { deleteItemFile } from './item-files';

export interface LinkMetadata {
  title: string;
  /** A local file that lasts as long as the prefetch. */
  imageUri: string | null;
  /** True until the title is known or the request has failed. */
  isLoading: boolean;
}

export const EMPTY_LINK_METADATA: LinkMetadata = { title: '', imageUri: null, isLoading: false };

/** Fetches a link that is not saved yet, and reports its title and then its image. */
export function prefetchLink(
  context: ServiceContext,
  downloads: Downloads,
  url: string,
  onUpdate: (metadata: LinkMetadata) => void,
) {
  const { database, connectivity, fileStorage, imageStorage } = context;
  const controller = new AbortController();
  const { signal } = controller;
  let metadata = EMPTY_LINK_METADATA;
  let isClosed = false;
  let imageFile: ItemFile | null = null;

  function updateMetadata(patch: Partial<LinkMetadata>): void {
    metadata = { ...metadata, ...patch };
    if (!isClosed) onUpdate(metadata);
  }

  async function storeTemporaryImage(bytes: Uint8Array): Promise<string> {
    const file: ItemFile = { directory: 'images', fileName: generateImageFileName(context) };
    imageFile = file;
    // A row without an item makes the next purge delete the file if the process ends first.
    await database.runSilentTransaction((sql) => insertFileRow(sql, file, null));
    await imageStorage.saveImage(file.fileName, bytes, MAX_IMAGE_WIDTH);
    return fileStorage.getUri(file.directory, file.fileName);
  }

  async function loadMetadata(): Promise<void> {
    if (!(await connectivity.getState()).isOnline || signal.aborted) return;
    const page = await downloads.pages.prefetchUrl(url, signal);
    const { title, imageUrl } = page.metadata;
    updateMetadata({ title });
    if (imageUrl === null || isClosed) return;
    const bytes = page.imageBytes ?? (await downloads.images.prefetchUrl(imageUrl, signal));
    if (!isClosed) updateMetadata({ imageUri: await storeTemporaryImage(bytes) });
  }

  // The sheet works without metadata, and the queue counts and shows failures after Save.
  const loading = loadMetadata().catch(() => undefined);
  void loading.then(() => updateMetadata({}));

  /** Ends the updates and deletes the temporary image. */
  async function endUpdates(): Promise<void> {
    isClosed = true;
    await loading;
    if (imageFile) await deleteItemFile(context, imageFile);
  }

  return {
    endUpdates,
    /** Cancels the requests that the queue has not taken over. */
    cancelRequests: () => controller.abort(),
  };
}
