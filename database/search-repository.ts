import type { SearchCursor, SearchQuery, SearchTier } from '@/types/search';
import type { SqlConnection } from '@/types/sql';
import { getSegments } from '@/utils/search-text';

import { mirrorRowId } from './search-index-repository';
import { buildTagAndArticleQuery } from './search-tag-query';
import { buildArticleTerm, buildPrefixTerm, HIT_ROW_ID, type TierQuery } from './search-terms';
import { type Condition, JSON_LIST } from './statements';

const TIERS: SearchTier[] = ['title', 'metadata', 'article', 'tagAndArticle'];

/** The tables that hold the hits of all earlier tiers. Metadata includes the title. */
const EARLIER_TABLES: Record<SearchTier, string[]> = {
  title: [],
  metadata: ['title_search'],
  article: ['metadata_search'],
  tagAndArticle: ['metadata_search', 'article_search'],
};

export interface SearchHit extends SearchCursor {
  id: string;
}

/** Returns up to `limit` hits after `cursor`: tier by tier, most recently added first. */
export async function findSearchHits(
  sql: SqlConnection,
  query: SearchQuery,
  cursor: SearchCursor | null,
  limit: number,
): Promise<SearchHit[]> {
  const segments = getSegments(query.text);
  let hits: SearchHit[] = [];
  if (segments.length === 0) return hits;

  const expression = segments.map(buildPrefixTerm).join(' AND ');
  let articleTerms: string[] | null = null;
  async function buildTierQuery(tier: SearchTier): Promise<TierQuery | null> {
    if (tier === 'title') return { table: 'title_search', expression, conditions: [] };
    if (tier === 'metadata') return { table: 'metadata_search', expression, conditions: [] };
    articleTerms ??= await Promise.all(segments.map((segment) => buildArticleTerm(sql, segment)));
    if (tier === 'tagAndArticle') return buildTagAndArticleQuery(sql, segments, articleTerms);
    return { table: 'article_search', expression: articleTerms.join(' AND '), conditions: [] };
  }

  for (const tier of TIERS.slice(cursor ? TIERS.indexOf(cursor.tier) : 0)) {
    const tierQuery = hits.length < limit ? await buildTierQuery(tier) : null;
    if (!tierQuery) break;
    // On the first page, every hit of the earlier tiers is known and need not be searched again.
    const exclusions = cursor
      ? EARLIER_TABLES[tier].map((table) => excludeMatches(table, expression))
      : [excludeRows(hits)];
    const conditions = [...exclusions, ...buildFilterConditions(query), ...tierQuery.conditions];
    const filter = conditions.map(({ clause }) => clause).join(' AND ');
    const rows = await sql.getAll<{ id: string; rowId: number }>(
      `SELECT items.id, items.rowId FROM ${tierQuery.table}(?) AS hits
       CROSS JOIN items ON items.rowId = ${HIT_ROW_ID}
       WHERE hits.rowid > ${mirrorRowId('?')} AND ${filter}
       ORDER BY hits.rowid LIMIT ?`,
      [
        tierQuery.expression,
        tier === cursor?.tier ? cursor.rowId : Number.MAX_SAFE_INTEGER,
        ...conditions.flatMap(({ parameters }) => parameters),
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

function excludeRows(hits: SearchHit[]): Condition {
  const rowIds = hits.map(({ rowId }) => rowId);
  return { clause: `${HIT_ROW_ID} NOT IN ${JSON_LIST}`, parameters: [JSON.stringify(rowIds)] };
}

function excludeMatches(table: string, expression: string): Condition {
  return { clause: `+hits.rowid NOT IN (SELECT rowid FROM ${table}(?))`, parameters: [expression] };
}

// A filter that few items pass is read from its index once, instead of from the row of each hit.
function buildFilterConditions({ status, bucketId }: SearchQuery): Condition[] {
  const conditions: Condition[] = [{ clause: 'items.deletedAt IS NULL', parameters: [] }];
  if (status !== undefined) conditions.push({ clause: 'items.status = ?', parameters: [status] });
  if (status === 'snoozed') {
    const clause = `${HIT_ROW_ID} IN (SELECT rowId FROM items WHERE status = 'snoozed' AND deletedAt IS NULL)`;
    conditions.push({ clause, parameters: [] });
  }
  if (bucketId !== undefined) {
    const clause = `${HIT_ROW_ID} IN (SELECT rowId FROM items WHERE bucketId IS ?)`;
    conditions.push({ clause, parameters: [bucketId] });
  }
  return conditions;
}
