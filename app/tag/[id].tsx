import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { ScopeScreen } from '@/components/inbox/ScopeScreen';
import { formatTag } from '@/components/items/item-labels';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { TagEditorSheet } from '@/components/tags/TagEditorSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/hooks/navigation';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useTags } from '@/hooks/use-tags';
import type { InboxScope } from '@/types/item-list';

export default function TagRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const scope = useMemo<InboxScope>(() => ({ type: 'tag', tagId: id }), [id]);
  const tags = useTags().data;
  const tag = tags?.find((candidate) => candidate.id === id);
  if (tags && !tag) return <NotFoundScreen title="This tag no longer exists" />;

  return (
    <ScopeScreen
      title={tag ? formatTag(tag.name) : ''}
      scope={scope}
      emptyState={
        <EmptyState
          title="Nothing active with this tag"
          description="Search finds the finished links that have it."
        />
      }
    >
      {tag && (
        <IconButton
          icon="edit-2"
          label="Edit tag"
          onPress={() => void showOverlay(<TagEditorSheet tag={tag} onRemoved={navigateBack} />)}
        />
      )}
    </ScopeScreen>
  );
}
