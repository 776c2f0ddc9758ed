import { router } from 'expo-router';

import { useInboxCount, useItemCount } from '@/hooks/use-items';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function ActiveEmptyState() {
  const archivedCount = useItemCount({ list: 'archive' });
  const snoozedCount = useInboxCount({ type: 'all' }, 'snoozed');

  if (archivedCount + snoozedCount > 0) {
    return (
      <EmptyState
        title="Nothing left to get to"
        description="Share a link from any app or tap + to save the next one."
      />
    );
  }
  return (
    <EmptyState title="Nothing saved yet — share a link from any app or tap +">
      <Button
        label="Import bookmarks"
        icon="download"
        variant="outlined"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}
