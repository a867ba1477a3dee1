import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { expectConsistentBlobs } from '../../test/expect-atomic-operation';
import { createFaultInjector } from '../../test/fault-injector';
import { completeSetup, requireUnlockedVault, restartApp } from '../../test/lock-store-driver';
import { createFastKdfPorts, TEST_PIN } from '../../test/test-access';
import { addTestDocument } from '../../test/test-documents';
import { replacePin } from '../core/access/pin';
import { findDocument, updateDocumentDetails } from '../core/documents/document-repository';
import { listPages } from '../core/documents/page-repository';
import { purgeDocument, restoreDocuments, trashDocuments } from '../core/library/trash';
import { decodeOcrResult } from '../core/ocr/ocr-blob';
import type { Ports } from '../core/ports/platform';
import { collectGarbage } from '../core/vault/garbage-collection';
import { eraseVault, lockVault, unlockWithPin } from './lock-store';

interface ModelDocument {
  id: string;
  title: string;
  pageTexts: string[];
  isTrashed: boolean;
}

interface Model {
  pin: string;
  documents: ModelDocument[];
}

/** Applies one operation to both the app and `model`. `seed` selects its arguments. */
type Command = (model: Model, seed: number, ports: Ports) => Promise<void>;

async function saveDocument(model: Model, seed: number) {
  const title = `Document ${seed}`;
  const pageTexts = Array.from(
    { length: 1 + (seed % 2) },
    (_, index) => `Page ${index} of ${seed}`,
  );
  const id = await addTestDocument(requireUnlockedVault(), { title, pageTexts });
  model.documents.push({ id, title, pageTexts, isTrashed: false });
}

async function restartAndUnlock(model: Model, ports: Ports) {
  await restartApp(ports);
  await unlockWithPin(ports, model.pin);
  await collectGarbage(requireUnlockedVault());
}

function createDocumentCommand(
  run: (document: ModelDocument, model: Model) => Promise<void>,
): Command {
  return async (model, seed) => {
    const document = model.documents[seed % model.documents.length];
    if (document !== undefined) await run(document, model);
  };
}

const COMMANDS: Record<string, Command> = {
  saveDocument,
  renameDocument: createDocumentCommand(async (document) => {
    document.title += '!';
    await updateDocumentDetails(requireUnlockedVault(), document.id, { title: document.title });
  }),
  trashDocument: createDocumentCommand(async (document) => {
    document.isTrashed = true;
    await trashDocuments(requireUnlockedVault(), [document.id]);
  }),
  restoreDocument: createDocumentCommand(async (document) => {
    document.isTrashed = false;
    await restoreDocuments(requireUnlockedVault(), [document.id]);
  }),
  purgeDocument: createDocumentCommand(async (document, model) => {
    if (document.isTrashed) model.documents = model.documents.filter((other) => other !== document);
    await purgeDocument(requireUnlockedVault(), document.id);
  }),
  async changePin(model, seed) {
    model.pin = String(10_000 + seed);
    await replacePin(requireUnlockedVault(), model.pin);
  },
  async lockDuringSave(model, seed, ports) {
    const save = Promise.allSettled([saveDocument(model, seed)]);
    lockVault();
    await save;
    await unlockWithPin(ports, model.pin);
  },
  async crashDuringSave(model, seed, ports) {
    const injector = createFaultInjector(ports);
    await restartAndUnlock(model, injector.ports);
    injector.scheduleFault('interruption', seed % 40);
    await Promise.allSettled([saveDocument(model, seed)]);
    await restartAndUnlock(model, ports);
  },
  restartApp: (model, _seed, ports) => restartAndUnlock(model, ports),
  async eraseVault(model, _seed, ports) {
    Object.assign(model, { pin: TEST_PIN, documents: [] });
    await eraseVault(ports);
    await completeSetup(ports);
  },
};

// The weights keep several documents in the vault, and some of them in Trash.
const commandNameArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.constantFrom('saveDocument', 'trashDocument', 'purgeDocument') },
  { weight: 2, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
);

async function readStoredDocument(id: string) {
  const { database, blobs } = requireUnlockedVault();
  const document = await findDocument(database, id);
  const pages = await listPages(database, { documentId: id });
  const ocrBlobs = await Promise.all(
    pages.map((page) => blobs.readBlob('ocr', page.blobs.ocr?.hash ?? '')),
  );
  const pageTexts = ocrBlobs.map((bytes) => decodeOcrResult(bytes).text);
  return { id, title: document?.title, pageTexts, isTrashed: document?.deletedAt !== null };
}

async function expectVaultToMatch(model: Model) {
  const vault = requireUnlockedVault();
  const ids = await vault.database.queryValues(
    z.string(),
    'SELECT id FROM documents ORDER BY row_id',
  );
  expect(await Promise.all(ids.map(readStoredDocument))).toEqual(model.documents);
  await expectConsistentBlobs(vault);
}

test('matches an in-memory model through random operations, crashes and restarts', async () => {
  const stepsArbitrary = fc.array(fc.tuple(commandNameArbitrary, fc.nat({ max: 999 })), {
    maxLength: 50,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const ports = await createFastKdfPorts();
      const model: Model = { pin: TEST_PIN, documents: [] };
      await restartApp(ports);
      await completeSetup(ports);

      for (const [commandName, seed] of steps) {
        await COMMANDS[commandName]?.(model, seed, ports);
        await expectVaultToMatch(model);
      }
    }),
    { numRuns: 8 },
  );
});
