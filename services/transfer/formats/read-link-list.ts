import Papa from 'papaparse';

import { LINK_BATCH_SIZE } from '@/constants/transfer-limits';
import type { SourceLink } from '@/types/transfer';
import { splitIntoChunks } from '@/utils/collections';
import { UserError } from '@/utils/user-error';

import { findLink } from '../../links/find-link';
import { parseLink } from '../../links/parse-link';
import { type ReportProgress, scaleProgress } from '../progress';
import { readText } from './byte-source';
import { CSV_DELIMITERS } from './csv-header';
import type { DetectedSource } from './detect-format';
import { buildSourceLink } from './source-link';

const SAMPLE_LINE_COUNT = 5;
const NEXT_LINK_PATTERN = /[,;]?\s(?=\s*["'(<[]?https?:\/\/)/i;

/** Reads plain text. Each line is treated as shared text, but may hold several links. */
export async function readLinkList(
  source: DetectedSource,
  reportProgress: ReportProgress,
): Promise<SourceLink[]> {
  const text = await readText(source, scaleProgress(reportProgress, 0, 0.5));
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  if (isTable(lines.slice(0, SAMPLE_LINE_COUNT))) {
    throw new UserError(
      'This looks like a table, but no column is named “URL”. Put “URL” above the links and try again.',
    );
  }

  const links: SourceLink[][] = [];
  const batches = splitIntoChunks(lines, LINK_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    links.push(batch.flatMap(getLineLinks));
    await reportProgress(0.5 + (0.5 * (index + 1)) / batches.length);
  }
  return links.flat();
}

/** A line without a link is passed on as it is, to be reported as skipped. */
function getLineLinks(line: string): SourceLink[] {
  const urls = line.split(NEXT_LINK_PATTERN).flatMap((part) => findLink(part)?.url ?? []);
  return (urls.length > 0 ? urls : [line]).map((url) => buildSourceLink(url));
}

/** Read as text, a table's other cells would become part of each URL. */
function isTable(lines: string[]): boolean {
  return CSV_DELIMITERS.some((delimiter) => {
    const rows = Papa.parse<string[]>(lines.join('\n'), { delimiter }).data;
    const columnCount = rows[0]?.length ?? 0;
    // Commas also occur inside URLs, such as a map's, but these hold no spaces or empty parts.
    const hasTextCell = (cells: string[]) =>
      !parseLink(cells[0] ?? '') || cells.some((cell) => /^$|\s/.test(cell));
    return (
      rows.length > 1 &&
      columnCount > 2 &&
      rows.every((cells) => cells.length === columnCount) &&
      rows.some((cells) => cells.some((cell) => parseLink(cell) !== null)) &&
      rows.some(hasTextCell)
    );
  });
}
