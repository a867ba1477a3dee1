import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportJob } from '../../core/import/import-job';
import { cancelImport, runImport } from '../../core/import/run-import';
import type { ScreenProps } from '../../state/routes/routes';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { createStepDelegate, type ImportStep } from './import-step';
import { clearPendingImport, getPendingImport } from './pending-import';
import { createResultAction } from './result-action';

interface ImportControls {
  readonly step: ImportStep;
  /** Continues an interrupted job, or opens the picker again after a finished one. */
  readonly startImport: () => void;
  readonly showResult: (job: ImportJob) => void;
  readonly stopImport: () => void;
}

interface ImportRun {
  readonly controller: AbortController;
  /** Rejects if the picker fails. */
  readonly job: Promise<ImportJob>;
  readonly completion: Promise<void>;
}

/** Runs the route's import while the screen is mounted. */
export function useImport({ route, navigation }: ScreenProps<'Import'>): ImportControls {
  const { t } = useTranslation('scan');
  const vault = useVault();
  const [step, setStep] = useState<ImportStep>({ kind: 'waiting' });
  const [attemptCount, setAttemptCount] = useState(1);
  const runRef = useRef<ImportRun | null>(null);

  function announceDocuments({ documentIds }: ImportJob): void {
    if (documentIds.length > 0)
      showSnackbar({ message: t('import.imported', { count: documentIds.length }) });
  }

  function showResult(job: ImportJob): void {
    clearPendingImport();
    announceDocuments(job);
    navigation.dispatch((state) => createResultAction(state, job));
  }

  const startRun = useEffectEvent((): ImportRun => {
    const controller = new AbortController();
    const { signal } = controller;
    const pendingJob = getPendingImport(vault.ports.filePicker, route);
    const completion = pendingJob
      .then(async (job) => {
        await runImport(vault, job, createStepDelegate(signal, setStep));
        if (signal.aborted) return;
        if (job.failures.length > 0) setStep({ kind: 'failures', job });
        else showResult(job);
      })
      .catch(() => {
        if (!signal.aborted) setStep({ kind: 'interrupted' });
      });
    return { controller, job: pendingJob, completion };
  });

  useEffect(() => {
    const run = startRun();
    runRef.current = run;
    return () => run.controller.abort();
  }, [attemptCount]);

  function startImport(): void {
    if (step.kind === 'failures') clearPendingImport();
    setStep({ kind: 'waiting' });
    setAttemptCount(attemptCount + 1);
  }

  const stopAction = useAsyncAction(async () => {
    const run = runRef.current;
    clearPendingImport();
    navigation.goBack();
    if (run === null) return;
    run.controller.abort();
    await run.completion;
    const job = await run.job.catch(() => null);
    if (job === null) return;
    await cancelImport(vault, job);
    announceDocuments(job);
  });

  return { step, startImport, showResult, stopImport: stopAction.run };
}
