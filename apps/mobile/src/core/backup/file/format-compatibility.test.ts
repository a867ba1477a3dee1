import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import { restoreVault } from '../../../../test/backup-devices';
import { expectConsistentBlobs } from '../../../../test/expect-atomic-operation';
import { createMemoryFile } from '../../../../test/fakes/memory-file';
import expectedSnapshot from '../../../../test/fixtures/backup-v1-snapshot.json';
import { createTestPorts } from '../../../../test/test-ports';
import { decodeSnapshot } from '../snapshot';
import { querySnapshotBytes } from '../snapshot-queries';
import { openFileSource } from './file-source';

// Users hold files like this one. Never regenerate it: add a fixture for each new format version.
const FIXTURE_PATH = join(__dirname, '../../../../test/fixtures/backup-v1.paperlatch');

describe('a version 1 backup file', () => {
  let vault;

  beforeAll(async () => {
    const file = createMemoryFile('backup.paperlatch', readFileSync(FIXTURE_PATH));
    vault = await restoreVault(await createTestPorts(), await openFileSource(file));
  });

  test('restores every field', async () => {
    const { defaultLeadDays, folders, documents } = expectedSnapshot;
    const snapshot = decodeSnapshot(await querySnapshotBytes(vault.database));
    expect(snapshot).toMatchObject({ defaultLeadDays, folders, documents });
  });

  test('restores the recognized text', async () => {
    const texts = await vault.database.queryValues(z.string(), 'SELECT text FROM page_texts');
    expect(texts).toEqual(['Date of expiry 14 MAR 2031', 'Observations', 'Monthly rent']);
  });

  test('restores every blob', () => expectConsistentBlobs(vault));
});
