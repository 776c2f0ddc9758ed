import { useState } from 'react';

import { MAX_BUCKET_NAME_LENGTH } from '@/constants/limits';
import { getSaveErrorMessage, runAction } from '@/hooks/run-action';
import { useOverlay } from '@/hooks/stores/overlay-store';
import { useBuckets, useSaveBucket } from '@/hooks/use-buckets';
import { useServices } from '@/hooks/use-services';
import { getDefaultBucketStyle } from '@/services/buckets/bucket-fields';
import type { BucketDetails } from '@/services/buckets/bucket-service';
import type { Bucket } from '@/types/bucket';
import { formatCount } from '@/utils/text';

import { NO_BUCKET_LABEL } from '../items/item-labels';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { requestConfirmation } from '../ui/ConfirmDialog';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { BucketStylePicker } from './BucketStylePicker';

interface BucketEditorSheetProps {
  /** Absent for a new bucket. */
  bucket?: Bucket;
  onSaved?: (bucket: Pick<Bucket, 'id' | 'name'>) => void;
  onDeleted?: () => void;
}

export function BucketEditorSheet({ bucket, onSaved, onDeleted }: BucketEditorSheetProps) {
  const { buckets, itemLists } = useServices();
  const { close } = useOverlay();
  const saveBucket = useSaveBucket(bucket?.id);
  const bucketCount = useBuckets().data?.length ?? 0;
  const [details, setDetails] = useState<BucketDetails>(
    bucket ?? { name: '', ...getDefaultBucketStyle(bucketCount) },
  );

  function updateDetails(patch: Partial<BucketDetails>): void {
    setDetails({ ...details, ...patch });
    saveBucket.reset();
  }

  function submitDetails(): void {
    if (saveBucket.isPending) return;
    saveBucket.mutate(details, {
      onSuccess: (id) => {
        close();
        onSaved?.({ id, name: details.name.trim() });
      },
    });
  }

  async function confirmDelete({ id, name }: Bucket): Promise<void> {
    const itemCount = await itemLists.countScopeItems({ type: 'bucket', bucketId: id });
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      description:
        itemCount > 0
          ? `Its ${formatCount(itemCount, 'item')} will move to “${NO_BUCKET_LABEL}”.`
          : 'It has no items.',
      confirmLabel: 'Delete bucket',
    });
    if (!isConfirmed) return;
    await buckets.deleteBucket(id);
    close();
    onDeleted?.();
  }

  const footer = (
    <ButtonRow>
      {bucket && (
        <Button
          label="Delete"
          icon="trash-2"
          variant="destructive"
          onPress={() => void runAction(() => confirmDelete(bucket))}
        />
      )}
      <Button label={bucket ? 'Save' : 'Create bucket'} onPress={submitDetails} />
    </ButtonRow>
  );
  return (
    <Sheet
      title={bucket ? 'Edit bucket' : 'New bucket'}
      hasUnsavedInput={details.name !== (bucket?.name ?? '')}
      footer={footer}
    >
      <TextField
        label="Bucket name"
        placeholder="Name, like Recipes or Lisbon trip"
        autoFocus={!bucket}
        returnKeyType="done"
        lengthLimit={MAX_BUCKET_NAME_LENGTH}
        value={details.name}
        errorMessage={getSaveErrorMessage(saveBucket.error)}
        onChangeText={(name) => updateDetails({ name })}
        onSubmitEditing={submitDetails}
      />
      <BucketStylePicker color={details.color} emoji={details.emoji} onChange={updateDetails} />
    </Sheet>
  );
}
