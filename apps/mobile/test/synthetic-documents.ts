import { generateId } from '../src/core/crypto/random';
import { addDays, getToday } from '../src/core/dates/calendar-date';
import { documentTypeSchema, type DocumentDetails } from '../src/core/documents/document';
import { insertDocument } from '../src/core/documents/document-repository';
import { insertPage, setPageText } from '../src/core/documents/page-repository';
import type { Vault } from '../src/core/vault/vault';
import { createSeededRandom } from './seeded-random';
import { writeTestPage } from './test-documents';

const VOCABULARY_SIZE = 30_000;
const FOLDER_COUNT = 12;
const LETTERS = 'eeeeetttaaaoooiiinnnsssrrrhhllddccuumfpgwybvkxjqz';

export interface SyntheticDocument {
  readonly id: string;
  readonly details: DocumentDetails;
  readonly text: string;
}

/** Returns a function that samples pseudo-words with a Zipf distribution, as in natural text. */
function createWordSampler(getRandom: () => number): () => string {
  const getLetter = (): string => LETTERS.charAt(getRandom() * LETTERS.length);
  const vocabulary = Array.from({ length: VOCABULARY_SIZE }, () =>
    Array.from({ length: 3 + getRandom() * 8 }, getLetter).join(''),
  );
  return () => vocabulary[Math.floor(VOCABULARY_SIZE ** getRandom()) - 1] ?? '';
}

/**
 * Fills an empty vault with one-page documents in folders, for benchmarks and the preview's large vault.
 * The pages share one set of blobs.
 */
export function addSyntheticDocuments(
  vault: Vault,
  { documentCount, wordCount = 300 }: { documentCount: number; wordCount?: number },
): Promise<SyntheticDocument[]> {
  const { clock, crypto } = vault.ports;
  const today = getToday(clock);
  const getRandom = createSeededRandom(1);
  const getInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const sampleWord = createWordSampler(getRandom);
  const folderIds = Array.from({ length: FOLDER_COUNT }, () => generateId(crypto));
  const documents = Array.from({ length: documentCount }, (): SyntheticDocument => ({
    id: generateId(crypto),
    text: Array.from({ length: wordCount }, sampleWord).join(' '),
    details: {
      title: Array.from({ length: 3 }, sampleWord).join(' '),
      folderId: folderIds[getInteger(FOLDER_COUNT + 2)] ?? null,
      tags: [`tag${getInteger(40)}`],
      docType: documentTypeSchema.options[getInteger(documentTypeSchema.options.length)] ?? 'other',
      docNumber: `N-${getInteger(1000)}-${getInteger(10_000)}`,
      issueDate: addDays(today, -getInteger(3650)),
      expiryDate: getRandom() < 0.3 ? addDays(today, getInteger(3650)) : null,
      notes: '',
    },
  }));

  return vault.blobs.runWithLease(async (lease) => {
    const templatePage = await writeTestPage(vault, lease, 0, '');
    await vault.runTransaction(async (transaction) => {
      for (const [index, folderId] of folderIds.entries()) {
        await transaction.execute(
          'INSERT OR IGNORE INTO folders (id, name, name_key, created_at) VALUES (?, ?, ?, ?)',
          [folderId, `Folder ${index + 1}`, `folder ${index + 1}`, clock.getEpochMs()],
        );
      }
      for (const [index, { id, details, text }] of documents.entries()) {
        const page = { ...templatePage, id: generateId(crypto) };
        const createdAt = clock.getEpochMs() - (documentCount - index) * 3_600_000;
        await insertDocument(transaction, { id, details, createdAt });
        await insertPage(transaction, { documentId: id }, page);
        await setPageText(transaction, page.id, text);
      }
      await transaction.execute('UPDATE documents SET is_starred = 1 WHERE row_id % 50 = 0');
    });
    return documents;
  });
}
