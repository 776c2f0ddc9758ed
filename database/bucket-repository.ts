import type { Bucket, BucketSummary } from '@/types/bucket';
import type { SqlConnection } from '@/types/sql';

import { insertRows, updateRows } from './statements';

const COLUMNS = ['id', 'name', 'color', 'emoji', 'sortIndex', 'createdAt'] as const;

export function getBuckets(sql: SqlConnection): Promise<Bucket[]> {
  return sql.getAll('SELECT * FROM buckets ORDER BY sortIndex, id');
}

export function getBucketSummaries(sql: SqlConnection): Promise<BucketSummary[]> {
  return sql.getAll(
    `SELECT *, (
       SELECT count(*) FROM items INDEXED BY items_by_bucket
       WHERE bucketId = buckets.id AND deletedAt IS NULL AND status = 'active') AS activeCount
     FROM buckets ORDER BY sortIndex, id`,
  );
}

export function insertBuckets(sql: SqlConnection, buckets: readonly Bucket[]): Promise<void> {
  return insertRows(sql, 'buckets', COLUMNS, buckets);
}

export function updateBucketDetails(
  sql: SqlConnection,
  bucket: Pick<Bucket, 'id' | 'name' | 'color' | 'emoji'>,
): Promise<void> {
  return updateRows(sql, 'buckets', ['name', 'color', 'emoji'], [bucket]);
}

export function updateBucketOrder(sql: SqlConnection, bucketIds: readonly string[]): Promise<void> {
  const rows = bucketIds.map((id, sortIndex) => ({ id, sortIndex }));
  return updateRows(sql, 'buckets', ['sortIndex'], rows);
}

/** Moves the bucket's items to "No bucket", which counts as an edit at `updatedAt`. */
export async function deleteBucketRow(
  sql: SqlConnection,
  bucketId: string,
  updatedAt: string,
): Promise<void> {
  await sql.run('UPDATE items SET bucketId = NULL, updatedAt = ? WHERE bucketId = ?', [
    updatedAt,
    bucketId,
  ]);
  await sql.run('DELETE FROM buckets WHERE id = ?', [bucketId]);
}
