import { MAX_PAGE_COUNT } from '../documents/page';
import { ImageDecodeError } from '../imaging/images';
import type { PickedFile } from '../ports/file-picker';
import { listDraftPages } from '../scanning/draft-pages';
import { discardDraft, getDefaultTitle } from '../scanning/drafts';
import { writeNewPage, type NewPage } from '../scanning/write-page';
import type { Vault } from '../vault/vault';
import { detectFileFormat } from './file-format';
import { getTitleFromFileName } from './file-title';
import { ImportError } from './import-error';
import { deleteCopies, type ImportJob } from './import-job';
import { openPageReader } from './page-reader';
import { storePagesAsDocuments, storePagesInDraft } from './store-pages';

export interface ImportProgress {
  readonly fileName: string;
  readonly fileIndex: number;
  readonly fileCount: number;
  readonly pageIndex: number;
  readonly pageCount: number;
}

/** The user's side of an import. */
export interface ImportDelegate {
  /** Stops the import before its next page. Nothing of the current file is kept. */
  readonly signal?: AbortSignal;
  onProgress?(progress: ImportProgress): void;
  /** Resolves to `true` for one document, and to `false` for one document per photo. */
  confirmCombine(photoCount: number): Promise<boolean>;
  confirmSplit(fileName: string, pageCount: number): Promise<boolean>;
  /** Resolves to `null` to skip the file. */
  requestPassword(fileName: string, isRetry: boolean): Promise<string | null>;
}

interface ImportContext {
  readonly vault: Vault;
  readonly job: ImportJob;
  readonly delegate: ImportDelegate;
}

/** A single file, or photos that form one document, go to the page editor. */
async function chooseDraftFiles({ job, delegate }: ImportContext): Promise<readonly PickedFile[]> {
  if (job.files.length === 1) return job.files;
  const photos: PickedFile[] = [];
  for (const file of job.files) {
    // An unreadable file is reported when its turn comes.
    const format = await detectFileFormat(file).catch(() => null);
    if (format !== null && format !== 'pdf') photos.push(file);
  }
  return photos.length > 1 && (await delegate.confirmCombine(photos.length)) ? photos : [];
}

async function chooseDestination(
  { vault, job, delegate }: ImportContext,
  file: PickedFile,
  pageCount: number,
): Promise<'draft' | 'documents'> {
  if (pageCount > MAX_PAGE_COUNT) {
    if (await delegate.confirmSplit(file.name, pageCount)) return 'documents';
    throw new ImportError('tooManyPages');
  }
  if (!job.draftFiles?.includes(file)) return 'documents';
  const draftPages = job.draftId === null ? [] : await listDraftPages(vault.database, job.draftId);
  if (draftPages.length + pageCount > MAX_PAGE_COUNT) throw new ImportError('tooManyPages');
  return 'draft';
}

/** Imports all of the file's pages in one transaction, or none. Returns `false` if it was stopped. */
async function importFile(context: ImportContext, file: PickedFile): Promise<boolean> {
  const { vault, job, delegate } = context;
  const fileProgress = {
    fileName: file.name,
    fileIndex: job.nextFileIndex,
    fileCount: job.files.length,
  };
  delegate.onProgress?.({ ...fileProgress, pageIndex: 0, pageCount: 1 });
  const reader = await openPageReader(vault.ports, file, (isRetry) =>
    delegate.requestPassword(file.name, isRetry),
  );
  try {
    const { pageCount } = reader;
    const destination = await chooseDestination(context, file, pageCount);
    return await vault.blobs.runWithLease(async (lease) => {
      const pages: NewPage[] = [];
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        delegate.onProgress?.({ ...fileProgress, pageIndex, pageCount });
        pages.push(await writeNewPage(vault, lease, await reader.readPage(pageIndex)));
        if (delegate.signal?.aborted) return false;
      }
      const title = getTitleFromFileName(file.name) ?? getDefaultTitle(vault.ports.clock);
      if (destination === 'draft')
        job.draftId = await storePagesInDraft(vault, job.draftId, title, pages);
      else job.documentIds.push(...(await storePagesAsDocuments(vault, title, pages)));
      return true;
    });
  } finally {
    // A failure to close must not make a stored file look unimported.
    await reader.close().catch(() => undefined);
  }
}

/**
 * Imports the job's remaining files and records the outcome in `job`. Rejects if the vault locks or a
 * write fails; another call then continues with the interrupted file.
 */
export async function runImport(
  vault: Vault,
  job: ImportJob,
  delegate: ImportDelegate,
): Promise<void> {
  const context = { vault, job, delegate };
  job.draftFiles ??= await chooseDraftFiles(context);
  for (const file of job.files.slice(job.nextFileIndex)) {
    try {
      if (delegate.signal?.aborted || !(await importFile(context, file))) return;
    } catch (error) {
      if (delegate.signal?.aborted) return;
      if (!(error instanceof ImportError || error instanceof ImageDecodeError)) throw error;
      const code = error instanceof ImportError ? error.code : 'malformedFile';
      job.failures.push({ fileName: file.name, code });
    }
    job.nextFileIndex++;
    await deleteCopies([file]);
  }
}

/** Abandons a stopped job. Documents that it has saved remain, and a draft that it created does not. */
export async function cancelImport(vault: Vault, job: ImportJob): Promise<void> {
  await deleteCopies(job.files.slice(job.nextFileIndex));
  if (job.draftId !== null && job.initialDraftId === null) await discardDraft(vault, job.draftId);
}
