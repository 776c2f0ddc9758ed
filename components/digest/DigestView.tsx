import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { navigateToItem } from '@/hooks/navigation';
import type { Digest } from '@/services/digest/digest-service';
import { formatNumber } from '@/utils/text';

import { ItemCard } from '../items/ItemCard';
import { ItemSection } from '../items/ItemSection';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DigestCard } from './DigestCard';
import { DigestSummary } from './DigestSummary';

export function DigestView({ digest }: { digest: Digest }) {
  const { run, pendingItems, handledItems, elapsedItems, upcomingItems, reviewCount } = digest;
  return (
    <ScreenScrollView>
      <View style={styles.content}>
        <ItemSection label="Back now" items={elapsedItems}>
          {(item) => <DigestCard item={item} />}
        </ItemSection>
        <RemainderNote count={digest.elapsedCount - elapsedItems.length} />
        <DigestSummary digest={digest} />
        <ItemSection label={run ? undefined : 'Due now'} items={pendingItems}>
          {(item) => <DigestCard item={item} runId={run?.id} />}
        </ItemSection>
        <RemainderNote count={digest.waitingCount} />
        <ListGroup>
          <ListRow
            icon="calendar"
            label="Weekly review"
            value={reviewCount > 0 ? `${formatNumber(reviewCount)} waiting` : 'All clear'}
            onPress={() => router.push('/review')}
          />
        </ListGroup>
        <ItemSection label="Handled" items={handledItems}>
          {(item) => (
            <ItemCard item={item} isBrief isDimmed onPress={() => navigateToItem(item.id)} />
          )}
        </ItemSection>
        <ItemSection label="Upcoming reminders" items={upcomingItems}>
          {(item) => <ItemCard item={item} onPress={() => navigateToItem(item.id)} />}
        </ItemSection>
      </View>
    </ScreenScrollView>
  );
}

function RemainderNote({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <Text variant="labelSmall" color="onSurfaceVariant" style={styles.note}>
      {`${formatNumber(count)} more waiting`}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.lg },
  note: { textAlign: 'center' },
});
