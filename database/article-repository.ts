import { MAX_IMAGES_PER_ARTICLE } from '@/constants/content-limits';
import type { Article, DisplayedArticle } from '@/types/article';
import type { SqlConnection } from '@/types/sql';
import { removeDuplicates } from '@/utils/collections';

import { queueImages } from './image-repository';
import { indexArticles } from './search-index-repository';
import { getFirst, runBatch } from './statements';

const ARTICLE_COLUMNS = [
  'itemId',
  'wordCount',
  'fetchedAt',
  'byline',
  'language',
  'direction',
  'readingBlockIndex',
  'text',
  'blocks',
] as const satisfies (keyof Article)[];

/** Inserts or replaces `articles`, indexes them for search and queues their images. */
export async function saveArticles(
  sql: SqlConnection,
  articles: readonly Article[],
): Promise<void> {
  await runBatch(
    sql,
    ARTICLE_COLUMNS,
    articles,
    `INSERT OR REPLACE INTO readable_texts (${ARTICLE_COLUMNS.join(', ')}) SELECT * FROM batch`,
  );
  await indexArticles(sql, articles);
  await queueImages(sql, articles.flatMap(getOfflineImages));
}

export async function getArticle(
  sql: SqlConnection,
  itemId: string,
): Promise<DisplayedArticle | null> {
  const columns = ARTICLE_COLUMNS.filter((column) => column !== 'text');
  const row = await getFirst<Omit<DisplayedArticle, 'blocks'> & { blocks: string }>(
    sql,
    `SELECT ${columns.join(', ')} FROM readable_texts WHERE itemId = ?`,
    [itemId],
  );
  return row && { ...row, blocks: JSON.parse(row.blocks) as Article['blocks'] };
}

export function saveReadingPosition(
  sql: SqlConnection,
  itemId: string,
  blockIndex: number,
): Promise<void> {
  return sql.run('UPDATE readable_texts SET readingBlockIndex = ? WHERE itemId = ?', [
    blockIndex,
    itemId,
  ]);
}

function getOfflineImages({ itemId, blocks }: Article) {
  const urls = blocks.flatMap((block) => (block.type === 'image' ? [block.url] : []));
  return removeDuplicates(urls)
    .slice(0, MAX_IMAGES_PER_ARTICLE)
    .map((url) => ({ itemId, url }));
}
