import { ScopeScreen } from '@/components/inbox/ScopeScreen';
import { NO_BUCKET_LABEL } from '@/components/items/item-labels';
import { EmptyState } from '@/components/ui/EmptyState';
import type { InboxScope } from '@/types/item-list';

const ITEMS_WITHOUT_BUCKET: InboxScope = { type: 'bucket', bucketId: null };

export default function NoBucketRoute() {
  return (
    <ScopeScreen
      title={NO_BUCKET_LABEL}
      scope={ITEMS_WITHOUT_BUCKET}
      emptyState={
        <EmptyState
          title="Nothing left to sort"
          description="Links that you save without a bucket appear here."
        />
      }
    />
  );
}
