import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { getSaveErrorMessage } from '@/hooks/run-action';
import { findDraft, replaceDraft } from '@/hooks/stores/capture-store';
import { showOverlay, useOverlay } from '@/hooks/stores/overlay-store';
import { useLinkMetadata } from '@/hooks/use-link-metadata';
import { useSaveDraft } from '@/hooks/use-save-draft';
import type { CaptureDraft } from '@/types/capture';
import type { ItemSummary, ReminderMode } from '@/types/item';

import { appendTypedTag } from '../tags/TagPicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FieldError } from '../ui/TextField';
import { CaptureForm } from './CaptureForm';
import { DuplicateSheet } from './DuplicateSheet';
import { LinkEntry } from './LinkEntry';

export interface CaptureResult {
  itemId: string;
  reminderMode: ReminderMode;
  opensItem: boolean;
}

interface CaptureSheetProps {
  initialDraft: CaptureDraft;
  onFinish: (result: CaptureResult) => void;
}

export function CaptureSheet({ initialDraft, onFinish }: CaptureSheetProps) {
  const { close } = useOverlay();
  // Android can remount the app, as for a font size change, while the store keeps the input.
  const [draft, setDraft] = useState(() => findDraft(initialDraft.id) ?? initialDraft);
  const [tagInput, setTagInput] = useState('');
  const metadata = useLinkMetadata(draft.url);
  const saveDraft = useSaveDraft();
  useEffect(() => replaceDraft(draft), [draft]);

  function updateDraft(patch: Partial<CaptureDraft>): void {
    setDraft((current) => ({ ...current, ...patch }));
  }

  function finishCapture(result: CaptureResult): void {
    onFinish(result);
    close();
  }

  function saveLink(opensItem: boolean, allowsDuplicate = false): void {
    const completeDraft = { ...draft, tagNames: appendTypedTag(draft.tagNames, tagInput) };
    saveDraft.mutate(
      { draft: completeDraft, pageTitle: metadata.title, allowsDuplicate },
      {
        onSuccess: (result) => {
          if (result.outcome === 'duplicate') showDuplicate(result.existingItem, opensItem);
          else finishCapture({ itemId: draft.id, reminderMode: draft.reminder.mode, opensItem });
        },
      },
    );
  }

  function showDuplicate(item: ItemSummary, opensItem: boolean): void {
    void showOverlay(
      <DuplicateSheet
        item={item}
        note={draft.note}
        onOpen={() => finishCapture({ itemId: item.id, reminderMode: 'none', opensItem: true })}
        onSaveAnyway={() => saveLink(opensItem, true)}
      />,
    );
  }

  if (draft.url === null) {
    const isShare = draft.source === 'share';
    return (
      <Sheet title={isShare ? 'No link found' : 'Add a link'}>
        <LinkEntry isAfterShare={isShare} onSubmit={(url) => updateDraft({ url })} />
      </Sheet>
    );
  }

  const hasTypedText = [draft.editedTitle, draft.note, tagInput, ...draft.tagNames].some(Boolean);
  const footer = (
    <>
      <FieldError message={getSaveErrorMessage(saveDraft.error)} />
      <View style={styles.buttons}>
        <Button label="Open app" variant="outlined" onPress={() => saveLink(true)} />
        <Button label="Save" onPress={() => saveLink(false)} style={styles.saveButton} />
      </View>
    </>
  );
  return (
    <Sheet title="Save link" hasUnsavedInput={hasTypedText} footer={footer}>
      <CaptureForm
        url={draft.url}
        draft={draft}
        metadata={metadata}
        tagInput={tagInput}
        onChange={updateDraft}
        onTagInputChange={setTagInput}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  saveButton: { flexGrow: 1 },
});
