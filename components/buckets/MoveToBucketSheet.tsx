import { showOverlay } from '@/hooks/stores/overlay-store';
import { useBuckets } from '@/hooks/use-buckets';
import { useItemActions } from '@/hooks/use-item-actions';

import { formatBucket, NO_BUCKET_LABEL } from '../items/item-labels';
import { type ItemSheetProps, useCloseOnSuccess } from '../items/item-sheet';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionSheet';
import { Sheet } from '../ui/Sheet';
import { BucketEditorSheet } from './BucketEditorSheet';

export function MoveToBucketSheet(props: ItemSheetProps & { bucketId?: string | null }) {
  const { itemIds, subtitle, onDone, bucketId } = props;
  const buckets = useBuckets().data ?? [];
  const { setBucket } = useItemActions();
  const closeOnSuccess = useCloseOnSuccess(onDone);

  function moveToBucket(bucket?: { id: string; name: string }): void {
    void closeOnSuccess(() =>
      setBucket(itemIds, bucket?.id ?? null, bucket?.name ?? NO_BUCKET_LABEL),
    );
  }

  const footer = (
    <Button
      label="New bucket"
      icon="plus"
      variant="outlined"
      onPress={() => void showOverlay(<BucketEditorSheet onSaved={moveToBucket} />)}
    />
  );
  return (
    <Sheet title="Move to bucket" subtitle={subtitle} footer={footer}>
      <OptionList
        options={[
          ...buckets.map((bucket) => ({ value: bucket.id, label: formatBucket(bucket) })),
          { value: null, label: NO_BUCKET_LABEL },
        ]}
        value={bucketId}
        onSelect={(selectedId) => moveToBucket(buckets.find(({ id }) => id === selectedId))}
      />
    </Sheet>
  );
}
