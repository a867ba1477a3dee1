import { expect, test, vi } from 'vitest';

import { createTestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { createBackgroundJob } from './background-job';

async function createJob() {
  const vault = await createTestVault(await createTestPorts());
  const runJob = vi.fn(() => Promise.resolve());
  return { vault, runJob, job: createBackgroundJob(vault, runJob) };
}

test('coalesces the requests made during a run into one more run', async () => {
  const { job, runJob } = await createJob();

  await Promise.all([job.requestRun(), job.requestRun(), job.requestRun()]);

  expect(runJob).toHaveBeenCalledTimes(2);
});

test('accepts a request after a failed run', async () => {
  const { job, runJob } = await createJob();
  runJob.mockRejectedValueOnce(new Error('Job failed'));

  await job.requestRun();
  await job.requestRun();

  expect(runJob).toHaveBeenCalledTimes(2);
});

test('starts no run after the vault locks', async () => {
  const { vault, job, runJob } = await createJob();

  await Promise.all([job.requestRun(), job.requestRun(), vault.close()]);
  await job.requestRun();

  expect(runJob).toHaveBeenCalledTimes(1);
});
