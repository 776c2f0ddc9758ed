import Papa from 'papaparse';

import { normalizeLineEndings } from './byte-source';

/** Header names in lower case, without spaces or punctuation. The first that a file has wins. */
const COLUMN_ALIASES = {
  url: ['url', 'link', 'href', 'uri', 'address'],
  title: ['title', 'name'],
  note: ['note', 'notes', 'documentnote', 'selection', 'comment', 'description'],
  bucket: ['bucket'],
  folder: ['folder', 'collection'],
  tags: ['tags', 'documenttags', 'tag', 'labels'],
  status: ['status', 'location'],
  // prettier-ignore
  date: ['createdat', 'created', 'timeadded', 'timestamp', 'saveddate', 'savedat', 'dateadded', 'date'],
};
const KNOWN_NAMES = Object.values(COLUMN_ALIASES).flat();

/** A tab is first, so that a lone URL column is not split at the commas in its URLs. */
export const CSV_DELIMITERS = ['\t', ',', ';', '|'];
const MAX_PREAMBLE_LINE_COUNT = 50;
const LINK_LINE_PATTERN = /(^|[,;|\t])\s*"?https?:\/\//i;

export type CsvColumn = keyof typeof COLUMN_ALIASES;

export interface CsvHeader {
  lineIndex: number;
  delimiter: string;
  names: string[];
}

/** Returns the line, below any title rows, that names a URL column and the most known columns. */
export function findCsvHeader(head: string): CsvHeader | null {
  const lines = normalizeLineEndings(head).split('\n', MAX_PREAMBLE_LINE_COUNT);
  const linkIndex = lines.findIndex((line) => LINK_LINE_PATTERN.test(line));
  const candidates = lines.flatMap((line, lineIndex) =>
    CSV_DELIMITERS.map((delimiter) => {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      return { lineIndex, delimiter, names: cells.map(normalizeName) };
    }),
  );
  const headers = candidates.filter((header) => {
    // Below the first link, a line that only reads "URL" is part of a list.
    const isBelowLink = linkIndex >= 0 && header.lineIndex >= linkIndex;
    return getColumnIndex(header, 'url') >= 0 && countKnownNames(header) > (isBelowLink ? 1 : 0);
  });
  return headers.sort((a, b) => countKnownNames(b) - countKnownNames(a))[0] ?? null;
}

/** Returns -1 if the file has no such column. */
export function getColumnIndex({ names }: CsvHeader, column: CsvColumn): number {
  const alias = COLUMN_ALIASES[column].find((name) => names.includes(name));
  return alias === undefined ? -1 : names.indexOf(alias);
}

function countKnownNames({ names }: CsvHeader): number {
  return names.filter((name) => KNOWN_NAMES.includes(name)).length;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_\-"'*:]/g, '');
}
