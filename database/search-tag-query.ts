import type { SqlConnection } from '@/types/sql';
import { getSegments, getTokens } from '@/utils/search-text';

import { HIT_ROW_ID, type TierQuery } from './search-terms';
import { JSON_LIST } from './statements';
import { getTagSummaries } from './tag-repository';

const HAS_TAG = `EXISTS (
  SELECT 1 FROM item_tags WHERE itemRowId = ${HIT_ROW_ID} AND +tagId IN ${JSON_LIST})`;

/**
 * Finds the items that need a tag for one word and the article for another.
 *
 * @param terms The `article_search` expression of each of `segments`.
 */
export async function buildTagAndArticleQuery(
  sql: SqlConnection,
  segments: string[],
  terms: string[],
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
    ],
  };
}

function matchesTokens(segment: string, tokens: string[]): boolean {
  return getTokens(segment).every((prefix) => tokens.some((token) => token.startsWith(prefix)));
}
