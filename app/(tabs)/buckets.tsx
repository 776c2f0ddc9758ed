import { BucketEditorSheet } from '@/components/buckets/BucketEditorSheet';
import { BucketList } from '@/components/buckets/BucketList';
import { AddButton } from '@/components/ui/AddButton';
import { QueryView } from '@/components/ui/QueryView';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useBuckets } from '@/hooks/use-buckets';

export default function BucketsRoute() {
  return (
    <>
      <QueryView query={useBuckets()}>{(buckets) => <BucketList buckets={buckets} />}</QueryView>
      <AddButton label="New bucket" onPress={() => void showOverlay(<BucketEditorSheet />)} />
    </>
  );
}
