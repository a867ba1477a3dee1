import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createWordsFromText } from '../../../test/fakes/fake-text-recognizer';
import { loadNodeSkia } from '../../../test/node/node-skia';
import { createNodeTextRecognizer } from '../../../test/node/node-text-recognizer';
import { addTestDocument, writeTestPage } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { listPages } from '../documents/page-repository';
import { transcodeImage } from '../imaging/transcode-image';
import type { RecognizedWord } from '../ports/text-recognizer';
import { recognizePage } from './recognize-page';

const PAGE_TEXT = 'Warranty card\nWashing machine';
const RECEIPT_PATH = join(__dirname, '../../../../../dev/public/sample-pages/receipt.jpg');

/** Recognizes a page whose successive attempts yield `attempts`. */
async function recognizeAttempts(...attempts: RecognizedWord[][]) {
  const vault = await createTestVault(await createTestPorts());
  const [page] = await listPages(vault.database, { documentId: await addTestDocument(vault) });
  const recognizeWords = vi.spyOn(vault.ports.textRecognizer, 'recognizeWords');
  for (const words of attempts) recognizeWords.mockResolvedValueOnce(words);
  return { ...(await recognizePage(vault, page)), attemptCount: recognizeWords.mock.calls.length };
}

test('recognizes an upright page once', async () => {
  expect(await recognizeAttempts(createWordsFromText(PAGE_TEXT))).toMatchObject({
    attemptCount: 1,
  });
});

test('returns no text for a page that is blank in all four orientations', async () => {
  expect(await recognizeAttempts()).toMatchObject({ text: '', attemptCount: 4 });
});

test('retries a page that yields many words with a low confidence', async () => {
  const noise = createWordsFromText('pJed AjueJieM aulyoew Bulysem').map((word) => ({
    ...word,
    confidence: 0.3,
  }));

  expect(await recognizeAttempts(noise, createWordsFromText(PAGE_TEXT))).toMatchObject({
    text: PAGE_TEXT,
  });
});

test('keeps a short upright text if no orientation is better', async () => {
  const result = await recognizeAttempts(createWordsFromText('Paid'), createWordsFromText('pied'));

  expect(result.text).toBe('Paid');
});

test.each([
  { emptyAttemptCount: 1, angleDegrees: -90, box: { x: 0, y: 0.5, width: 0.25, height: 0.5 } },
  { emptyAttemptCount: 2, angleDegrees: 90, box: { x: 0.75, y: 0, width: 0.25, height: 0.5 } },
  { emptyAttemptCount: 3, angleDegrees: -180, box: { x: 0.5, y: 0.75, width: 0.5, height: 0.25 } },
])(
  'maps a word at $angleDegrees degrees onto the page',
  async ({ emptyAttemptCount, ...expected }) => {
    const box = { x: 0, y: 0, width: 0.5, height: 0.25 };
    const word = { text: 'Warranty', box, confidence: 1, angleDegrees: 0 };

    const { words } = await recognizeAttempts(...Array(emptyAttemptCount).fill([]), [word]);

    expect(words).toMatchObject([expected]);
  },
);

test('reads a receipt that lies on its side, with real OCR', async () => {
  const skia = await loadNodeSkia();
  const textRecognizer = createNodeTextRecognizer(skia);
  onTestFinished(() => textRecognizer.terminateWorker());
  const vault = await createTestVault({ ...(await createTestPorts()), textRecognizer });
  const { bytes, ...size } = transcodeImage(skia, readFileSync(RECEIPT_PATH), {
    maxLongEdgePx: 700,
    rotation: 270,
  });

  const { text } = await vault.blobs.runWithLease(async (lease) => {
    const page = await writeTestPage(vault, lease, 0, '');
    const blobs = { ...page.blobs, image: await lease.writeBlob('image', bytes) };
    return recognizePage(vault, { ...page, ...size, blobs });
  });

  expect(text).toContain('Wall plugs   3.20');
});
