import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useBuckets } from '@/hooks/use-buckets';
import type { SearchQuery } from '@/types/search';
import { getKeys } from '@/utils/collections';

import { formatBucket, NO_BUCKET_LABEL, STATUS_LABELS } from '../items/item-labels';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { OptionSheet } from '../ui/OptionSheet';

export type Filters = Omit<SearchQuery, 'text'>;

export function SearchFilters(props: { filters: Filters; onChange: (filters: Filters) => void }) {
  const { filters, onChange } = props;
  const buckets = useBuckets().data ?? [];
  const bucketOptions = [
    { value: undefined, label: 'Any bucket' },
    ...buckets.map((bucket) => ({ value: bucket.id, label: formatBucket(bucket) })),
    { value: null, label: NO_BUCKET_LABEL },
  ];
  const hasBucketFilter = filters.bucketId !== undefined;
  const bucketLabel = bucketOptions.find(({ value }) => value === filters.bucketId)?.label;

  function showBucketSheet(): void {
    void showOverlay(
      <OptionSheet
        title="Search in"
        options={bucketOptions}
        value={filters.bucketId}
        onSelect={(bucketId) => onChange({ ...filters, bucketId })}
      />,
    );
  }

  return (
    <View style={styles.container}>
      <ChipRow>
        {getKeys(STATUS_LABELS).map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={STATUS_LABELS[status]}
            isSelected={status === filters.status}
            onPress={() =>
              onChange({ ...filters, status: status === filters.status ? undefined : status })
            }
          />
        ))}
        <Chip
          icon="chevron-down"
          label={hasBucketFilter && bucketLabel ? bucketLabel : 'Bucket'}
          isSelected={hasBucketFilter}
          onPress={showBucketSheet}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.screenEdge } });
