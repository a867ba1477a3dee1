import { expect, test } from 'vitest';
import { z } from 'zod';

import { createTestPorts } from '../../../test/test-ports';
import { createTestVault, reopenVault } from '../../../test/test-vault';
import { createFormDraftWriter, readFormDraft } from './form-drafts';

const KEY = 'details';
const schema = z.object({ title: z.string() });

async function scheduleDraft(values: unknown) {
  const ports = await createTestPorts();
  const vault = await createTestVault(ports);
  const writer = createFormDraftWriter(vault, KEY);
  writer.scheduleWrite(values);
  return { clock: ports.clock, vault, writer };
}

test('stores the latest input after the debounce delay', async () => {
  const { clock, vault, writer } = await scheduleDraft({ title: 'Pass' });

  writer.scheduleWrite({ title: 'Passport' });
  clock.advanceTime(500);

  expect(await readFormDraft(vault, KEY, schema)).toEqual({ title: 'Passport' });
});

test('keeps input that is flushed as the vault locks', async () => {
  const { vault, writer } = await scheduleDraft({ title: 'Passport' });
  vault.lockSignal.addEventListener('abort', writer.flushWrite);

  expect(await readFormDraft(await reopenVault(vault), KEY, schema)).toEqual({ title: 'Passport' });
});

test('cancels the scheduled write when the draft is deleted', async () => {
  const { clock, vault, writer } = await scheduleDraft({ title: 'Passport' });

  await writer.deleteDraft();
  clock.advanceTime(500);

  expect(await readFormDraft(vault, KEY, schema)).toBeNull();
});

test('ignores a draft that does not match the schema', async () => {
  const { vault, writer } = await scheduleDraft({ title: 7 });

  writer.flushWrite();

  expect(await readFormDraft(vault, KEY, schema)).toBeNull();
});
