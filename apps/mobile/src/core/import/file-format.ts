import { includes as includesBytes, stringToUint8Array } from 'uint8array-extras';

import { detectImageFormat, type ImageFormat } from '../imaging/image-header';
import type { ReadableFile } from '../ports/temporary-file-store';

/** PDF readers accept the header anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;

/** Identifies a file by its content. Its name is ignored. */
export async function detectFileFormat(file: ReadableFile): Promise<ImageFormat | 'pdf' | null> {
  const header = await file.readBytes(0, HEADER_BYTE_COUNT);
  return (
    detectImageFormat(header) ?? (includesBytes(header, stringToUint8Array('%PDF-')) ? 'pdf' : null)
  );
}
