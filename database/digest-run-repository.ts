import type { DigestRun, RunKind } from '@/types/digest-run';
import type { SqlConnection } from '@/types/sql';

import { getJsonRows, getValue, insertRows, listJsonFields } from './statements';

const COLUMNS = ['id', 'kind', 'runAt', 'localDate'] as const;

/** An expression for the current row of `digest_runs` as a `DigestRun`, without deleted items. */
export const DIGEST_RUN_JSON = `json_object(${listJsonFields('digest_runs', COLUMNS)},
  'itemIds', (${selectEntryIds('TRUE')}), 'skippedItemIds', (${selectEntryIds('isSkipped')}))`;

export async function getLatestRun(sql: SqlConnection, kind: RunKind): Promise<DigestRun | null> {
  const [run] = await getJsonRows<DigestRun>(
    sql,
    `SELECT ${DIGEST_RUN_JSON} FROM digest_runs WHERE kind = ? ORDER BY localDate DESC LIMIT 1`,
    [kind],
  );
  return run ?? null;
}

export function getLatestRunDate(sql: SqlConnection, kind: RunKind): Promise<string | null> {
  return getValue(sql, 'SELECT max(localDate) FROM digest_runs WHERE kind = ?', [kind]);
}

export async function insertRuns(sql: SqlConnection, runs: readonly DigestRun[]): Promise<void> {
  const entries = runs.flatMap((run) =>
    run.itemIds.map((itemId, sortIndex) => ({
      runId: run.id,
      itemId,
      sortIndex,
      isSkipped: run.skippedItemIds.includes(itemId),
    })),
  );
  await insertRows(sql, 'digest_runs', COLUMNS, runs);
  await insertRows(sql, 'digest_entries', ['runId', 'itemId', 'sortIndex', 'isSkipped'], entries);
}

export function deleteRunsAfter(sql: SqlConnection, instant: string): Promise<void> {
  return sql.run('DELETE FROM digest_runs WHERE runAt > ?', [instant]);
}

export function updateEntrySkipped(
  sql: SqlConnection,
  runId: string,
  itemId: string,
  isSkipped: boolean,
): Promise<void> {
  return sql.run('UPDATE digest_entries SET isSkipped = ? WHERE runId = ? AND itemId = ?', [
    Number(isSkipped),
    runId,
    itemId,
  ]);
}

function selectEntryIds(condition: string): string {
  return `SELECT json_group_array(itemId ORDER BY sortIndex)
    FROM digest_entries JOIN items ON items.id = itemId
    WHERE runId = digest_runs.id AND deletedAt IS NULL AND ${condition}`;
}
