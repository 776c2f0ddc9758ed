import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_BYTE_COUNT,
  MAX_IMPORT_BYTE_COUNT,
} from '@/constants/transfer-limits';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const LIMITS = `Files can be up to ${MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB, and Morrowmark backups up to ${MAX_BACKUP_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. They never leave your phone.`;

/** What can be imported, shown before a file is chosen. */
export function ImportSources() {
  return (
    <>
      <ListGroup label="Works with">
        <ListRow icon="archive" label="Morrowmark" description="A full backup or a spreadsheet" />
        <ListRow
          icon="globe"
          label="Your browser"
          description="Bookmarks from Chrome, Safari, Firefox or Edge"
        />
        <ListRow
          icon="book-open"
          label="Read-later apps"
          description="Pocket, Instapaper, Raindrop, Readwise or Pinboard"
        />
        <ListRow icon="list" label="A list of links" description="A text file, one link a line" />
      </ListGroup>
      <Text variant="caption" color="onSurfaceVariant">
        {`Links from other apps arrive without a reminder, so your digest stays calm. ${LIMITS}`}
      </Text>
    </>
  );
}
