import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { navigateToItem } from '@/hooks/navigation';
import { useDateLabels } from '@/hooks/use-date-labels';
import type { ItemSummary } from '@/types/item';
import { formatCount } from '@/utils/text';
import { getDisplayHost } from '@/utils/url';

import { appendReadingTime } from '../items/item-labels';
import { ItemThumbnail } from '../items/Thumbnail';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The item being decided on, with the reason that it is in the review. */
export function ReviewCard({ item }: { item: ItemSummary }) {
  const { formatAge } = useDateLabels();
  const age = `Saved ${formatAge(new Date(item.createdAt))}`;
  const reason =
    item.ignoredCount > 0 ? `Came up ${formatCount(item.ignoredCount, 'time')}` : 'Never opened';
  return (
    <Touchable
      aria-label={`${item.title}, ${reason}, ${age}`}
      onPress={() => navigateToItem(item.id)}
    >
      <Card style={styles.card}>
        <ItemThumbnail item={item} isWide size={item.imageFileName ? 188 : 112} />
        <View style={styles.texts}>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {appendReadingTime(getDisplayHost(item.url), item)}
          </Text>
          <Text variant="title" numberOfLines={3}>
            {item.title}
          </Text>
          {item.note !== '' && (
            <Text variant="note" color="onSurfaceVariant" numberOfLines={3}>
              {item.note}
            </Text>
          )}
          <View style={styles.details}>
            <Badge icon="clock" tone="tertiary" label={reason} />
            <Text variant="caption" color="onSurfaceVariant">
              {age}
            </Text>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: RADII.group },
  texts: { gap: 6, padding: SPACING.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
