import type { PdfDocument, PdfRenderer } from '../ports/pdf-renderer';
import { ImportError } from './import-error';

/** Resolves to `null` if the user skips the file. `isRetry` follows an incorrect password. */
export type RequestPassword = (isRetry: boolean) => Promise<string | null>;

/** Returns an unencrypted copy, or `null` if `password` is incorrect. */
async function decryptPdf(pdfBytes: Uint8Array, password: string): Promise<Uint8Array | null> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  try {
    const document = await PDFDocument.load(pdfBytes, { password, updateMetadata: false });
    return await document.save({
      addDefaultPage: false,
      updateFieldAppearances: false,
      useObjectStreams: false,
    });
  } catch (error) {
    // The library has no error class for an incorrect password.
    if (error instanceof Error && /password/i.test(error.message)) return null;
    throw new ImportError('malformedFile', error);
  }
}

async function unlockPdf(
  pdfBytes: Uint8Array,
  requestPassword: RequestPassword,
): Promise<Uint8Array> {
  // A file that has only an owner password opens with the empty one.
  let decryptedBytes = await decryptPdf(pdfBytes, '');
  for (let isRetry = false; decryptedBytes === null; isRetry = true) {
    const password = await requestPassword(isRetry);
    if (password === null) throw new ImportError('passwordRequired');
    decryptedBytes = await decryptPdf(pdfBytes, password);
  }
  return decryptedBytes;
}

export async function openPdf(
  renderer: PdfRenderer,
  pdfBytes: Uint8Array,
  requestPassword: RequestPassword,
): Promise<PdfDocument> {
  let result = await renderer.openDocument(pdfBytes);
  if (result.status === 'passwordRequired') {
    result = await renderer.openDocument(await unlockPdf(pdfBytes, requestPassword));
  }
  if (result.status !== 'opened') throw new ImportError('malformedFile');
  if (result.document.pageCount > 0) return result.document;
  await result.document.close();
  throw new ImportError('emptyFile');
}
