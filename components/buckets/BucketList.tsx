import { StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { SPACING } from '@/constants/spacing';
import { navigateToBucket } from '@/hooks/navigation';
import { useReorderBuckets } from '@/hooks/use-buckets';
import { useInboxCount } from '@/hooks/use-items';
import type { BucketSummary } from '@/types/bucket';
import { formatNumber } from '@/utils/text';

import { NO_BUCKET_LABEL } from '../items/item-labels';
import { useBottomClearance } from '../ui/AddButton';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { BucketRow } from './BucketRow';

export function BucketList({ buckets }: { buckets: BucketSummary[] }) {
  const reorderBuckets = useReorderBuckets();
  const unsortedCount = useInboxCount({ type: 'bucket', bucketId: null }, 'all');
  const paddingBottom = useBottomClearance();

  function moveBucket(fromIndex: number, toIndex: number): void {
    if (buckets[toIndex]) void reorderBuckets(reorderItems(buckets, fromIndex, toIndex));
  }

  return (
    <ReorderableList
      data={buckets}
      keyExtractor={(bucket) => bucket.id}
      onReorder={({ from, to }) => moveBucket(from, to)}
      renderItem={({ item, index }) => (
        <BucketRow bucket={item} onMove={(offset) => moveBucket(index, index + offset)} />
      )}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListEmptyComponent={
        <EmptyState
          icon="folder"
          title="Group links by topic or project"
          description="Tap + to make your first bucket."
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ListGroup>
            <ListRow
              icon="inbox"
              label={NO_BUCKET_LABEL}
              value={formatNumber(unsortedCount)}
              onPress={() => navigateToBucket(null)}
            />
          </ListGroup>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screenEdge, paddingTop: SPACING.lg },
  footer: { paddingTop: SPACING.sm },
});
