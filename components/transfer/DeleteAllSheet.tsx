import { useState } from 'react';

import { useOverlay } from '@/hooks/stores/overlay-store';
import { useDeleteAllData } from '@/hooks/use-delete-all-data';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteAllSheet() {
  const { close } = useOverlay();
  const { deleteAllData, isDeleting, errorMessage } = useDeleteAllData();
  const [input, setInput] = useState('');

  async function handleDelete(): Promise<void> {
    if (await deleteAllData()) close();
  }

  const deleteButton = (
    <Button
      label={isDeleting ? 'Deleting…' : 'Delete everything'}
      icon="trash-2"
      variant="destructive"
      isDisabled={isDeleting || input.trim() !== CONFIRMATION_WORD}
      onPress={() => void handleDelete()}
    />
  );
  return (
    <Sheet title="Delete all data?" footer={deleteButton}>
      <Text color="onSurfaceVariant">
        Every link, note, article, bucket, tag and reminder is erased from this phone, and your
        settings are reset. This can’t be undone, so export a backup first if you may want them
        again.
      </Text>
      <Text aria-hidden variant="labelSmall">
        {FIELD_LABEL}
      </Text>
      <TextField
        label={FIELD_LABEL}
        value={input}
        onChangeText={setInput}
        errorMessage={errorMessage}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
