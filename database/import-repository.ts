import type { PreviewState } from '@/types/preview';
import type { SqlConnection } from '@/types/sql';

import { SEARCH_TABLES } from './search-index-repository';
import { getColumn, getValue, JSON_LIST, runBatch } from './statements';

interface RestoredPreview {
  itemId: string;
  state: PreviewState;
  attempts: number;
  isDeferred: boolean;
  hasNoArticle: boolean;
  siteName: string;
  description: string;
  imageUrl: string | null;
  fetchedAt: string | null;
}

const PREVIEW_COLUMNS = [
  'state',
  'attempts',
  'isDeferred',
  'hasNoArticle',
  'siteName',
  'description',
  'imageUrl',
  'fetchedAt',
] as const;

/** The columns in which an import looks up values that the library already holds. */
const STORED_VALUE_QUERIES = {
  duplicateKey: 'SELECT duplicateKey FROM items WHERE deletedAt IS NULL AND duplicateKey',
  itemId: 'SELECT id FROM items WHERE id',
  articleItemId: 'SELECT itemId FROM readable_texts WHERE itemId',
  readyPreviewItemId: `SELECT itemId FROM previews WHERE state = 'ready' AND itemId`,
  highlightId: 'SELECT id FROM highlights WHERE id',
  runId: 'SELECT id FROM digest_runs WHERE id',
};

const DEFAULT_AUTOMERGE = 4;
/** With the default of 16, restoring 10,000 articles merges each word twice instead of once. */
const MAX_ARTICLE_SEGMENT_COUNT = 32;

/** Returns those of `values` that are stored. */
export async function getStoredValues(
  sql: SqlConnection,
  kind: keyof typeof STORED_VALUE_QUERIES,
  values: readonly string[],
): Promise<Set<string>> {
  const statement = `${STORED_VALUE_QUERIES[kind]} IN ${JSON_LIST}`;
  return new Set(await getColumn<string>(sql, statement, [JSON.stringify(values)]));
}

/**
 * Runs `task` while the search index merges its segments only when it must. Merging after every
 * batch would rewrite each word several times. Call it in a transaction.
 */
export async function runBulkWrite<Result>(
  sql: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await setAutomerge(sql, 0);
  // This stays set: lowering it would force a long merge on the next write.
  await sql.run(
    `INSERT INTO article_search (article_search, rank) VALUES ('crisismerge', ${MAX_ARTICLE_SEGMENT_COUNT})`,
  );
  const result = await task();
  await setAutomerge(sql, DEFAULT_AUTOMERGE);
  return result;
}

export async function isLibraryEmpty(sql: SqlConnection): Promise<boolean> {
  const statement = 'SELECT NOT EXISTS (SELECT 1 FROM items WHERE deletedAt IS NULL)';
  return (await getValue<number>(sql, statement)) === 1;
}

export function deferPreviews(sql: SqlConnection, itemIds: readonly string[]): Promise<void> {
  return sql.run(`UPDATE previews SET isDeferred = 1 WHERE itemId IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}

/** Setting `imageUrl` queues the image's download, by trigger. */
export function restorePreviews(
  sql: SqlConnection,
  previews: readonly RestoredPreview[],
): Promise<void> {
  const assignments = PREVIEW_COLUMNS.map((column) => `${column} = batch.${column}`).join(', ');
  return runBatch(
    sql,
    ['itemId', ...PREVIEW_COLUMNS],
    previews,
    `UPDATE previews SET ${assignments} FROM batch WHERE previews.itemId = batch.itemId`,
  );
}

/** Deletes the runs that surfaced nothing: all of them, or those among `runIds`. */
export function deleteEmptyRuns(sql: SqlConnection, runIds?: readonly string[]): Promise<void> {
  return sql.run(
    `DELETE FROM digest_runs
     WHERE (?1 IS NULL OR id IN (SELECT value FROM json_each(?1)))
       AND NOT EXISTS (SELECT 1 FROM digest_entries WHERE runId = digest_runs.id)`,
    [runIds ? JSON.stringify(runIds) : null],
  );
}

function setAutomerge(sql: SqlConnection, segmentCount: number): Promise<void> {
  const statements = SEARCH_TABLES.map(
    (table) => `INSERT INTO ${table} (${table}, rank) VALUES ('automerge', ${segmentCount})`,
  );
  return sql.executeScript(statements.join(';'));
}
