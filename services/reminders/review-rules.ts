import { subDays } from 'date-fns/subDays';

import type { ReviewCriteria } from '@/database/review-repository';
import type { ReminderItem } from '@/types/item';

const MIN_IGNORED_COUNT = 2;
const MAX_DAYS_WITHOUT_ACTION = 14;

export function getReviewCriteria(now: Date): ReviewCriteria {
  return {
    minIgnoredCount: MIN_IGNORED_COUNT,
    createdBefore: subDays(now, MAX_DAYS_WITHOUT_ACTION).toISOString(),
  };
}

export function isDueForReview(item: ReminderItem, criteria: ReviewCriteria): boolean {
  const isIgnored = item.ignoredCount >= criteria.minIgnoredCount;
  const isStale = item.lastActedAt === null && item.createdAt < criteria.createdBefore;
  return item.status === 'active' && (isIgnored || isStale);
}
