import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import type { useLinkMetadata } from '@/hooks/use-link-metadata';
import { getSuggestedTitle } from '@/services/capture/capture-service';
import type { CaptureDraft } from '@/types/capture';
import { getDisplayUrl } from '@/utils/url';

import { BucketPicker } from '../buckets/BucketPicker';
import { Thumbnail } from '../items/Thumbnail';
import { ReminderPicker } from '../reminders/ReminderPicker';
import { TagPicker } from '../tags/TagPicker';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface CaptureFormProps {
  url: string;
  draft: CaptureDraft;
  metadata: ReturnType<typeof useLinkMetadata>;
  tagInput: string;
  onChange: (patch: Partial<CaptureDraft>) => void;
  onTagInputChange: (text: string) => void;
}

export function CaptureForm(props: CaptureFormProps) {
  const { url, draft, metadata, tagInput, onChange, onTagInputChange } = props;
  // A title that arrives while the field is focused must not replace the text under the cursor.
  const [focusedTitle, setFocusedTitle] = useState<string | null>(null);
  const suggestedTitle = getSuggestedTitle(url, draft.sharedTitle, metadata.title);

  return (
    <>
      <Card style={styles.preview}>
        <Thumbnail
          url={url}
          imageUri={metadata.imageUri}
          isPending={metadata.isLoading}
          testIdPrefix="draft-preview"
          size={56}
        />
        <View style={styles.previewTexts}>
          <TextField
            label="Title"
            placeholder="Add a title"
            variant="cardTitle"
            isFrameless
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            lengthLimit={MAX_TITLE_LENGTH}
            value={draft.editedTitle ?? focusedTitle ?? suggestedTitle}
            onChangeText={(editedTitle) => onChange({ editedTitle })}
            onFocus={() => setFocusedTitle(suggestedTitle)}
            onBlur={() => setFocusedTitle(null)}
          />
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {getDisplayUrl(url)}
          </Text>
        </View>
      </Card>
      <TextField
        label="Note"
        placeholder="Add a note: why are you saving this?"
        multiline
        lengthLimit={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
      />
      <View style={styles.firstSection}>
        <SectionLabel>Bucket</SectionLabel>
        <BucketPicker bucketId={draft.bucketId} onChange={(bucketId) => onChange({ bucketId })} />
      </View>
      <View>
        <SectionLabel>Tags</SectionLabel>
        <TagPicker
          tagNames={draft.tagNames}
          input={tagInput}
          onChange={(tagNames) => onChange({ tagNames })}
          onInputChange={onTagInputChange}
        />
      </View>
      <View style={styles.reminderSection}>
        <SectionLabel>Remind me</SectionLabel>
        <ReminderPicker choice={draft.reminder} onChange={(reminder) => onChange({ reminder })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  previewTexts: { flex: 1, gap: 2 },
  firstSection: { marginTop: SPACING.xs },
  reminderSection: { gap: SPACING.sm },
});
