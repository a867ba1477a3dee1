import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { deleteExpiredTokens } from './accounts/token-repository';
import { deleteExpiredObjects } from './backups/object-repository';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Deletes expired tokens and objects when `app` starts, and every hour until it closes. */
export function scheduleCleanup(app: FastifyInstance, pool: Pool): void {
  let timer: NodeJS.Timeout | undefined;
  let activeRun: Promise<void> | undefined;

  function startRun(): void {
    activeRun = deleteExpiredTokens(pool)
      .then(() => deleteExpiredObjects(pool))
      .catch((error: unknown) => app.log.error(error));
  }

  app.addHook('onReady', async () => {
    startRun();
    timer = setInterval(startRun, CLEANUP_INTERVAL_MS);
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await activeRun;
  });
}
