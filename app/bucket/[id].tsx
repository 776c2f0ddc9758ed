import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { BucketEditorSheet } from '@/components/buckets/BucketEditorSheet';
import { ScopeScreen } from '@/components/inbox/ScopeScreen';
import { formatBucket } from '@/components/items/item-labels';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/hooks/navigation';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useBuckets } from '@/hooks/use-buckets';
import type { InboxScope } from '@/types/item-list';

export default function BucketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scope = useMemo<InboxScope>(() => ({ type: 'bucket', bucketId: id }), [id]);
  const buckets = useBuckets().data;
  const bucket = buckets?.find((candidate) => candidate.id === id);
  if (buckets && !bucket) return <NotFoundScreen title="This bucket no longer exists" />;

  return (
    <ScopeScreen
      title={bucket ? formatBucket(bucket) : ''}
      scope={scope}
      emptyState={
        <EmptyState
          title="Nothing active in this bucket"
          description="Choose it when you save a link, or long-press cards to move them here."
        />
      }
    >
      {bucket && (
        <IconButton
          icon="edit-2"
          label="Edit bucket"
          onPress={() =>
            void showOverlay(<BucketEditorSheet bucket={bucket} onDeleted={navigateBack} />)
          }
        />
      )}
    </ScopeScreen>
  );
}
