import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { ItemSummary } from '@/types/item';

import { Badge, type BadgeProps } from '../ui/Badge';
import { Text } from '../ui/Text';
import { formatBucket, formatTag } from './item-labels';

/** About what one line of a card holds beside its badge. */
const MAX_LINE_LENGTH = 28;

/** A card's last line: reminder, bucket, and the tags that fit, with "+2" for the rest. */
export function ItemDetails({ item, badge }: { item: ItemSummary; badge: BadgeProps | null }) {
  const bucketLabel = formatBucket(item.bucket);
  const tagLabels = item.tagNames.map(formatTag);
  const visibleTagLabels = tagLabels.filter(
    (_, index) =>
      [bucketLabel, ...tagLabels.slice(0, index + 1)].join(' ').length <= MAX_LINE_LENGTH,
  );
  const hiddenTagCount = tagLabels.length - visibleTagLabels.length;

  return (
    <View style={styles.row}>
      {badge && <Badge {...badge} />}
      <View style={styles.labels}>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.names}>
          {[bucketLabel, ...visibleTagLabels].join('\u2002')}
        </Text>
        {hiddenTagCount > 0 && (
          <Text variant="caption" color="onSurfaceVariant">{`+${hiddenTagCount}`}</Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  labels: { flexGrow: 1, flexBasis: 110, flexShrink: 1, flexDirection: 'row', gap: 6 },
  names: { flexShrink: 1 },
});
