import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { ExportFormat, ImportResult, TransferOptions } from '@/types/transfer';
import { formatCount } from '@/utils/text';
import { getUserMessage, UserError } from '@/utils/user-error';

import { showSnackbar } from './stores/snackbar-store';
import { useServices } from './use-services';

export type TransferState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: number }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string }
  | { status: 'succeeded'; result: Result };

const IMPORT_FAILED_MESSAGE = 'The file couldn’t be read or saved. Please try again.';
const EXPORT_FAILED_MESSAGE = 'The export couldn’t be finished. Please try again.';

export function useStorageByteCount() {
  const { transfer } = useServices();
  return useQuery({ queryKey: ['storageByteCount'], queryFn: transfer.getStorageByteCount });
}

export function useImport() {
  const { transfer, device } = useServices();
  const { state, runTransfer, cancelTransfer } = useTransfer<ImportResult>(IMPORT_FAILED_MESSAGE);
  const [fileName, setFileName] = useState('');
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function startImport(): Promise<void> {
    const finalState = await runTransfer(async (options) => {
      const file = await device.fileTransfer.pickFile();
      if (!file) return null;
      setFileName(file.name);
      options.onProgress?.(0);
      return transfer.importFile(file, options);
    });
    // A share or a notification can replace the screen while the import continues.
    if (isMountedRef.current) return;
    if (finalState?.status === 'failed') showSnackbar({ message: finalState.message });
    if (finalState?.status === 'succeeded') {
      showSnackbar({ message: `Imported ${formatCount(finalState.result.addedCount, 'link')}` });
    }
  }

  return { state, fileName, startImport, cancelImport: cancelTransfer };
}

/** Unmounting cancels an export, because it holds up every other use of the database. */
export function useExport() {
  const { transfer, device } = useServices();
  const { state, runTransfer, cancelTransfer } = useTransfer<true>(EXPORT_FAILED_MESSAGE);
  useEffect(() => cancelTransfer, [cancelTransfer]);

  /** Resolves with whether the share sheet was shown, which does not mean the file was saved. */
  async function startExport(format: ExportFormat): Promise<boolean> {
    const finalState = await runTransfer(async (options) => {
      options.onProgress?.(0);
      const { uri, mimeType } = await transfer.exportLibrary(format, options);
      if (options.signal?.aborted) return null;
      await device.fileTransfer.shareFile(uri, mimeType);
      return true;
    });
    return finalState?.status === 'succeeded';
  }

  return { state, startExport, cancelExport: cancelTransfer };
}

/** Runs one cancellable task at a time. A task resolves with null if the user backed out. */
function useTransfer<Result>(failureMessage: string) {
  const { logError } = useServices().device;
  const [state, setState] = useState<TransferState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const cancelTransfer = useCallback(() => controllerRef.current?.abort(), []);

  async function runTransfer(task: (options: TransferOptions) => Promise<Result | null>) {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress: number) => setState({ status: 'running', progress });

    let finalState: TransferState<Result>;
    try {
      const result = await task({ signal, onProgress });
      if (result !== null) finalState = { status: 'succeeded', result };
      else finalState = signal.aborted ? { status: 'cancelled' } : state;
    } catch (error) {
      if (!signal.aborted && !(error instanceof UserError)) logError(error);
      const message = getUserMessage(error, failureMessage);
      finalState = signal.aborted ? { status: 'cancelled' } : { status: 'failed', message };
    }
    controllerRef.current = null;
    setState(finalState);
    return finalState;
  }

  return { state, runTransfer, cancelTransfer };
}
