import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { clearSelection, useSelectionStore } from '@/hooks/stores/selection-store';
import { useItemActions } from '@/hooks/use-item-actions';
import { createStylesHook } from '@/hooks/use-theme';
import { formatCount } from '@/utils/text';

import { MoveToBucketSheet } from '../buckets/MoveToBucketSheet';
import { useDeleteActions } from '../items/use-delete-actions';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { EditTagsSheet } from '../tags/EditTagsSheet';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = {
  Bucket: 'folder',
  Tag: 'hash',
  Remind: 'bell',
  Archive: 'archive',
  Unarchive: 'rotate-ccw',
  Delete: 'trash-2',
  Restore: 'rotate-ccw',
  'Delete forever': 'trash-2',
} satisfies Record<string, IconName>;

type BulkAction = keyof typeof ICONS;

const LIST_ACTIONS = {
  inbox: ['Bucket', 'Tag', 'Remind', 'Archive', 'Delete'],
  archive: ['Bucket', 'Tag', 'Remind', 'Unarchive', 'Delete'],
  deleted: ['Restore', 'Delete forever'],
} satisfies Record<string, BulkAction[]>;

/** The bulk actions of a list. Renders nothing until items are selected. */
export function SelectionBar({ list }: { list: keyof typeof LIST_ACTIONS }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const { archiveItems, unarchiveItems, restoreItems } = useItemActions();
  const { confirmDelete, confirmDeleteForever } = useDeleteActions();
  if (selectedIds.size === 0) return null;

  const itemIds = [...selectedIds];
  const sheetProps = {
    itemIds,
    subtitle: formatCount(itemIds.length, 'item'),
    onDone: clearSelection,
  };

  async function runAndClear(action: (ids: string[]) => Promise<boolean>): Promise<void> {
    if (await action(itemIds)) clearSelection();
  }

  const handlers: Record<BulkAction, () => Promise<void>> = {
    Bucket: () => showOverlay(<MoveToBucketSheet {...sheetProps} />),
    Tag: () => showOverlay(<EditTagsSheet {...sheetProps} />),
    Remind: () => showOverlay(<ReminderSheet {...sheetProps} isBulk />),
    Archive: () => runAndClear(archiveItems),
    Unarchive: () => runAndClear(unarchiveItems),
    Delete: () => runAndClear(confirmDelete),
    Restore: () => runAndClear(restoreItems),
    'Delete forever': () => runAndClear(confirmDeleteForever),
  };

  return (
    <View role="toolbar" aria-label="Selected items" style={[styles.bar, { paddingBottom }]}>
      {LIST_ACTIONS[list].map((label) => {
        const color = ICONS[label] === 'trash-2' ? 'error' : 'onSurface';
        return (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => void handlers[label]()}
            style={styles.action}
          >
            <Icon name={ICONS[label]} color={color} />
            <Text variant="caption" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLow,
  },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
}));
