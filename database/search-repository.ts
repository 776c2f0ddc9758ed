import type { SearchCursor, SearchQuery, SearchTier } from '@/types/search';
import type { SqlConnection, SqlValue } from '@/types/sql';
import { getSegments, getTokens } from '@/utils/search-text';

import { JSON_LIST } from './statements';

export interface SearchHit extends SearchCursor {
  id: string;
}

/** Rows of `table` that match `expression` and satisfy `conditions`. */
interface TierQuery {
  tier: SearchTier;
  table: string;
  expression: string;
  conditions: { clause: string; parameters: SqlValue[] }[];
}

/** Returns up to `limit` hits after `cursor`: tier by tier, most recently added first. */
export async function findSearchHits(
  sql: SqlConnection,
  query: SearchQuery,
  cursor: SearchCursor | null,
  limit: number,
): Promise<SearchHit[]> {
  const tierQueries = buildTierQueries(getSegments(query.text));
  const firstTierIndex = cursor ? tierQueries.findIndex(({ tier }) => tier === cursor.tier) : 0;
  let hits: SearchHit[] = [];

  for (const { tier, table, expression, conditions } of tierQueries.slice(firstTierIndex)) {
    if (hits.length >= limit) break;
    const allConditions = [...conditions, ...buildFilterConditions(query)];
    const maxRowId = tier === cursor?.tier ? cursor.rowId : Number.MAX_SAFE_INTEGER;
    const rows = await sql.getAll<{ id: string; rowId: number }>(
      `SELECT items.id, items.rowId FROM ${table}(?) AS hits
       CROSS JOIN items ON items.rowId = hits.rowid
       WHERE hits.rowid < ? AND ${allConditions.map(({ clause }) => clause).join(' AND ')}
       ORDER BY hits.rowid DESC LIMIT ?`,
      [
        expression,
        maxRowId,
        ...allConditions.flatMap(({ parameters }) => parameters),
        limit - hits.length,
      ],
    );
    hits = hits.concat(rows.map((row) => ({ ...row, tier })));
  }
  return hits;
}

export async function getArticleTexts(
  sql: SqlConnection,
  itemIds: readonly string[],
): Promise<Map<string, string>> {
  const rows = await sql.getAll<{ itemId: string; text: string }>(
    `SELECT itemId, text FROM readable_texts WHERE itemId IN ${JSON_LIST}`,
    [JSON.stringify(itemIds)],
  );
  return new Map(rows.map(({ itemId, text }) => [itemId, text]));
}

function buildTierQueries(segments: string[]): TierQuery[] {
  if (segments.length === 0) return [];
  // Longer words are rarer, so testing them first rejects a row sooner.
  const terms = [...segments].sort((a, b) => b.length - a.length).map(buildMatchTerm);
  const expression = terms.join(' AND ');

  function excludeMatchesIn(table: string) {
    return {
      clause: `+hits.rowid NOT IN (SELECT rowid FROM ${table}(?))`,
      parameters: [expression],
    };
  }
  const notInTitle = excludeMatchesIn('title_search');
  const notInMetadata = excludeMatchesIn('metadata_search');
  const notInArticle = excludeMatchesIn('article_search');

  const tierQueries: TierQuery[] = [
    { tier: 'title', table: 'title_search', expression, conditions: [] },
    { tier: 'metadata', table: 'metadata_search', expression, conditions: [notInTitle] },
    { tier: 'article', table: 'article_search', expression, conditions: [notInMetadata] },
  ];
  if (terms.length === 1) return tierQueries;

  const eachTermInEitherTable = terms.map((term) => ({
    clause: `+hits.rowid IN
      (SELECT rowid FROM metadata_search(?) UNION ALL SELECT rowid FROM article_search(?))`,
    parameters: [term, term],
  }));
  return tierQueries.concat({
    tier: 'mixed',
    table: 'metadata_search',
    expression: terms.join(' OR '),
    conditions: [...eachTermInEitherTable, notInMetadata, notInArticle],
  });
}

/** Tokens never contain a double quote, so quoting leaves no typed character as query syntax. */
function buildMatchTerm(segment: string): string {
  const prefixes = getTokens(segment).map((token) => `"${token}"*`);
  return `(${prefixes.join(' AND ')})`;
}

function buildFilterConditions({ status, bucketId }: SearchQuery): TierQuery['conditions'] {
  return [
    { clause: 'items.deletedAt IS NULL', parameters: [] },
    ...(status === undefined ? [] : [{ clause: 'items.status = ?', parameters: [status] }]),
    ...(bucketId === undefined ? [] : [{ clause: 'items.bucketId IS ?', parameters: [bucketId] }]),
  ];
}
