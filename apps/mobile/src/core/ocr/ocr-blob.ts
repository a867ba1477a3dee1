import { stringToUint8Array, uint8ArrayToString } from 'uint8array-extras';
import { z } from 'zod';

import type { Page } from '../documents/page';
import { createJsonSchema } from '../vault/sql';
import type { Vault } from '../vault/vault';

const ocrResultSchema = z.object({
  /** The page's text in reading order. */
  text: z.string(),
  /** In reading order. Boxes are fractions of the rendered image's size. */
  words: z.array(
    z.object({
      text: z.string(),
      box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
      angleDegrees: z.number(),
    }),
  ),
});
const ocrBlobSchema = createJsonSchema(ocrResultSchema);

export type OcrResult = z.infer<typeof ocrResultSchema>;
export type OcrWord = OcrResult['words'][number];

export function encodeOcrResult(result: OcrResult): Uint8Array {
  return stringToUint8Array(JSON.stringify(ocrResultSchema.parse(result)));
}

export function decodeOcrResult(bytes: Uint8Array): OcrResult {
  return ocrBlobSchema.parse(uint8ArrayToString(bytes));
}

/** Returns an empty result for a page whose OCR has not finished. */
export async function readOcrResult(vault: Vault, page: Page): Promise<OcrResult> {
  if (page.blobs.ocr === undefined) return { text: '', words: [] };
  return decodeOcrResult(await vault.blobs.readBlob('ocr', page.blobs.ocr.hash));
}
