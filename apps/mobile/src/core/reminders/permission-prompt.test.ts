import { beforeEach, expect, test } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { trashDocuments } from '../library/trash';
import type { Vault } from '../vault/vault';
import { recordPermissionRequest, shouldPromptForPermission } from './permission-prompt';
import { saveReminder } from './reminder-repository';

let vault: Vault;
let documentId: string;

beforeEach(async () => {
  vault = await createTestVault(await createTestPorts());
  documentId = await addTestDocument(vault, { pageTexts: [] });
  await saveReminder(vault, { documentId, kind: 'other', targetDate: '2027-04-10', leadDays: [7] });
});

test('prompts again if the app was killed before the user answered', async () => {
  await recordPermissionRequest(vault);

  expect(await shouldPromptForPermission(vault.database, 'undetermined')).toBe(true);
});

test('does not prompt if the permission is blocked', async () => {
  expect(await shouldPromptForPermission(vault.database, 'blocked')).toBe(false);
});

test('does not prompt for the reminder of a document in Trash', async () => {
  await trashDocuments(vault, [documentId]);

  expect(await shouldPromptForPermission(vault.database, 'undetermined')).toBe(false);
});
