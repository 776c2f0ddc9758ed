import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import sniffEncoding from 'html-encoding-sniffer';

import type { ByteSource, TextSource } from './byte-source';
import { findCsvHeader } from './csv-header';

const HEAD_BYTE_COUNT = 16 * 1024;

type SourceFormat =
  'zip' | 'binary' | 'backup' | 'pinboard' | 'html' | 'passwords' | 'csv' | 'list';

export interface DetectedSource extends TextSource {
  format: SourceFormat;
  /** The start of the text, decoded leniently. */
  head: string;
}

const SIGNATURES: [SourceFormat, RegExp][] = [
  ['zip', /^PK(\u0003\u0004|\u0005\u0006)/],
  ['binary', /^%PDF-|\u0000\u0000/],
  ['backup', /^\s*\{\s*("|\}|$)/],
  ['pinboard', /^\s*\[\s*(\{|\]|$)/],
  ['html', /^\s*<([!?]|[a-z][a-z\d]*[\s>])/i],
];

/** For a file with other text before its start, which as a list would lose all but its URLs. */
const MARKERS: [SourceFormat, RegExp][] = [
  ['backup', /"schemaVersion"\s*:/],
  ['pinboard', /"href"\s*:/],
  ['html', /<(dt|li)>\s*<(a|h3)\b/i],
];

/** Goes by content alone, because phones rename files and mislabel their types. */
export async function detectFormat(source: ByteSource): Promise<DetectedSource> {
  const bytes = await source.readBytes(0, HEAD_BYTE_COUNT);
  const head = legacyHookDecode(bytes);
  const format = SIGNATURES.find(([, pattern]) => pattern.test(head))?.[0] ?? getTextFormat(head);
  // Outside HTML, a `<meta charset>` is somebody's note and declares nothing.
  const transportLayerEncodingLabel = format === 'html' ? undefined : 'UTF-8';
  return {
    byteCount: source.byteCount,
    readBytes: (offset, length) => source.readBytes(offset, length),
    encoding: sniffEncoding(bytes, { transportLayerEncodingLabel, defaultEncoding: 'UTF-8' }),
    format,
    head,
  };
}

function getTextFormat(head: string): SourceFormat {
  const header = findCsvHeader(head);
  if (!header) return MARKERS.find(([, pattern]) => pattern.test(head))?.[0] ?? 'list';
  // Browsers export passwords with URL and note columns, and Safari zips them with its bookmarks.
  return header.names.includes('password') ? 'passwords' : 'csv';
}
