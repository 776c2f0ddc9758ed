import { insertFetchedPage } from '@/database/fetched-page-repository';
import { getItems, updateItems } from '@/database/item-repository';
import { markNoArticle, recordPreviewFailure, savePreview } from '@/database/preview-repository';
import type { HttpResponse } from '@/types/http';
import type { PageMetadata } from '@/types/preview';
import type { SqlConnection } from '@/types/sql';
import { getDisplayHost } from '@/utils/url';

import type { ServiceContext } from '../service-context';
import { attemptRequest } from './attempt-request';
import type { Downloads } from './downloads';
import { storeImage } from './image-job';
import { storeItemFile } from './item-files';

/** Fetches an item's page once, for its preview now and for extraction later. */
export async function runPageJob(
  context: ServiceContext,
  downloads: Downloads,
  { itemId, url }: { itemId: string; url: string },
): Promise<void> {
  const { database, clock } = context;
  const attempt = await attemptRequest(context, () => downloads.pages.takeRequest(url));
  if (attempt.outcome === 'interrupted') return;
  if (attempt.outcome === 'failed') {
    return database.runSilentTransaction((sql) => recordPreviewFailure(sql, itemId));
  }

  const { metadata, htmlResponse, imageBytes } = attempt.result;
  if (htmlResponse) return storePage(context, itemId, htmlResponse, metadata);
  await database.runSilentTransaction(async (sql) => {
    await saveMetadata(sql, itemId, metadata, clock.getNow());
    await markNoArticle(sql, itemId);
  });
  if (imageBytes && metadata.imageUrl) {
    await storeImage(context, { itemId, url: metadata.imageUrl }, imageBytes);
  }
}

function storePage(
  context: ServiceContext,
  itemId: string,
  { finalUrl, contentType, bytes }: HttpResponse,
  metadata: PageMetadata,
): Promise<void> {
  const fileName = `${context.generateId()}.html`;
  return storeItemFile(context, {
    itemId,
    directory: 'pages',
    fileName,
    writeFile: () => context.fileStorage.writeFile('pages', fileName, bytes),
    async saveReference(sql) {
      await saveMetadata(sql, itemId, metadata, context.clock.getNow());
      await insertFetchedPage(sql, { itemId, fileName, finalUrl, contentType });
    },
  });
}

async function saveMetadata(sql: SqlConnection, itemId: string, metadata: PageMetadata, now: Date) {
  const [item] = await getItems(sql, [itemId]);
  if (!item || item.deletedAt !== null) return;
  await savePreview(sql, itemId, metadata, now.toISOString());
  const hasPlaceholderTitle = !item.isTitleEdited && item.title === getDisplayHost(item.url);
  if (hasPlaceholderTitle && metadata.title !== '') {
    await updateItems(sql, ['title'], [{ ...item, title: metadata.title }]);
  }
}
