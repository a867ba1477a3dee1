import { useEffect, useRef, useState } from 'react';

import { ExportCancelledError } from '../../core/export/export-errors';
import type { ExportRequest } from '../../core/export/export-plan';
import { prepareExport, type PreparedExport } from '../../core/export/prepare-export';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';

const PROGRESS_INTERVAL_MS = 100;

type ExportJobState =
  | { readonly status: 'idle' | 'sharing' | 'shared' }
  | { readonly status: 'preparing'; readonly completedPageCount: number }
  /** The file lacks damaged pages, or was completed while the app was in the background. */
  | { readonly status: 'awaitingConfirmation'; readonly preparedExport: PreparedExport }
  | { readonly status: 'failed'; readonly error: unknown };

export interface ExportJob {
  readonly state: ExportJobState;
  /** Also `true` while a cancelled job finishes its current page. */
  readonly isBusy: boolean;
  readonly startExport: (request: ExportRequest) => void;
  readonly confirmSharing: () => void;
  /** Stops the job and deletes its file, unless the file is already in the share sheet. */
  readonly cancelExport: () => void;
}

/** Prepares a file and passes it to the share sheet. Unmounting cancels the job. */
export function useExportJob(): ExportJob {
  const vault = useVault();
  const { appLifecycle, clock, haptics } = vault.ports;
  const [state, setState] = useState<ExportJobState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareExport({ file }: PreparedExport): Promise<void> {
    controllerRef.current = null;
    setState({ status: 'sharing' });
    haptics.playFeedback('success');
    await file.shareFile();
    setState({ status: 'shared' });
  }

  async function runExport(request: ExportRequest): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let nextProgressElapsedMs = 0;
    setState({ status: 'preparing', completedPageCount: 0 });
    const preparedExport = await prepareExport(vault, request, {
      signal,
      onProgress(completedPageCount) {
        if (signal.aborted || clock.getElapsedMs() < nextProgressElapsedMs) return;
        nextProgressElapsedMs = clock.getElapsedMs() + PROGRESS_INTERVAL_MS;
        setState({ status: 'preparing', completedPageCount });
      },
    });
    const { file, damagedPages } = preparedExport;
    if (signal.aborted || vault.lockSignal.aborted) {
      await file.deleteFile();
    } else if (damagedPages.length === 0 && appLifecycle.getState() !== 'background') {
      await shareExport(preparedExport);
    } else {
      signal.addEventListener('abort', () => void file.deleteFile());
      setState({ status: 'awaitingConfirmation', preparedExport });
    }
  }

  function handleError(error: unknown): void {
    if (!(error instanceof ExportCancelledError)) setState({ status: 'failed', error });
  }

  const exportAction = useAsyncAction(runExport, handleError);
  const shareAction = useAsyncAction(shareExport, handleError);
  return {
    state,
    isBusy: exportAction.isPending || shareAction.isPending,
    startExport: exportAction.run,
    confirmSharing() {
      if (state.status === 'awaitingConfirmation') shareAction.run(state.preparedExport);
    },
    cancelExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
