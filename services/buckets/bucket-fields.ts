import { BUCKET_COLORS, DEFAULT_BUCKET_EMOJI } from '@/constants/bucket-styles';
import { MAX_BUCKET_NAME_LENGTH } from '@/constants/limits';
import type { Bucket } from '@/types/bucket';
import { collapseWhitespace } from '@/utils/text';
import { UserError } from '@/utils/user-error';

import { validateLength } from '../items/item-fields';

/** Equal for names that differ only in case. */
export function getBucketNameKey(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

export function parseBucketName(input: string, otherBuckets: Bucket[]): string {
  const name = validateLength(collapseWhitespace(input), MAX_BUCKET_NAME_LENGTH, 'bucket name');
  if (name === '') throw new UserError('Enter a name for the bucket.');
  const nameKey = getBucketNameKey(name);
  const conflict = otherBuckets.find((bucket) => getBucketNameKey(bucket.name) === nameKey);
  if (conflict) throw new UserError(`You already have a bucket called “${conflict.name}”.`);
  return name;
}

/** Successive buckets cycle through the colours. */
export function getDefaultBucketStyle(bucketIndex: number): Pick<Bucket, 'color' | 'emoji'> {
  const color = BUCKET_COLORS[bucketIndex % BUCKET_COLORS.length] ?? BUCKET_COLORS[0];
  return { color: color.hex, emoji: DEFAULT_BUCKET_EMOJI };
}
