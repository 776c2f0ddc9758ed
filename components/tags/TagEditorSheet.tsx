import { useState } from 'react';

import { MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import { getSaveErrorMessage, runAction } from '@/hooks/run-action';
import { useOverlay } from '@/hooks/stores/overlay-store';
import { useServices } from '@/hooks/use-services';
import { useRenameTag, useTags } from '@/hooks/use-tags';
import { normalizeTagName } from '@/services/tags/tag-names';
import type { Tag } from '@/types/tag';
import { formatCount } from '@/utils/text';

import { formatTag } from '../items/item-labels';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { requestConfirmation } from '../ui/ConfirmDialog';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

/** `onRemoved` is called once the tag no longer exists, after a merge or a delete. */
export function TagEditorSheet({ tag, onRemoved }: { tag: Tag; onRemoved?: () => void }) {
  const { tags, itemLists } = useServices();
  const { close } = useOverlay();
  const renameTag = useRenameTag(tag.id);
  const [input, setInput] = useState(tag.name);
  const mergeTarget = useTags().data?.find(
    ({ id, name }) => id !== tag.id && name === normalizeTagName(input),
  );

  function confirmMerge(target: Tag): Promise<boolean> {
    return requestConfirmation({
      title: `Merge into ${formatTag(target.name)}?`,
      description: `Items tagged ${formatTag(tag.name)} will be tagged ${formatTag(target.name)} instead. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
  }

  async function submitName(): Promise<void> {
    if (mergeTarget && !(await confirmMerge(mergeTarget))) return;
    renameTag.mutate(input, {
      onSuccess: () => {
        close();
        if (mergeTarget) onRemoved?.();
      },
    });
  }

  async function confirmDelete(): Promise<void> {
    const itemCount = await itemLists.countScopeItems({ type: 'tag', tagId: tag.id });
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatTag(tag.name)}?`,
      description: `It will be removed from ${formatCount(itemCount, 'item')}. No link is deleted.`,
      confirmLabel: 'Delete tag',
    });
    if (!isConfirmed) return;
    await tags.deleteTag(tag.id);
    close();
    onRemoved?.();
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Delete"
        icon="trash-2"
        variant="destructive"
        onPress={() => void runAction(confirmDelete)}
      />
      <Button label="Save" onPress={() => void submitName()} />
    </ButtonRow>
  );
  return (
    <Sheet
      title="Edit tag"
      subtitle="Use another tag’s name to merge the two"
      hasUnsavedInput={input !== tag.name}
      footer={footer}
    >
      <TextField
        label="Tag name"
        autoCapitalize="none"
        returnKeyType="done"
        lengthLimit={MAX_TAG_NAME_LENGTH}
        value={input}
        errorMessage={getSaveErrorMessage(renameTag.error)}
        onChangeText={(text) => {
          setInput(text);
          renameTag.reset();
        }}
        onSubmitEditing={() => void submitName()}
      />
    </Sheet>
  );
}
