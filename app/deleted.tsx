import { StyleSheet } from 'react-native';

import { CompactItemRow } from '@/components/items/CompactItemRow';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { DELETED_ITEM_RETENTION_DAYS } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import { useItemList } from '@/hooks/use-items';
import { useSelectionSource } from '@/hooks/use-selection';
import type { ItemListQuery } from '@/types/item-list';

const DELETED_QUERY: ItemListQuery = { list: 'deleted' };
const RETENTION_NOTE = `Deleted links stay here for ${DELETED_ITEM_RETENTION_DAYS} days, then go for good.`;

export default function DeletedRoute() {
  const items = useItemList(DELETED_QUERY);
  useSelectionSource(DELETED_QUERY);
  return (
    <Screen>
      <SelectionHeader>
        <TopBar title="Recently deleted" />
      </SelectionHeader>
      <PagedList
        query={items}
        keyExtractor={(item) => item.id}
        renderRow={(item) => <CompactItemRow item={item} />}
        header={
          <Text variant="bodySmall" color="onSurfaceVariant" style={styles.note}>
            {RETENTION_NOTE}
          </Text>
        }
        emptyState={
          <EmptyState
            icon="trash-2"
            tone="neutral"
            title="Nothing deleted"
            description={RETENTION_NOTE}
          />
        }
      />
      <SelectionBar list="deleted" />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACING.md } });
