import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/spacing';
import { navigateToReader } from '@/hooks/navigation';
import { useHighlightActions, useHighlights } from '@/hooks/use-highlights';

import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { Touchable } from '../ui/Touchable';
import { Quotation } from './Quotation';

/** Renders nothing for an item without highlights. */
export function HighlightList({ itemId }: { itemId: string }) {
  const { data: highlights = [] } = useHighlights(itemId);
  const { copyText, removeHighlight } = useHighlightActions();
  if (highlights.length === 0) return null;

  return (
    <ListGroup label="Highlights">
      {highlights.map((highlight) => (
        <View key={highlight.id} style={styles.row}>
          <Touchable
            aria-label={highlight.text}
            accessibilityHint="Shows this in Reading mode"
            onPress={() => navigateToReader(itemId, highlight.id)}
            style={styles.quotation}
          >
            <Quotation text={highlight.text} isHighlighted />
          </Touchable>
          <View style={styles.actions}>
            <IconButton
              icon="copy"
              label="Copy highlight"
              size={32}
              color="onSurfaceVariant"
              onPress={() => void copyText(highlight.text)}
            />
            <IconButton
              icon="x"
              label="Remove highlight"
              size={32}
              color="onSurfaceVariant"
              onPress={() => void removeHighlight(highlight)}
            />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  quotation: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.sm },
});
