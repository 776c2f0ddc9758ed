import { REVIEW_ROUND_SIZE } from '@/constants/limits';
import { getItemSummaries } from '@/database/item-repository';
import { countReviewItems, getReviewCandidateIds } from '@/database/review-repository';
import type { ItemSummary } from '@/types/item';

import { getReviewCriteria, isDueForReview } from '../reminders/review-rules';
import type { ServiceContext } from '../service-context';

export interface ReviewProgress {
  /** The round's items that still need a decision. */
  remainingItems: ItemSummary[];
  /** Items that need a decision, in this round and in later ones. */
  totalCount: number;
}

export function createReviewService({ database, clock }: ServiceContext) {
  /** Returns the item ids of the next round, oldest first. */
  async function getNextRound(): Promise<string[]> {
    const criteria = getReviewCriteria(clock.getNow());
    const itemIds = await database.runQuery((sql) =>
      getReviewCandidateIds(sql, criteria, REVIEW_ROUND_SIZE),
    );
    return itemIds.slice(0, REVIEW_ROUND_SIZE);
  }

  function getProgress(roundItemIds: string[]): Promise<ReviewProgress> {
    return database.runQuery(async (sql) => {
      const criteria = getReviewCriteria(clock.getNow());
      const items = await getItemSummaries(sql, roundItemIds);
      return {
        remainingItems: items.filter((item) => !item.deletedAt && isDueForReview(item, criteria)),
        totalCount: await countReviewItems(sql, criteria),
      };
    });
  }

  return { getNextRound, getProgress };
}
