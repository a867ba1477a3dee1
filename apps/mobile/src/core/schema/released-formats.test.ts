import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { restoreVault } from '../../../test/backup-devices';
import { describeVault } from '../../../test/describe-vault';
import { expectConsistentBlobs } from '../../../test/expect-atomic-operation';
import { createMemoryFile } from '../../../test/fakes/memory-file';
import { TEST_PIN } from '../../../test/test-access';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { verifyPin } from '../access/pin';
import { openFileSource } from '../backup/file/file-source';
import { findUnfinishedDraft } from '../scanning/drafts';
import { searchDocuments } from '../search/search-documents';
import { openVault } from '../vault/open-vault';
import type { Vault } from '../vault/vault';

// Users hold files like these. Never regenerate them: add a directory for each new format version.
const RELEASES_DIRECTORY = join(__dirname, '../../../test/fixtures/releases');

function listSchemaStatements({ database }: Vault) {
  return database.queryValues(z.string().nullable(), 'SELECT sql FROM sqlite_schema ORDER BY name');
}

describe.each(readdirSync(RELEASES_DIRECTORY))('release %s', (version) => {
  const readFixture = (fileName: string) =>
    readFileSync(join(RELEASES_DIRECTORY, version, fileName));

  async function unlockFrozenVault() {
    const ports = await createTestPorts();
    cpSync(join(RELEASES_DIRECTORY, version, 'files'), ports.fileStore.rootDirectory, {
      recursive: true,
    });
    for (const [key, value] of JSON.parse(readFixture('secure-store.json').toString()))
      await ports.secureStore.setItem(key, value);
    return openVault(ports, (await verifyPin(ports, TEST_PIN))!);
  }

  async function restoreFrozenBackup() {
    const file = createMemoryFile('backup.paperlatch', readFixture('backup.paperlatch'));
    return restoreVault(await createTestPorts(), await openFileSource(file));
  }

  describe.each([
    ['vault', unlockFrozenVault],
    ['backup file', restoreFrozenBackup],
  ])('its %s', (_name, openFixture) => {
    let vault: Vault;

    beforeAll(async () => {
      vault = await openFixture();
    });

    test('has every field and image', async () => {
      expect(await describeVault(vault)).toMatchObject(
        JSON.parse(readFixture('expected.json').toString()),
      );
    });

    test('has no missing or orphaned blob', () => expectConsistentBlobs(vault));

    test('is searchable', async () => {
      const results = await searchDocuments(
        vault,
        { query: 'bosch', filters: {} },
        { offset: 0, limit: 30 },
      );

      expect(results).toMatchObject([{ document: { title: 'Drill receipt' } }]);
    });
  });

  test('its vault has the unfinished scan with its edits', async () => {
    const { database } = await unlockFrozenVault();

    expect(await findUnfinishedDraft(database)).toMatchObject({
      pages: [{ edits: { filter: 'grayscale' } }],
    });
  });

  test('its vault migrates to the schema of a new vault', async () => {
    const newVault = await createTestVault(await createTestPorts());

    expect(await listSchemaStatements(await unlockFrozenVault())).toEqual(
      await listSchemaStatements(newVault),
    );
  });
});
