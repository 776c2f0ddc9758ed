import { router } from 'expo-router';

import { BYTES_PER_MEGABYTE } from '@/constants/transfer-limits';
import { showOverlay } from '@/hooks/stores/overlay-store';
import { useStorageByteCount } from '@/hooks/use-transfer';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DeleteAllSheet } from './DeleteAllSheet';
import { ExportSheet } from './ExportSheet';

export function DataSettings() {
  const { data: byteCount, isError } = useStorageByteCount();
  const placeholder = isError ? 'Unknown' : '…';
  return (
    <ListGroup label="Your data">
      <ListRow icon="upload" label="Export" onPress={() => void showOverlay(<ExportSheet />)} />
      <ListRow icon="download" label="Import" onPress={() => router.push('/import')} />
      <ListRow
        icon="hard-drive"
        label="Storage used"
        value={byteCount === undefined ? placeholder : formatByteCount(byteCount)}
      />
      <ListRow
        icon="trash-2"
        tone="error"
        label="Delete all data"
        onPress={() => void showOverlay(<DeleteAllSheet />)}
      />
    </ListGroup>
  );
}

function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes >= 1000) return `${(megabytes / 1000).toFixed(1)} GB`;
  return `${megabytes.toFixed(megabytes < 100 ? 1 : 0)} MB`;
}
