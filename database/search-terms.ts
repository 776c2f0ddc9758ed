import type { SqlConnection } from '@/types/sql';
import { getTokens } from '@/utils/search-text';

import { mirrorRowId } from './search-index-repository';
import { type Condition, getColumn } from './statements';

/** The `items.rowId` of the current row of `hits`, the search table in every tier's query. */
export const HIT_ROW_ID = mirrorRowId('hits.rowid');

/** The longest prefix that `article_search` has an index for. */
const MAX_INDEXED_PREFIX_LENGTH = 4;
const MAX_EXPANSION_COUNT = 16;

// Seeks from each distinct word to the next, without reading the words' matches.
const WORDS_WITH_PREFIX = `WITH RECURSIVE words (word) AS (
    SELECT ${selectFirstWordFrom('?1')}
    UNION ALL
    SELECT ${selectFirstWordFrom('word || char(1)')} FROM words WHERE word IS NOT NULL
    LIMIT ${MAX_EXPANSION_COUNT + 1})
  SELECT word FROM words WHERE word IS NOT NULL`;

/** The rows of `table` that match the FTS5 `expression` and satisfy `conditions`. */
export interface TierQuery {
  table: string;
  expression: string;
  conditions: Condition[];
}

/** Tokens never contain a double quote, so quoting leaves no typed character as query syntax. */
export function buildPrefixTerm(segment: string): string {
  const prefixes = getTokens(segment).map((token) => `"${token}"*`);
  return `(${prefixes.join(' AND ')})`;
}

/**
 * Matches what `buildPrefixTerm` does, in `article_search`. FTS5 reads every match of a prefix that
 * has no index before it returns the first, whereas it streams the matches of whole words.
 */
export async function buildArticleTerm(sql: SqlConnection, segment: string): Promise<string> {
  const [token = ''] = getTokens(segment);
  if ([...token].length <= MAX_INDEXED_PREFIX_LENGTH) return buildPrefixTerm(segment);
  const words = await getColumn<string>(sql, WORDS_WITH_PREFIX, [token]);
  if (words.length === 0 || words.length > MAX_EXPANSION_COUNT) return buildPrefixTerm(segment);
  return `(${words.map((word) => `"${word}"`).join(' OR ')})`;
}

function selectFirstWordFrom(start: string): string {
  return `(SELECT term FROM article_words
    WHERE term >= ${start} AND term <= ?1 || char(0x10FFFF) LIMIT 1)`;
}
