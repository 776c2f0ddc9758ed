import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import { useAutosavedText } from '@/hooks/use-autosaved-text';
import { useServices } from '@/hooks/use-services';
import type { ItemSummary } from '@/types/item';

import { TextField } from '../ui/TextField';

/** With no Save button to refuse at, `maxLength` keeps the text within what can be stored. */
export function ItemTextFields({ item }: { item: ItemSummary }) {
  const { items } = useServices();
  const titleProps = useAutosavedText(item.title, (title) => items.setTitle(item.id, title));
  const noteProps = useAutosavedText(item.note, (note) => items.setNote(item.id, note));
  return (
    <>
      <TextField
        label="Title"
        placeholder="Add a title"
        variant="title"
        isFrameless
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        maxLength={MAX_TITLE_LENGTH}
        lengthLimit={MAX_TITLE_LENGTH}
        {...titleProps}
      />
      <TextField
        label="Note"
        placeholder="Add a note"
        variant="note"
        isFrameless
        multiline
        maxLength={MAX_NOTE_LENGTH}
        lengthLimit={MAX_NOTE_LENGTH}
        style={styles.note}
        {...noteProps}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACING.sm } });
