import { runAction } from '@/hooks/run-action';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useIsOnline } from '@/hooks/use-network-state';
import { useServices } from '@/hooks/use-services';
import type { ItemSummary } from '@/types/item';

import { STATUS_LABELS } from '../items/item-labels';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function ItemStatusLine({ item }: { item: ItemSummary }) {
  const { previews } = useServices();
  const { formatDate } = useDateLabels();
  const isOnline = useIsOnline();

  const previewLabels = {
    pending: isOnline ? 'Preview pending' : 'Preview waits for a connection',
    failed: 'No preview available',
    ready: item.wordCount !== null && 'Available offline',
  };
  const parts = [
    STATUS_LABELS[item.status],
    `Saved ${formatDate(new Date(item.createdAt))}`,
    item.updatedAt !== item.createdAt && `Updated ${formatDate(new Date(item.updatedAt))}`,
    item.archivedAt && `Finished ${formatDate(new Date(item.archivedAt))}`,
    previewLabels[item.previewState],
  ];

  return (
    <>
      <Text variant="caption" color="onSurfaceVariant">
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {item.previewState === 'failed' && (
        <Button
          label="Retry preview"
          icon="refresh-cw"
          variant="text"
          onPress={() => void runAction(() => previews.retryPreview(item.id))}
        />
      )}
    </>
  );
}
