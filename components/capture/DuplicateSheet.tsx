import { getSaveErrorMessage } from '@/hooks/run-action';
import { useOverlay } from '@/hooks/stores/overlay-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useAppendNote } from '@/hooks/use-save-draft';
import type { ItemSummary } from '@/types/item';

import { ItemCard } from '../items/ItemCard';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

interface DuplicateSheetProps {
  item: ItemSummary;
  /** The note just typed, which Open existing appends to `item`. */
  note: string;
  onOpen: () => void;
  onSaveAnyway: () => void;
}

export function DuplicateSheet({ item, note, onOpen, onSaveAnyway }: DuplicateSheetProps) {
  const { close } = useOverlay();
  const { formatAge } = useDateLabels();
  const appendNote = useAppendNote(item.id);

  function openExisting(): void {
    if (!appendNote.isIdle && !appendNote.isError) return;
    appendNote.mutate(note, {
      onSuccess: () => {
        close();
        onOpen();
      },
    });
  }

  function saveAnyway(): void {
    close();
    onSaveAnyway();
  }

  const footer = (
    <ButtonRow>
      <Button label="Save anyway" variant="outlined" onPress={saveAnyway} />
      <Button label="Open existing" onPress={openExisting} />
    </ButtonRow>
  );
  return (
    <Sheet
      title="Already saved"
      subtitle={`You saved this link ${formatAge(new Date(item.createdAt))}`}
      footer={footer}
    >
      <ItemCard item={item} onPress={openExisting} />
      {note.trim() !== '' && (
        <Text variant="caption" color="onSurfaceVariant">
          Opening it adds the note you just wrote.
        </Text>
      )}
      <FieldError message={getSaveErrorMessage(appendNote.error)} />
    </Sheet>
  );
}
