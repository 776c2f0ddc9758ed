import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { navigateToBucket } from '@/hooks/navigation';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useHapticTick } from '@/hooks/use-haptic-tick';
import type { BucketSummary } from '@/types/bucket';
import { formatNumber } from '@/utils/text';

import { getAccessibilityActionProps } from '../ui/accessibility-actions';
import { Card, ColorBar } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BucketEditorSheet } from './BucketEditorSheet';
import { BucketEmoji } from './BucketEmoji';

interface BucketRowProps {
  bucket: BucketSummary;
  onMove: (offset: 1 | -1) => void;
}

export function BucketRow({ bucket, onMove }: BucketRowProps) {
  const startDrag = useReorderableDrag();
  const playTick = useHapticTick();
  const countLabel = `${formatNumber(bucket.activeCount)} active`;
  const moveActions = getAccessibilityActionProps({
    'Move up': () => onMove(-1),
    'Move down': () => onMove(1),
  });

  function handleDragStart(): void {
    playTick();
    startDrag();
  }

  return (
    <View style={styles.spacing}>
      <Card style={styles.card}>
        <Touchable
          aria-label={`${bucket.name}, ${countLabel}`}
          onPress={() => navigateToBucket(bucket.id)}
          onLongPress={handleDragStart}
          style={styles.summary}
          {...moveActions}
        >
          <ColorBar color={bucket.color} />
          <BucketEmoji emoji={bucket.emoji} color={bucket.color} />
          <View style={styles.texts}>
            <Text variant="cardTitle" numberOfLines={2}>
              {bucket.name}
            </Text>
            <Text variant="caption" color="onSurfaceVariant">
              {countLabel}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="edit-2"
          label={`Edit ${bucket.name}`}
          color="onSurfaceVariant"
          size={36}
          onPress={() => void showOverlay(<BucketEditorSheet bucket={bucket} />)}
        />
        <Touchable
          aria-label={`Reorder ${bucket.name}`}
          onPressIn={handleDragStart}
          style={styles.handle}
          {...moveActions}
        >
          <Icon name="menu" color="onSurfaceVariant" />
        </Touchable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { paddingBottom: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  handle: {
    width: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
