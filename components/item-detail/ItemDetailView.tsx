import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { navigateToReader } from '@/hooks/navigation';
import { useItemActions } from '@/hooks/use-item-actions';
import { useServices } from '@/hooks/use-services';
import type { ItemSummary } from '@/types/item';
import { getDisplayUrl } from '@/utils/url';

import { appendReadingTime } from '../items/item-labels';
import { ItemThumbnail } from '../items/Thumbnail';
import { HighlightList } from '../reader/HighlightList';
import { showSnoozeSheet } from '../reminders/SnoozeSheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { BottomBar, ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ItemProperties } from './ItemProperties';
import { ItemStatusLine } from './ItemStatusLine';
import { ItemTextFields } from './ItemTextFields';

interface ItemDetailViewProps {
  item: ItemSummary;
  /** Called once the item has left the active list. */
  onFinish: () => void;
}

export function ItemDetailView({ item, onFinish }: ItemDetailViewProps) {
  const { previews } = useServices();
  const { openLink, archiveItems, unarchiveItems } = useItemActions();
  useEffect(() => void previews.requestPreview(item.id), [previews, item.id]);

  async function completeItem(): Promise<void> {
    if (await archiveItems([item.id])) onFinish();
  }

  return (
    <>
      <ScreenScrollView>
        <View style={styles.image}>
          <ItemThumbnail item={item} isWide size={item.imageFileName ? 168 : 104} />
        </View>
        <View style={styles.texts}>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2} selectable>
            {appendReadingTime(getDisplayUrl(item.url), item)}
          </Text>
          <ItemTextFields item={item} />
        </View>
        <ButtonRow>
          <Button label="Read" icon="book-open" onPress={() => navigateToReader(item.id)} />
          <Button
            label="Open link"
            icon="external-link"
            variant="outlined"
            onPress={() => void openLink(item)}
          />
        </ButtonRow>
        <ItemProperties item={item} />
        <ItemStatusLine item={item} />
        <HighlightList itemId={item.id} />
      </ScreenScrollView>
      <BottomBar>
        {item.status === 'archived' ? (
          <Button
            label="Unarchive"
            icon="rotate-ccw"
            variant="outlined"
            onPress={() => void unarchiveItems([item.id])}
          />
        ) : (
          <ButtonRow>
            <Button
              label="Snooze"
              icon="moon"
              variant="snooze"
              onPress={() => showSnoozeSheet(item, onFinish)}
            />
            <Button
              label="Complete"
              icon="check"
              variant="success"
              onPress={() => void completeItem()}
            />
          </ButtonRow>
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  image: { overflow: 'hidden', borderRadius: RADII.group },
  texts: { gap: SPACING.xs, marginBottom: -SPACING.sm },
});
