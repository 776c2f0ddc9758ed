import type { ContentStatus } from '@/database/preview-repository';

export type ReaderState =
  /** `fetchedAt` changes when the article is replaced. */
  | { type: 'ready'; fetchedAt: string; siteName: string }
  | { type: 'fetching' | 'offline' | 'notArticle' }
  | { type: 'failed'; storageError: unknown };

export function getReaderState(
  status: ContentStatus,
  isOnline: boolean,
  storageError: unknown,
): ReaderState {
  const { articleFetchedAt, siteName } = status;
  if (articleFetchedAt !== null) return { type: 'ready', fetchedAt: articleFetchedAt, siteName };
  if (status.hasNoArticle) return { type: 'notArticle' };
  if (!isOnline && !status.hasFetchedPage) return { type: 'offline' };
  if (storageError !== null || hasFailed(status)) return { type: 'failed', storageError };
  return { type: 'fetching' };
}

/** True if the text is missing and no job will bring it, as after a failure or a restore. */
export function isFetchRequired(status: ContentStatus): boolean {
  if (status.articleFetchedAt !== null || status.hasNoArticle || status.hasFetchedPage)
    return false;
  return status.state === 'ready' || hasFailed(status);
}

function hasFailed({ state, isPostponed }: ContentStatus): boolean {
  return state === 'failed' || (state === 'pending' && isPostponed === 1);
}
