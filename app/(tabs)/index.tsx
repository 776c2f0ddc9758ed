import { useAddLink } from '@/components/capture/use-capture-flow';
import { ActiveEmptyState } from '@/components/inbox/ActiveEmptyState';
import { InboxList } from '@/components/inbox/InboxList';
import { AddButton } from '@/components/ui/AddButton';
import { useIsSelecting } from '@/hooks/stores/selection-store';
import type { InboxScope } from '@/types/item-list';

const ALL_ITEMS: InboxScope = { type: 'all' };

export default function ActiveRoute() {
  const addLink = useAddLink();
  const isSelecting = useIsSelecting();
  return (
    <>
      <InboxList scope={ALL_ITEMS} emptyState={<ActiveEmptyState />} />
      {!isSelecting && <AddButton label="Add a link" onPress={addLink} />}
    </>
  );
}
