import { useLocalSearchParams } from 'expo-router';

import { ItemDetailView } from '@/components/item-detail/ItemDetailView';
import { useDeleteActions } from '@/components/items/use-delete-actions';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { navigateBack } from '@/hooks/navigation';
import { useItemActions } from '@/hooks/use-item-actions';
import { useItem } from '@/hooks/use-items';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const itemQuery = useItem(id);
  const { shareLink, restoreItems } = useItemActions();
  const { confirmDelete } = useDeleteActions();
  const item = itemQuery.data;

  async function deleteItem(): Promise<void> {
    if (await confirmDelete([id])) navigateBack();
  }

  if (item === null) return <NotFoundScreen title="This link is no longer saved" />;
  if (item?.deletedAt) {
    return (
      <NotFoundScreen title="This link was deleted" description={item.title}>
        <Button label="Restore" icon="rotate-ccw" onPress={() => void restoreItems([id])} />
      </NotFoundScreen>
    );
  }
  return (
    <Screen>
      <TopBar>
        {item && (
          <>
            <IconButton
              icon="share-2"
              label="Share link"
              onPress={() => void shareLink(item.url)}
            />
            <IconButton icon="trash-2" label="Delete" onPress={() => void deleteItem()} />
          </>
        )}
      </TopBar>
      <QueryView query={itemQuery}>
        {(data) => data && <ItemDetailView key={id} item={data} onFinish={navigateBack} />}
      </QueryView>
    </Screen>
  );
}
