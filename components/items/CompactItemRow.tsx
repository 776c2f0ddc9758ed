import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useItemActions } from '@/hooks/use-item-actions';
import { useSelectableItem } from '@/hooks/use-selection';
import { useColors } from '@/hooks/use-theme';
import type { ItemSummary } from '@/types/item';
import { getDisplayHost } from '@/utils/url';

import { Card, ColorBar } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MarkedText } from '../ui/MarkedText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { SearchMatch } from './ItemCard';
import { getSelectableProps, memoizeRow } from './list-row';
import { useDeleteActions } from './use-delete-actions';

/** An archived or deleted item, with its two actions. */
export const CompactItemRow = memoizeRow(function CompactItemRow(props: {
  item: ItemSummary;
  match?: SearchMatch;
}) {
  const { item, match } = props;
  const colors = useColors();
  const { formatDay } = useDateLabels();
  const { restoreItems, unarchiveItems } = useItemActions();
  const { confirmDelete, confirmDeleteForever } = useDeleteActions();
  const selectable = useSelectableItem(item.id);

  const isDeleted = item.deletedAt !== null;
  const date = new Date(item.deletedAt ?? item.archivedAt ?? item.updatedAt);
  const details = `${getDisplayHost(item.url)} · ${formatDay(date, 'EEEE')}`;

  return (
    <Card style={[styles.card, selectable.isSelected && { borderColor: colors.primary }]}>
      <Touchable
        aria-label={`${item.title}, ${details}`}
        style={styles.summary}
        {...getSelectableProps(selectable)}
      >
        <ColorBar color={item.bucket?.color} />
        <View style={styles.texts}>
          <MarkedText
            variant="cardTitle"
            numberOfLines={1}
            text={item.title}
            ranges={match?.titleRanges}
          />
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {details}
          </Text>
          {match?.snippet && <MarkedText variant="caption" numberOfLines={2} {...match.snippet} />}
        </View>
        {selectable.isSelecting && (
          <Icon
            name={selectable.isSelected ? 'check-circle' : 'circle'}
            color={selectable.isSelected ? 'primary' : 'outline'}
          />
        )}
      </Touchable>
      {!selectable.isSelecting && (
        <View style={styles.actions}>
          <IconButton
            icon="rotate-ccw"
            label={`${isDeleted ? 'Restore' : 'Unarchive'} ${item.title}`}
            color="primary"
            background="primaryContainer"
            size={34}
            onPress={() => void (isDeleted ? restoreItems : unarchiveItems)([item.id])}
          />
          <IconButton
            icon="trash-2"
            label={`${isDeleted ? 'Delete forever' : 'Delete'} ${item.title}`}
            color="onSurfaceVariant"
            size={34}
            onPress={() => void (isDeleted ? confirmDeleteForever : confirmDelete)([item.id])}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingEnd: SPACING.sm },
});
