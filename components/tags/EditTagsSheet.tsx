import { useState } from 'react';
import { View } from 'react-native';

import { useItemActions } from '@/hooks/use-item-actions';
import { useSharedTagNames } from '@/hooks/use-items';

import { type ItemSheetProps, useCloseOnSuccess } from '../items/item-sheet';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { appendTypedTag, TagPicker } from './TagPicker';

const SUGGESTION_COUNT = 12;

/** Starts from the tags that all the items share; other tags of each item are left alone. */
export function EditTagsSheet({ itemIds, subtitle, onDone }: ItemSheetProps) {
  const sharedNamesQuery = useSharedTagNames(itemIds);
  const { changeTags } = useItemActions();
  const closeOnSuccess = useCloseOnSuccess(onDone);
  const [editedNames, setEditedNames] = useState<string[] | null>(null);
  const [input, setInput] = useState('');
  const sharedNames = sharedNamesQuery.data ?? [];

  function saveTags(): void {
    const addedNames = appendTypedTag(editedNames ?? sharedNames, input);
    const removedNames = sharedNames.filter((name) => !addedNames.includes(name));
    void closeOnSuccess(() => changeTags(itemIds, { addedNames, removedNames }));
  }

  return (
    <Sheet
      title="Tags"
      subtitle={subtitle}
      hasUnsavedInput={editedNames !== null || input !== ''}
      footer={<Button label="Save tags" onPress={saveTags} />}
    >
      <QueryView query={sharedNamesQuery}>
        {() => (
          <View>
            <TagPicker
              tagNames={editedNames ?? sharedNames}
              input={input}
              suggestionCount={SUGGESTION_COUNT}
              onChange={setEditedNames}
              onInputChange={setInput}
            />
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}
