import {
  deleteBucketRow,
  getBuckets,
  getBucketSummaries,
  insertBuckets,
  updateBucketDetails,
  updateBucketOrder,
} from '@/database/bucket-repository';
import type { Bucket } from '@/types/bucket';

import type { ServiceContext } from '../service-context';
import { getDefaultBucketStyle, parseBucketName } from './bucket-fields';

export type BucketDetails = Pick<Bucket, 'name' | 'color' | 'emoji'>;

export function createBucketService({ database, clock, generateId }: ServiceContext) {
  function createBucket(details: Pick<Bucket, 'name'> & Partial<BucketDetails>): Promise<Bucket> {
    return database.runTransaction(async (sql) => {
      const buckets = await getBuckets(sql);
      const bucket: Bucket = {
        ...getDefaultBucketStyle(buckets.length),
        ...details,
        id: generateId(),
        name: parseBucketName(details.name, buckets),
        sortIndex: (buckets.at(-1)?.sortIndex ?? -1) + 1,
        createdAt: clock.getNow().toISOString(),
      };
      await insertBuckets(sql, [bucket]);
      return bucket;
    });
  }

  function updateBucket(id: string, details: BucketDetails): Promise<void> {
    return database.runTransaction(async (sql) => {
      const otherBuckets = (await getBuckets(sql)).filter((bucket) => bucket.id !== id);
      const name = parseBucketName(details.name, otherBuckets);
      await updateBucketDetails(sql, { ...details, id, name });
    });
  }

  return {
    createBucket,
    updateBucket,
    getBuckets: () => database.runQuery(getBucketSummaries),
    reorderBuckets: (bucketIds: string[]) =>
      database.runTransaction((sql) => updateBucketOrder(sql, bucketIds)),
    deleteBucket: (bucketId: string) =>
      database.runTransaction((sql) =>
        deleteBucketRow(sql, bucketId, clock.getNow().toISOString()),
      ),
  };
}
