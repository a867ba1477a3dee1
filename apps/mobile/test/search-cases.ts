import { z } from 'zod';

import { listFolders } from '../src/core/library/folder-tree';
import { createFolder } from '../src/core/library/folders';
import { trashDocuments } from '../src/core/library/trash';
import { searchDocuments } from '../src/core/search/search-documents';
import type { Vault } from '../src/core/vault/vault';
import { addTestDocument } from './test-documents';
import { createTestPorts } from './test-ports';
import { createTestVault } from './test-vault';

const optionalTextSchema = z.string().nullable().default(null);

const searchCasesSchema = z.object({
  documents: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      folder: optionalTextSchema,
      tags: z.array(z.string()).default([]),
      docNumber: optionalTextSchema,
      issueDate: optionalTextSchema,
      expiryDate: optionalTextSchema,
      notes: z.string().default(''),
      ocrText: z.string().default(''),
      trashed: z.boolean().default(false),
    }),
  ),
  queries: z.array(z.object({ id: z.string(), query: z.string() })),
});

async function findOrCreateFolder(vault: Vault, name: string): Promise<string> {
  const folders = await listFolders(vault.database);
  return folders.find((folder) => folder.name === name)?.id ?? createFolder(vault, name);
}

/** Saves the documents of a case file, and returns the case ids of each query's results. */
export async function runSearchCases(caseFile: unknown): Promise<Record<string, unknown[]>> {
  const { documents, queries } = searchCasesSchema.parse(caseFile);
  const vault = await createTestVault(await createTestPorts());
  const caseIdsByDocumentId = new Map<string, string>();
  for (const { id, folder, ocrText, trashed, ...details } of documents) {
    const folderId = folder === null ? null : await findOrCreateFolder(vault, folder);
    const documentId = await addTestDocument(vault, { ...details, folderId, pageTexts: [ocrText] });
    if (trashed) await trashDocuments(vault, [documentId]);
    caseIdsByDocumentId.set(documentId, id);
  }

  const caseIdsByQueryId: Record<string, unknown[]> = {};
  for (const { id, query } of queries) {
    const results = await searchDocuments(
      vault,
      { query, filters: {} },
      { offset: 0, limit: documents.length },
    );
    caseIdsByQueryId[id] = results.map(({ document }) => caseIdsByDocumentId.get(document.id));
  }
  await vault.close();
  return caseIdsByQueryId;
}
