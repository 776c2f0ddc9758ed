import { DELETED_ITEM_RETENTION_DAYS } from '@/constants/limits';
import { useItemActions } from '@/hooks/use-item-actions';
import { formatCount } from '@/utils/text';

import { requestConfirmation } from '../ui/ConfirmDialog';

/** Each action asks first, and resolves with whether the items were deleted. */
export function useDeleteActions() {
  const { deleteItems, deleteItemsForever } = useItemActions();

  async function confirmDelete(itemIds: string[]): Promise<boolean> {
    const pronoun = itemIds.length === 1 ? 'it' : 'them';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${describeSubject(itemIds)}?`,
      description: `You can restore ${pronoun} from Recently deleted for ${DELETED_ITEM_RETENTION_DAYS} days.`,
      confirmLabel: 'Delete',
    });
    return isConfirmed && deleteItems(itemIds);
  }

  async function confirmDeleteForever(itemIds: string[]): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${describeSubject(itemIds)} forever?`,
      description: 'Notes, saved text and highlights go too. This can’t be undone.',
      confirmLabel: 'Delete forever',
    });
    return isConfirmed && deleteItemsForever(itemIds);
  }

  return { confirmDelete, confirmDeleteForever };
}

function describeSubject(itemIds: string[]): string {
  return itemIds.length === 1 ? 'this link' : formatCount(itemIds.length, 'item');
}
