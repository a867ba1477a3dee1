import type { ImportJob } from '../../core/import/import-job';
import type { ImportDelegate, ImportProgress } from '../../core/import/run-import';

interface Question<Answer> {
  readonly onAnswer: (answer: Answer) => void;
}

export type CombineQuestion = Question<boolean> & { readonly photoCount: number };
export type SplitQuestion = Question<boolean> & {
  readonly fileName: string;
  readonly pageCount: number;
};
export type PasswordQuestion = Question<string | null> & {
  readonly fileName: string;
  readonly isRetry: boolean;
};

/** What the Import screen shows. */
export type ImportStep =
  | { readonly kind: 'waiting' }
  | { readonly kind: 'importing'; readonly progress: ImportProgress }
  | { readonly kind: 'combine'; readonly question: CombineQuestion }
  | { readonly kind: 'split'; readonly question: SplitQuestion }
  | { readonly kind: 'password'; readonly question: PasswordQuestion }
  | { readonly kind: 'interrupted' }
  | { readonly kind: 'failures'; readonly job: ImportJob };

/** Returns a delegate that shows progress and questions as steps. An abort rejects the open question. */
export function createStepDelegate(
  signal: AbortSignal,
  showStep: (step: ImportStep) => void,
): ImportDelegate {
  let progressStep: ImportStep = { kind: 'waiting' };

  function promptUser<Answer>(
    createStep: (onAnswer: (answer: Answer) => void) => ImportStep,
  ): Promise<Answer> {
    return new Promise((resolve, reject) => {
      const rejectQuestion = (): void => reject(new Error('The import was aborted'));
      if (signal.aborted) return rejectQuestion();
      signal.addEventListener('abort', rejectQuestion);
      return showStep(
        createStep((answer) => {
          showStep(progressStep);
          resolve(answer);
        }),
      );
    });
  }

  return {
    signal,
    onProgress(progress) {
      progressStep = { kind: 'importing', progress };
      showStep(progressStep);
    },
    confirmCombine: (photoCount) =>
      promptUser((onAnswer) => ({ kind: 'combine', question: { photoCount, onAnswer } })),
    confirmSplit: (fileName, pageCount) =>
      promptUser((onAnswer) => ({ kind: 'split', question: { fileName, pageCount, onAnswer } })),
    requestPassword: (fileName, isRetry) =>
      promptUser((onAnswer) => ({ kind: 'password', question: { fileName, isRetry, onAnswer } })),
  };
}
