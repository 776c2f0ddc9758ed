import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { MAX_IMPORT_BYTE_COUNT } from '@/constants/transfer-limits';
import { UserError } from '@/utils/user-error';

import type { ReportProgress } from '../progress';
import { type ByteSource, createMemorySource, validateByteCount } from './byte-source';

/** Deflate expands at most 1,032-fold, so one step cannot overshoot the limit by much. */
const STEP_BYTE_COUNT = 32 * 1024;

/** Returns the archive's files, in memory. Their names are never used as paths. */
export async function readZipEntries(
  source: ByteSource,
  reportProgress: ReportProgress,
): Promise<ByteSource[]> {
  const archive = await source.readBytes(0, source.byteCount);
  const entryCount = runUnzip(() => countEntries(archive));

  const entries: ByteSource[] = [];
  let unzippedByteCount = 0;
  const unzip = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      // The sizes that an archive declares can be false.
      unzippedByteCount += chunk.length;
      validateUnzippedByteCount(unzippedByteCount);
      chunks.push(chunk);
      if (isFinal) entries.push(createMemorySource(concatenateBytes(chunks.splice(0))));
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += STEP_BYTE_COUNT) {
    const end = Math.min(offset + STEP_BYTE_COUNT, archive.length);
    runUnzip(() => unzip.push(archive.subarray(offset, end), end === archive.length));
    await reportProgress(end / archive.length);
  }
  if (entries.length < entryCount) throw createDamagedZipError();
  return entries;
}

/** Reads only the archive's directory, so that most bad archives are rejected at once. */
function countEntries(archive: Uint8Array): number {
  let entryCount = 0;
  let declaredByteCount = 0;
  unzipSync(archive, {
    filter({ name, originalSize }) {
      if (name === 'xl/workbook.xml') {
        throw new UserError('This is an Excel workbook. Save it as “CSV UTF-8” and import that.');
      }
      entryCount += 1;
      declaredByteCount += originalSize;
      validateUnzippedByteCount(declaredByteCount);
      return false;
    },
  });
  return entryCount;
}

function validateUnzippedByteCount(byteCount: number): void {
  validateByteCount(byteCount, MAX_IMPORT_BYTE_COUNT, 'Once unzipped, this file');
}

function runUnzip<Result>(task: () => Result): Result {
  try {
    return task();
  } catch (error) {
    throw error instanceof UserError ? error : createDamagedZipError();
  }
}

function createDamagedZipError(): UserError {
  return new UserError(
    'This zip file is incomplete, damaged or locked with a password. Download it again, or unzip it first.',
  );
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
