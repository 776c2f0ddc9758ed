import type { SqlConnection, SqlValue } from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';

const BATCH_ROW_COUNT = 500;

/** The values of a JSON array parameter. A list of any length binds as one variable. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Parses each row once. Reading columns straight from `json_each` parses it once per column. */
const PARSED_ROWS = 'parsed AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))';

/** A fragment of SQL with the values of its placeholders. */
export interface Condition {
  clause: string;
  parameters: SqlValue[];
}

export async function getFirst<Row>(
  sql: SqlConnection,
  statement: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await sql.getAll<Row>(statement, parameters);
  return row ?? null;
}

/** Returns the values of a SELECT that has one column. One string crosses to JavaScript. */
export async function getColumn<Value extends SqlValue>(
  sql: SqlConnection,
  statement: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const values = await getValue<string>(
    sql,
    `WITH result (value) AS (${statement}) SELECT json_group_array(value) FROM result`,
    parameters,
  );
  return JSON.parse(values) as Value[];
}

/** Returns the single value of a statement that always yields one row, such as an aggregate. */
export async function getValue<Value extends SqlValue>(
  sql: SqlConnection,
  statement: string,
  parameters?: SqlValue[],
): Promise<Value> {
  const row = await getFirst<Record<string, Value>>(sql, statement, parameters);
  const [value] = Object.values(row ?? {});
  if (value === undefined) throw new Error(`Expected one row, got none from: ${statement}`);
  return value;
}

/**
 * Runs `statement` with `rows` available as the table `batch`. Rows travel as JSON, because one
 * native call per row is what makes bulk writes slow on a phone. Booleans arrive as 0 and 1.
 */
export async function runBatch<Row>(
  sql: SqlConnection,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
  statement: string,
): Promise<void> {
  const selectList = columns.map((column, index) => `value ->> ${index} AS ${column}`).join(', ');
  for (const chunk of splitIntoChunks(rows, BATCH_ROW_COUNT)) {
    const values = chunk.map((row) => columns.map((column) => row[column]));
    await sql.run(`WITH ${PARSED_ROWS}, batch AS (SELECT ${selectList} FROM parsed) ${statement}`, [
      JSON.stringify(values),
    ]);
  }
}

export function insertRows<Row>(
  sql: SqlConnection,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const statement = `INSERT INTO ${table} (${columns.join(', ')}) SELECT * FROM batch`;
  return runBatch(sql, columns, rows, statement);
}

/** Writes `columns` of each row to the row of `table` that has the same `id`. */
export function updateRows<Row extends { id: string }>(
  sql: SqlConnection,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const assignments = columns.map((column) => `${column} = batch.${column}`).join(', ');
  const statement = `UPDATE ${table} SET ${assignments} FROM batch WHERE ${table}.id = batch.id`;
  return runBatch(sql, ['id', ...columns], rows, statement);
}

/** Parses a statement whose rows are one JSON value each. One string crosses to JavaScript. */
export async function getJsonRows<Row>(
  sql: SqlConnection,
  statement: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const rows = await getValue<string | null>(
    sql,
    `WITH result (json) AS (${statement}) SELECT group_concat(json) FROM result`,
    parameters,
  );
  return JSON.parse(`[${rows ?? ''}]`) as Row[];
}

/** Builds the `json_object` arguments that copy `columns` of `table` under their own names. */
export function listJsonFields(table: string, columns: readonly string[]): string {
  return columns.map((column) => `'${column}', ${table}.${column}`).join(', ');
}
