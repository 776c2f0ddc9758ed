import Papa from 'papaparse';

import { READ_CHUNK_BYTE_COUNT } from '@/constants/transfer-limits';
import type { SourceLink } from '@/types/transfer';
import { formatNumber } from '@/utils/text';
import { UserError } from '@/utils/user-error';

import type { ImportReport } from '../import/import-report';
import { type ReportProgress, scaleProgress } from '../progress';
import { readText, TRUNCATED_MESSAGE } from './byte-source';
import { unescapeFormula } from './csv-formulas';
import { type CsvColumn, type CsvHeader, findCsvHeader, getColumnIndex } from './csv-header';
import type { DetectedSource } from './detect-format';
import { getFolderFields, isArchivedStatus } from './folders';
import { buildSourceLink } from './source-link';
import { parseTagList } from './tag-list';

/** Reads the CSV of every supported app, and of a spreadsheet that has a URL column. */
export async function readCsv(
  source: DetectedSource,
  reportProgress: ReportProgress,
  report: ImportReport,
): Promise<SourceLink[]> {
  const header = findCsvHeader(source.head);
  if (!header) throw new Error(`Expected a CSV header in a source of format ${source.format}`);
  const text = await readText(source, scaleProgress(reportProgress, 0, 0.5));
  const body = removeLeadingLines(text, header.lineIndex + 1);
  const rows = await parseRows(body, header, scaleProgress(reportProgress, 0.5, 1));
  if (isLastRowTruncated(rows, header)) throw new UserError(TRUNCATED_MESSAGE);

  return rows.flatMap((cells, index) => {
    if (isBlankRow(cells)) return [];
    // An unquoted separator has shifted the cells, so none of them can be trusted.
    if (!cells.slice(header.names.length).every(isBlank)) {
      report.recordSkip('extraCells', `${formatRowName(header, index)}: ${cells.join(', ')}`);
      return [];
    }
    return getSourceLink(cells, header);
  });
}

function getSourceLink(cells: string[], header: CsvHeader): SourceLink {
  const isOwnExport = header.names.includes('bucket');
  function getCell(column: CsvColumn): string {
    const cell = cells[getColumnIndex(header, column)] ?? '';
    return isOwnExport ? unescapeFormula(cell) : cell;
  }

  // Raindrop writes a path, whereas Instapaper's folders do not nest and may contain a slash.
  const isInstapaper = header.names.includes('selection');
  const folderNames = isInstapaper ? [getCell('folder')] : getCell('folder').split('/');
  const folder = getFolderFields(folderNames.map((name) => ({ name })));
  return buildSourceLink(getCell('url'), {
    title: getCell('title'),
    note: getCell('note'),
    bucketName: getCell('bucket') || folder.bucketName,
    tagNames: parseTagList(getCell('tags')),
    isArchived: folder.isArchived || isArchivedStatus(getCell('status')),
    dateText: getCell('date'),
  });
}

function parseRows(text: string, header: CsvHeader, reportProgress: ReportProgress) {
  const rows: string[][] = [];
  return new Promise<string[][]>((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: header.delimiter,
      newline: '\n',
      chunkSize: READ_CHUNK_BYTE_COUNT,
      complete: () => resolve(rows),
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // An error past the chunk's rows is in a partial row, which the next chunk parses again.
        const error = errors.find(({ row = 0 }) => row < data.length);
        if (error) return reject(createQuoteError(header, rows.length + (error.row ?? 0)));
        for (const cells of data) rows.push(cells);
        reportProgress(meta.cursor / (text.length || 1))
          .then(() => parser.resume())
          .catch(reject);
      },
    });
  });
}

/** Some programs omit trailing empty cells, so a short row counts only if it is the only one. */
function isLastRowTruncated(rows: string[][], { names }: CsvHeader): boolean {
  const shortRows = rows.filter((cells) => cells.length < names.length && !isBlankRow(cells));
  return shortRows.length === 1 && shortRows[0] === rows.at(-1);
}

function createQuoteError(header: CsvHeader, rowIndex: number): UserError {
  return new UserError(
    `${formatRowName(header, rowIndex)} has a quotation mark that isn’t closed, so the file is incomplete or damaged. Fix that row or export the file again.`,
  );
}

/** Numbers rows as a spreadsheet does. */
function formatRowName({ lineIndex }: CsvHeader, rowIndex: number): string {
  return `Row ${formatNumber(lineIndex + rowIndex + 2)}`;
}

function removeLeadingLines(text: string, lineCount: number): string {
  return text.slice(text.split('\n', lineCount).join('\n').length + 1);
}

/** Also true for a row of only punctuation, such as a rule under the table. */
function isBlankRow(cells: string[]): boolean {
  return !cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
