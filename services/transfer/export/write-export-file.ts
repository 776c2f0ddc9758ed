import type { ExportFormat } from '@/types/transfer';
import { getLocalDate } from '@/utils/local-time';

import type { ReportProgress } from '../progress';
import type { ServiceContext } from '../../service-context';
import type { ExportWriter } from './export-writer';
import { writeBackup } from './write-backup';
import { writeBookmarkHtml } from './write-bookmark-html';
import { writeCsv } from './write-csv';

export interface ExportFile {
  fileName: string;
  uri: string;
  mimeType: string;
}

const FORMATS: Record<ExportFormat, { mimeType: string; writeContent: ExportWriter }> = {
  json: { mimeType: 'application/json', writeContent: writeBackup },
  csv: { mimeType: 'text/csv', writeContent: writeCsv },
  html: { mimeType: 'text/html', writeContent: writeBookmarkHtml },
};

export function writeExportFile(
  { database, fileStorage, clock, logError }: ServiceContext,
  format: ExportFormat,
  reportProgress: ReportProgress,
): Promise<ExportFile> {
  const { mimeType, writeContent } = FORMATS[format];
  const fileName = `morrowmark-${getLocalDate(clock.getNow())}.${format}`;

  // One task holds the database queue throughout, which makes the file a consistent snapshot.
  return database.runQuery(async (sql) => {
    // The receiving app may read a shared file late, so it is kept until the next export.
    await fileStorage.clearDirectory('exports');
    try {
      const appendText = (text: string) => fileStorage.appendText('exports', fileName, text);
      await writeContent(sql, { appendText, reportProgress });
    } catch (error) {
      await fileStorage.deleteFile('exports', fileName).catch(logError);
      throw error;
    }
    return { fileName, mimeType, uri: fileStorage.getUri('exports', fileName) };
  });
}
