import { showOverlay } from '@/hooks/stores/overlay-store';
import { useBuckets } from '@/hooks/use-buckets';

import { formatBucket, NO_BUCKET_LABEL } from '../items/item-labels';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { BucketEditorSheet } from './BucketEditorSheet';

interface BucketPickerProps {
  bucketId: string | null;
  onChange: (bucketId: string | null) => void;
}

export function BucketPicker({ bucketId, onChange }: BucketPickerProps) {
  const buckets = useBuckets().data ?? [];
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={NO_BUCKET_LABEL}
        isSelected={bucketId === null}
        onPress={() => onChange(null)}
      />
      {buckets.map((bucket) => (
        <Chip
          key={bucket.id}
          role="radio"
          label={formatBucket(bucket)}
          isSelected={bucket.id === bucketId}
          onPress={() => onChange(bucket.id)}
        />
      ))}
      <Chip
        icon="plus"
        label="New bucket"
        onPress={() => void showOverlay(<BucketEditorSheet onSaved={({ id }) => onChange(id)} />)}
      />
    </ChipRow>
  );
}
