import { getDatabaseByteCount } from '@/database/storage-repository';
import type { PickedFile } from '@/types/files';
import type { ExportFormat, ImportResult, TransferOptions } from '@/types/transfer';

import type { ServiceContext } from '../service-context';
import { deleteAllData, STORAGE_DIRECTORIES } from './delete-all-data';
import { loadExporter, loadImporter } from './lazy-parsers';
import { createProgressReporter } from './progress';

export function createTransferService(context: ServiceContext) {
  const { database, fileStorage, logError } = context;

  /** Writes the library to a temporary file, which replaces that of the previous export. */
  async function exportLibrary(format: ExportFormat, options: TransferOptions = {}) {
    return loadExporter().writeExportFile(context, format, createProgressReporter(options));
  }

  /** Commits the whole file or nothing, then closes it. */
  async function importFile(
    file: PickedFile,
    options: TransferOptions = {},
  ): Promise<ImportResult> {
    try {
      return await loadImporter().importSource(context, file, createProgressReporter(options));
    } finally {
      await file.close().catch(logError);
    }
  }

  async function getStorageByteCount(): Promise<number> {
    const byteCounts = await Promise.all([
      database.runQuery(getDatabaseByteCount),
      ...STORAGE_DIRECTORIES.map((directory) => fileStorage.getDirectoryByteCount(directory)),
    ]);
    return byteCounts.reduce((sum, byteCount) => sum + byteCount);
  }

  return {
    exportLibrary,
    importFile,
    getStorageByteCount,
    deleteAllData: () => deleteAllData(context),
  };
}
