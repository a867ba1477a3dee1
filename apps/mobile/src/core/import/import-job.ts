import type { PickedFile } from '../ports/file-picker';
import type { ImportErrorCode } from './import-error';

interface ImportFailure {
  readonly fileName: string;
  readonly code: ImportErrorCode;
}

/** The state of one batch. It holds nothing from the vault, so it can outlive a lock and be run again. */
export interface ImportJob {
  readonly files: readonly PickedFile[];
  /** The draft that was open when the import began. */
  readonly initialDraftId: string | null;
  /** The files that go into the draft, or `null` until that is decided. Each other file is a document. */
  draftFiles: readonly PickedFile[] | null;
  nextFileIndex: number;
  draftId: string | null;
  readonly documentIds: string[];
  readonly failures: ImportFailure[];
}

export function createImportJob(
  files: readonly PickedFile[],
  draftId: string | null = null,
): ImportJob {
  return {
    files,
    initialDraftId: draftId,
    draftFiles: draftId === null ? null : files,
    nextFileIndex: 0,
    draftId,
    documentIds: [],
    failures: [],
  };
}

/** Deletes the picker's plaintext copies. One that remains is deleted at the next launch. */
export async function deleteCopies(files: readonly PickedFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => file.deleteCopy()));
}
