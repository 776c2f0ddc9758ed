import { getArticle, saveReadingPosition } from '@/database/article-repository';
import { deleteHighlight, getHighlights, insertHighlights } from '@/database/highlight-repository';
import { getStoredImages } from '@/database/image-repository';
import { getContentStatus } from '@/database/preview-repository';
import type { Highlight, TextRange } from '@/types/article';
import type { UndoAction } from '@/types/item';

import type { PreviewService } from '../previews/preview-service';
import type { ServiceContext } from '../service-context';
import { getReaderState, isFetchRequired, type ReaderState } from './reader-state';

export function createReaderService(context: ServiceContext, previews: PreviewService) {
  const { database, clock, generateId } = context;

  /** Returns null if the item no longer exists. */
  async function getState(itemId: string, isOnline: boolean): Promise<ReaderState | null> {
    const status = await database.runQuery((sql) => getContentStatus(sql, itemId));
    return status && getReaderState(status, isOnline, previews.getStorageError());
  }

  /** Moves the item to the front of the queue, and queues it again if its text is missing. */
  async function requestArticle(itemId: string): Promise<void> {
    const status = await database.runQuery((sql) => getContentStatus(sql, itemId));
    if (status && isFetchRequired(status)) await previews.retryPreview(itemId);
    else await previews.requestPreview(itemId);
  }

  /** Highlighting the same range twice stores it once. */
  function addHighlight(itemId: string, range: TextRange): Promise<void> {
    return database.runTransaction(async (sql) => {
      const isStored = (await getHighlights(sql, itemId)).some(
        ({ blockIndex, startOffset, text }) =>
          blockIndex === range.blockIndex &&
          startOffset === range.startOffset &&
          text === range.text,
      );
      const createdAt = clock.getNow().toISOString();
      if (!isStored)
        await insertHighlights(sql, [{ ...range, id: generateId(), itemId, createdAt }]);
    });
  }

  async function removeHighlight(highlight: Highlight): Promise<UndoAction> {
    await database.runTransaction((sql) => deleteHighlight(sql, highlight.id));
    return () => database.runTransaction((sql) => insertHighlights(sql, [highlight]));
  }

  return {
    getState,
    requestArticle,
    addHighlight,
    removeHighlight,
    getArticle: (itemId: string) => database.runQuery((sql) => getArticle(sql, itemId)),
    getImages: (itemId: string) => database.runQuery((sql) => getStoredImages(sql, itemId)),
    getHighlights: (itemId: string) => database.runQuery((sql) => getHighlights(sql, itemId)),
    saveReadingPosition: (itemId: string, blockIndex: number) =>
      database.runSilentTransaction((sql) => saveReadingPosition(sql, itemId, blockIndex)),
  };
}
