import { MAX_BACKUP_BYTE_COUNT, MAX_IMPORT_BYTE_COUNT } from '@/constants/transfer-limits';
import type { ImportResult, SourceLink } from '@/types/transfer';
import { UserError } from '@/utils/user-error';

import type { ServiceContext } from '../../service-context';
import { restoreBackup } from '../backup/restore-backup';
import { type ByteSource, validateByteCount } from '../formats/byte-source';
import { type DetectedSource, detectFormat } from '../formats/detect-format';
import { readBookmarkHtml } from '../formats/read-bookmark-html';
import { readCsv } from '../formats/read-csv';
import { readLinkList } from '../formats/read-link-list';
import { readPinboardJson } from '../formats/read-pinboard-json';
import { readZipEntries } from '../formats/read-zip';
import { type ReportProgress, scaleProgress } from '../progress';
import { createImportReport, type ImportReport } from './import-report';
import { saveLinks } from './save-links';

/** The share of the progress bar that reading another app's file takes. */
const READING_SHARE = 0.2;

export async function importSource(
  context: ServiceContext,
  file: ByteSource,
  reportProgress: ReportProgress,
): Promise<ImportResult> {
  const source = await detectFormat(file);
  if (source.head.trim() === '') throw new UserError('This file is empty. Export it again.');
  const isOwnBackup = source.format === 'backup' && source.head.includes('"schemaVersion"');
  const maxByteCount = isOwnBackup ? MAX_BACKUP_BYTE_COUNT : MAX_IMPORT_BYTE_COUNT;
  validateByteCount(source.byteCount, maxByteCount, 'This file');

  const report = createImportReport();
  if (source.format === 'backup') {
    await restoreBackup(context, source, reportProgress, report);
  } else {
    const links = await readLinks(source, scaleProgress(reportProgress, 0, READING_SHARE), report);
    await saveLinks(context, links, scaleProgress(reportProgress, READING_SHARE, 1), report);
  }
  return report.getResult();
}

function readLinks(
  source: DetectedSource,
  reportProgress: ReportProgress,
  report: ImportReport,
): Promise<SourceLink[]> {
  switch (source.format) {
    case 'zip':
      return readZippedLinks(source, reportProgress, report);
    case 'html':
      return readBookmarkHtml(source, reportProgress);
    case 'csv':
      return readCsv(source, reportProgress, report);
    case 'pinboard':
      return readPinboardJson(source, reportProgress);
    case 'list':
      return readLinkList(source, reportProgress);
    case 'passwords':
      throw new UserError(
        'This file holds passwords, not bookmarks. Export your bookmarks instead.',
      );
    default:
      throw new UserError(
        'This isn’t a kind of file that Morrowmark can read. Choose an HTML, CSV, JSON, zip or text export.',
      );
  }
}

/** Reads every CSV and bookmark file. Pocket splits its links over several, beside other files. */
async function readZippedLinks(
  source: ByteSource,
  reportProgress: ReportProgress,
  report: ImportReport,
): Promise<SourceLink[]> {
  const entries = await readZipEntries(source, scaleProgress(reportProgress, 0, 0.5));
  const files = await Promise.all(entries.map(detectFormat));
  const linkFiles = files.filter(({ format }) => format === 'csv' || format === 'html');
  if (linkFiles.length === 0) {
    throw new UserError(
      'This zip file holds no CSV or bookmarks file. Unzip it and choose the file with your links.',
    );
  }

  const links: SourceLink[][] = [];
  const fileShare = 0.5 / linkFiles.length;
  for (const [index, file] of linkFiles.entries()) {
    const start = 0.5 + index * fileShare;
    links.push(
      await readLinks(file, scaleProgress(reportProgress, start, start + fileShare), report),
    );
  }
  return links.flat();
}
