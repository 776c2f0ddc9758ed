import { MAX_ATTEMPTS } from '@/constants/content-limits';
import { saveArticles } from '@/database/article-repository';
import { deleteFetchedPage, recordExtractionAttempt } from '@/database/fetched-page-repository';
import { markNoArticle, requeuePreview } from '@/database/preview-repository';
import type { ArticleContent } from '@/types/article';
import type { FetchedPage } from '@/types/preview';
import type { SqlConnection } from '@/types/sql';

import type { ServiceContext } from '../service-context';
import { deleteItemFile } from './item-files';
import { loadArticleExtractor } from './lazy-parsers';

/** Replaces a fetched page with its article. `isAllowed` is checked just before the blocking step. */
export async function runExtractionJob(
  context: ServiceContext,
  page: FetchedPage,
  isAllowed: () => boolean,
): Promise<void> {
  const { database, fileStorage, clock, logError } = context;
  const { itemId, fileName } = page;

  async function replacePage(saveResult: (sql: SqlConnection) => Promise<void>): Promise<void> {
    await database.runSilentTransaction(async (sql) => {
      if (await deleteFetchedPage(sql, fileName)) await saveResult(sql);
    });
    await deleteItemFile(context, { directory: 'pages', fileName });
  }

  if (page.attempts >= MAX_ATTEMPTS) return replacePage((sql) => markNoArticle(sql, itemId));
  const bytes = await fileStorage.readFile('pages', fileName).catch(() => null);
  if (!bytes) return replacePage((sql) => requeuePreview(sql, itemId));

  if (!isAllowed()) return;
  // Counted beforehand, so that a page that exhausts memory cannot end every later launch too.
  await database.runSilentTransaction((sql) => recordExtractionAttempt(sql, itemId));

  const { extractArticle } = loadArticleExtractor();
  let content: ArticleContent | null = null;
  try {
    content = extractArticle({ ...page, bytes });
  } catch (error) {
    logError(error);
  }
  const article = content && {
    ...content,
    itemId,
    fetchedAt: clock.getNow().toISOString(),
    readingBlockIndex: 0,
  };
  await replacePage((sql) => (article ? saveArticles(sql, [article]) : markNoArticle(sql, itemId)));
}
