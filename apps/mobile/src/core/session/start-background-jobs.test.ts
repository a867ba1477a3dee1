import { expect, test } from 'vitest';

import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { startBackgroundJobs } from './start-background-jobs';

test('dismisses the share sheet when the vault locks', async () => {
  const ports = await createTestPorts();
  const vault = await createTestVault(ports);
  await startBackgroundJobs(vault);

  await vault.close();

  expect(ports.shareSheet.dismissalCount).toBe(1);
});
