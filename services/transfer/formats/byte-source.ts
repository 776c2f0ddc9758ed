import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { BYTES_PER_MEGABYTE, READ_CHUNK_BYTE_COUNT } from '@/constants/transfer-limits';
import type { PickedFile } from '@/types/files';
import { UserError } from '@/utils/user-error';

import type { ReportProgress } from '../progress';

export type ByteSource = Pick<PickedFile, 'byteCount' | 'readBytes'>;

export interface TextSource extends ByteSource {
  encoding: string;
}

export const TRUNCATED_MESSAGE =
  'This file stops partway through, so it may not have finished downloading. Export or download it again.';

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function validateByteCount(byteCount: number, maxByteCount: number, subject: string): void {
  if (byteCount <= maxByteCount) return;
  const limit = `${maxByteCount / BYTES_PER_MEGABYTE} MB`;
  throw new UserError(`${subject} is larger than ${limit}, the most that Morrowmark can import.`);
}

/** Passes the text to `onText` chunk by chunk, until the end or until `isFinished` returns true. */
export async function streamText(
  source: TextSource,
  reportProgress: ReportProgress,
  onText: (text: string) => void | Promise<void>,
  isFinished = () => false,
): Promise<void> {
  const decoder = new TextDecoder(source.encoding, { fatal: true });
  let offset = 0;
  while (offset < source.byteCount && !isFinished()) {
    const bytes = await source.readBytes(offset, READ_CHUNK_BYTE_COUNT);
    if (bytes.length === 0) throw new UserError(TRUNCATED_MESSAGE);
    offset += bytes.length;
    await onText(decodeChunk(decoder, bytes));
    await reportProgress(offset / source.byteCount);
  }
  if (offset >= source.byteCount) validateLastCharacter(decoder);
}

/** Returns the whole text, with `\n` line endings. */
export async function readText(source: TextSource, reportProgress: ReportProgress) {
  const chunks: string[] = [];
  await streamText(source, reportProgress, (text) => void chunks.push(text));
  return normalizeLineEndings(chunks.join(''));
}

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\r?\n|\r/g, '\n');
}

function decodeChunk(decoder: InstanceType<typeof TextDecoder>, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new UserError(
      'This file isn’t saved as UTF-8, so some letters would come out wrong. Save it again as UTF-8 (“CSV UTF-8” in a spreadsheet).',
    );
  }
}

function validateLastCharacter(decoder: InstanceType<typeof TextDecoder>): void {
  try {
    decoder.decode();
  } catch {
    throw new UserError(TRUNCATED_MESSAGE);
  }
}
