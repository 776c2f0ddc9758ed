import type { SearchCursor, SearchQuery, SearchTier } from '@/types/search';
import type { SqlConnection } from '@/types/sql';
import { getSegments, getTokens } from '@/utils/search-text';

import { buildArticleTerm, buildPrefixTerm } from './search-terms';
import { type Condition, JSON_LIST } from './statements';
import { getTagSummaries } from './tag-repository';

const TIERS: SearchTier[] = ['title', 'metadata', 'article', 'tagAndArticle'];

const HAS_TAG = `EXISTS (
  SELECT 1 FROM item_tags WHERE itemRowId = hits.rowid AND +tagId IN ${JSON_LIST})`;

export interface SearchHit extends SearchCursor {
  id: string;
}

/** The rows of `table` that match the FTS5 `expression` and satisfy `conditions`. */
interface TierQuery {
  table: string;
  expression: string;
  conditions: Condition[];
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

  for (const tier of TIERS.slice(cursor ? TIERS.indexOf(cursor.tier) : 0)) {
    const tierQuery = hits.length < limit ? await buildTierQuery(sql, tier, segments) : null;
    if (!tierQuery) break;
    const conditions = [...buildFilterConditions(query), ...tierQuery.conditions];
    const rows = await sql.getAll<{ id: string; rowId: number }>(
      `SELECT items.id, items.rowId FROM ${tierQuery.table}(?) AS hits
       CROSS JOIN items ON items.rowId = hits.rowid
       WHERE hits.rowid < ? AND ${conditions.map(({ clause }) => clause).join(' AND ')}
       ORDER BY hits.rowid DESC LIMIT ?`,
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

async function buildTierQuery(
  sql: SqlConnection,
  tier: SearchTier,
  segments: string[],
): Promise<TierQuery | null> {
  const expression = segments.map(buildPrefixTerm).join(' AND ');
  if (tier === 'title') return { table: 'title_search', expression, conditions: [] };
  if (tier === 'metadata') {
    const conditions = [excludeHits('title_search', expression)];
    return { table: 'metadata_search', expression, conditions };
  }

  const conditions = [excludeHits('metadata_search', expression)];
  if (tier === 'tagAndArticle') return buildTagAndArticleQuery(sql, segments, conditions);
  const terms = await Promise.all(segments.map((segment) => buildArticleTerm(sql, segment)));
  return { table: 'article_search', expression: terms.join(' AND '), conditions };
}

/** Finds the items that need a tag for one word and the article for another. */
async function buildTagAndArticleQuery(
  sql: SqlConnection,
  segments: string[],
  conditions: Condition[],
): Promise<TierQuery | null> {
  if (segments.length < 2) return null;
  const tags = (await getTagSummaries(sql)).map(({ id, name }) => ({
    id,
    tokens: getSegments(name).flatMap(getTokens),
  }));
  const tagIdLists = segments.map((segment) =>
    tags.filter(({ tokens }) => matchesTokens(segment, tokens)).map(({ id }) => id),
  );
  if (tagIdLists.flat().length === 0) return null;

  const terms = await Promise.all(segments.map((segment) => buildArticleTerm(sql, segment)));
  const words = terms.map((term, index) => ({ term, tagIds: tagIdLists[index] ?? [] }));
  const requiredTerms = words.filter(({ tagIds }) => tagIds.length === 0).map(({ term }) => term);
  const tagOrArticleConditions = words
    .filter(({ tagIds }) => tagIds.length > 0)
    .map(({ term, tagIds }) => ({
      clause: `(${HAS_TAG} OR +hits.rowid IN (SELECT rowid FROM article_search(?)))`,
      parameters: [JSON.stringify(tagIds), term],
    }));
  return {
    table: 'article_search',
    expression: requiredTerms.join(' AND ') || terms.join(' OR '),
    conditions: [
      { clause: HAS_TAG, parameters: [JSON.stringify(tagIdLists.flat())] },
      ...tagOrArticleConditions,
      ...conditions,
      excludeHits('article_search', terms.join(' AND ')),
    ],
  };
}

function matchesTokens(segment: string, tokens: string[]): boolean {
  return getTokens(segment).every((prefix) => tokens.some((token) => token.startsWith(prefix)));
}

function excludeHits(table: string, expression: string): Condition {
  return { clause: `+hits.rowid NOT IN (SELECT rowid FROM ${table}(?))`, parameters: [expression] };
}

// A filter that few items pass is read from its index once, instead of from the row of each hit.
function buildFilterConditions({ status, bucketId }: SearchQuery): Condition[] {
  const conditions: Condition[] = [{ clause: 'items.deletedAt IS NULL', parameters: [] }];
  if (status !== undefined) conditions.push({ clause: 'items.status = ?', parameters: [status] });
  if (status === 'snoozed') {
    const clause = `+hits.rowid IN (SELECT rowId FROM items WHERE status = 'snoozed' AND deletedAt IS NULL)`;
    conditions.push({ clause, parameters: [] });
  }
  if (bucketId !== undefined) {
    const clause = '+hits.rowid IN (SELECT rowId FROM items WHERE bucketId IS ?)';
    conditions.push({ clause, parameters: [bucketId] });
  }
  return conditions;
}
