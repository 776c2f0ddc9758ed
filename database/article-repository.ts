import { MAX_IMAGES_PER_ARTICLE } from '@/constants/content-limits';
import type { Article, ArticleBlock, DisplayedArticle } from '@/types/article';
import type { SqlConnection } from '@/types/sql';
import { removeDuplicates, splitIntoChunks } from '@/utils/collections';

import { queueImages } from './image-repository';
import { indexArticles } from './search-index-repository';
import { getFirst } from './statements';

const ARTICLES_PER_STATEMENT = 100;

export const ARTICLE_DETAIL_COLUMNS = [
  'wordCount',
  'fetchedAt',
  'byline',
  'language',
  'direction',
  'readingBlockIndex',
] as const satisfies (keyof Article)[];

const ARTICLE_COLUMNS = ['itemId', ...ARTICLE_DETAIL_COLUMNS, 'text', 'blocks'] as const;

/** Inserts or replaces `articles`, indexes them for search and queues their images. */
export async function saveArticles(
  sql: SqlConnection,
  articles: readonly Article[],
): Promise<void> {
  // Rows this large are bound directly, because SQLite is slow to parse them out of a JSON batch.
  const placeholders = `(${ARTICLE_COLUMNS.map(() => '?').join(', ')})`;
  for (const chunk of splitIntoChunks(articles, ARTICLES_PER_STATEMENT)) {
    const rows = chunk.map((article) => ({ ...article, blocks: JSON.stringify(article.blocks) }));
    await sql.run(
      `INSERT OR REPLACE INTO readable_texts (${ARTICLE_COLUMNS.join(', ')})
       VALUES ${rows.map(() => placeholders).join(', ')}`,
      rows.flatMap((row) => ARTICLE_COLUMNS.map((column) => row[column])),
    );
  }
  await indexArticles(
    sql,
    articles.map(({ itemId }) => itemId),
  );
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
  return removeDuplicates(blocks.flatMap(getImageUrls))
    .slice(0, MAX_IMAGES_PER_ARTICLE)
    .map((url) => ({ itemId, url }));
}

function getImageUrls(block: ArticleBlock): string[] {
  if (block.type === 'image') return [block.url];
  const cells = block.type === 'table' ? block.rows.flat() : [];
  return cells.flatMap((cell) => (typeof cell === 'string' ? [] : [cell.iconUrl]));
}
