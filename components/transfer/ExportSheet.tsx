import { useOverlay } from '@/hooks/stores/overlay-store';
import { useExport } from '@/hooks/use-transfer';
import type { ExportFormat } from '@/types/transfer';

import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { FieldError } from '../ui/TextField';
import { TransferProgress } from './TransferProgress';

const FORMATS: { format: ExportFormat; icon: IconName; label: string; description: string }[] = [
  {
    format: 'json',
    icon: 'archive',
    label: 'Full backup (JSON)',
    description: 'Links, articles, reminders and settings',
  },
  {
    format: 'csv',
    icon: 'grid',
    label: 'Spreadsheet (CSV)',
    description: 'One row for each link',
  },
  {
    format: 'html',
    icon: 'bookmark',
    label: 'Bookmarks (HTML)',
    description: 'For browsers and other bookmark apps',
  },
];

export function ExportSheet() {
  const { close } = useOverlay();
  const { state, startExport, cancelExport } = useExport();

  async function handleExport(format: ExportFormat): Promise<void> {
    if (await startExport(format)) close();
  }

  if (state.status === 'running') {
    return (
      <Sheet
        title="Export"
        footer={<Button label="Cancel" variant="outlined" onPress={cancelExport} />}
      >
        <TransferProgress label="Preparing your file" progress={state.progress} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Export" subtitle="Choose a format, then where to keep it">
      <FieldError message={state.status === 'failed' ? state.message : null} />
      <ListGroup>
        {FORMATS.map(({ format, ...row }) => (
          <ListRow key={format} {...row} onPress={() => void handleExport(format)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
