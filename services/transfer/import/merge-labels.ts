import { getBuckets, insertBuckets } from '@/database/bucket-repository';
import { getTagSummaries, insertTags } from '@/database/tag-repository';
import type { Bucket } from '@/types/bucket';
import type { SqlConnection } from '@/types/sql';
import type { Tag } from '@/types/tag';

import { getBucketNameKey } from '../../buckets/bucket-fields';
import { normalizeTagName } from '../../tags/tag-names';

/** The local id for each imported id. */
export type IdMap = Map<string, string>;

/** New buckets keep their order, after the local ones. */
export async function mergeBuckets(sql: SqlConnection, buckets: readonly Bucket[]): Promise<IdMap> {
  const localBuckets = await getBuckets(sql);
  const firstSortIndex = (localBuckets.at(-1)?.sortIndex ?? -1) + 1;
  const { localIds, newRows } = matchRows(localBuckets, buckets, getBucketNameKey);
  await insertBuckets(
    sql,
    newRows.map((bucket) => ({ ...bucket, sortIndex: firstSortIndex + bucket.sortIndex })),
  );
  return localIds;
}

export async function mergeTags(sql: SqlConnection, tags: readonly Tag[]): Promise<IdMap> {
  const { localIds, newRows } = matchRows(await getTagSummaries(sql), tags, normalizeTagName);
  await insertTags(sql, newRows);
  return localIds;
}

/** Matches by id, then by name ignoring case. A row without a name is left out. */
function matchRows<Row extends { id: string; name: string }>(
  localRows: readonly Pick<Row, 'id' | 'name'>[],
  importedRows: readonly Row[],
  getNameKey: (name: string) => string,
) {
  const localIds: IdMap = new Map(localRows.map(({ id }) => [id, id]));
  const idsByName = new Map(localRows.map(({ id, name }) => [getNameKey(name), id]));
  const newRows: Row[] = [];
  for (const row of importedRows) {
    if (row.name === '' || localIds.has(row.id)) continue;
    const nameKey = getNameKey(row.name);
    const matchedId = idsByName.get(nameKey);
    localIds.set(row.id, matchedId ?? row.id);
    if (matchedId !== undefined) continue;
    idsByName.set(nameKey, row.id);
    newRows.push(row);
  }
  return { localIds, newRows };
}
