import { zlibSync } from 'fflate';
import { stringToUint8Array } from 'uint8array-extras';

import type { FileWriter } from '../ports/temporary-file-store';

/** The comment's non-ASCII bytes mark the file as binary. */
const FILE_HEADER = '%PDF-1.5\n%\u00e2\u00e3\u00cf\u00d3\n';
const XREF_OFFSET_DIGIT_COUNT = 10;

/** Writes a PDF's file structure (ISO 32000-1, 7.5), and keeps only each object's offset in memory. */
export interface PdfObjectWriter {
  /** Returns a new object number. The object must be written before `writeTrailer`. */
  allocateObjectNumber(): number;
  /** Writes a dictionary with `entries`, and returns its object number. */
  writeDictionary(entries: string, objectNumber?: number): Promise<number>;
  /** Writes `bytes` unchanged, and returns the stream's object number. */
  writeStream(entries: string, bytes: Uint8Array): Promise<number>;
  writeCompressedStream(text: string): Promise<number>;
  writeTrailer(entries: string): Promise<void>;
}

/** Nothing is appended before the first object. */
export function createPdfObjectWriter(output: Pick<FileWriter, 'appendBytes'>): PdfObjectWriter {
  /** The byte offset of object number `index + 1`. */
  const offsets: number[] = [];
  let byteCount = 0;

  function writeBytes(bytes: Uint8Array): Promise<void> {
    byteCount += bytes.length;
    return output.appendBytes(bytes);
  }

  function writeText(text: string): Promise<void> {
    return writeBytes(stringToUint8Array(text));
  }

  function allocateObjectNumber(): number {
    offsets.push(0);
    return offsets.length;
  }

  async function startObject(objectNumber: number, text: string): Promise<void> {
    if (byteCount === 0) await writeText(FILE_HEADER);
    offsets[objectNumber - 1] = byteCount;
    await writeText(`${objectNumber} 0 obj\n${text}`);
  }

  async function writeStream(entries: string, bytes: Uint8Array): Promise<number> {
    const objectNumber = allocateObjectNumber();
    await startObject(objectNumber, `<< /Length ${bytes.length} ${entries} >>\nstream\n`);
    await writeBytes(bytes);
    await writeText('\nendstream\nendobj\n');
    return objectNumber;
  }

  return {
    allocateObjectNumber,
    writeStream,
    writeCompressedStream: (text) =>
      writeStream('/Filter /FlateDecode', zlibSync(stringToUint8Array(text), { level: 1 })),
    async writeDictionary(entries, objectNumber = allocateObjectNumber()) {
      await startObject(objectNumber, `<< ${entries} >>\nendobj\n`);
      return objectNumber;
    },
    writeTrailer(entries) {
      const entryCount = offsets.length + 1;
      const xrefEntries = offsets.map(
        (offset) => `${String(offset).padStart(XREF_OFFSET_DIGIT_COUNT, '0')} 00000 n \n`,
      );
      return writeText(
        `xref\n0 ${entryCount}\n0000000000 65535 f \n${xrefEntries.join('')}` +
          `trailer\n<< /Size ${entryCount} ${entries} >>\nstartxref\n${byteCount}\n%%EOF\n`,
      );
    },
  };
}
