import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { BucketDetails } from '@/services/buckets/bucket-service';
import type { BucketSummary } from '@/types/bucket';

import { runAction } from './run-action';
import { useServices } from './use-services';

const BUCKETS_KEY = ['buckets'];

export function useBuckets() {
  const { buckets } = useServices();
  return useQuery({ queryKey: BUCKETS_KEY, queryFn: buckets.getBuckets });
}

/** Updates the bucket with `bucketId`, or creates one. Resolves with the bucket's id. */
export function useSaveBucket(bucketId: string | undefined) {
  const { buckets } = useServices();
  return useMutation({
    mutationFn: async (details: BucketDetails) => {
      if (bucketId === undefined) return (await buckets.createBucket(details)).id;
      await buckets.updateBucket(bucketId, details);
      return bucketId;
    },
  });
}

export function useReorderBuckets() {
  const { buckets } = useServices();
  const queryClient = useQueryClient();
  return async (orderedBuckets: BucketSummary[]) => {
    // Shown before it is stored, so that the dropped row does not jump back.
    queryClient.setQueryData(BUCKETS_KEY, orderedBuckets);
    const bucketIds = orderedBuckets.map((bucket) => bucket.id);
    const isSaved = await runAction(() => buckets.reorderBuckets(bucketIds));
    if (!isSaved) await queryClient.invalidateQueries({ queryKey: BUCKETS_KEY });
  };
}
