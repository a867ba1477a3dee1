import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { Pool } from 'pg';

import { addAccountRoutes, addLoginRoutes } from './accounts/account-routes';
import { requireAuthentication } from './accounts/authentication';
import { sendError } from './api-error';
import { addBackupRoutes } from './backups/backup-routes';
import { scheduleCleanup } from './cleanup-job';
import type { Config } from './config';
import { migrateDatabase } from './database/migrate';

const MAX_JSON_BYTE_COUNT = 4096;
const REQUEST_TIMEOUT_MS = 600_000;
const DATABASE_CONNECTION_TIMEOUT_MS = 10_000;

class DatabaseSetupError extends Error {
  override readonly name = 'DatabaseSetupError';

  constructor(cause: NodeJS.ErrnoException) {
    super(`PostgreSQL at DATABASE_URL cannot be used: ${cause.message || cause.code}`, { cause });
  }
}

/** Logs allow-listed fields only: a PostgreSQL error's other fields can quote a row. */
function getLoggerOptions(config: Config): FastifyServerOptions['logger'] {
  return {
    level: config.logLevel,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({ type: error.name, message: error.message, stack: error.stack ?? '' }),
    },
  };
}

/** Migrates the database and returns the server, not yet listening. Closing it closes the pool. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: getLoggerOptions(config),
    bodyLimit: MAX_JSON_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  });
  const pool = new Pool({
    connectionString: config.databaseUrl,
    connectionTimeoutMillis: DATABASE_CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', (error) => app.log.error(error));
  app.addHook('onClose', () => pool.end());
  await migrateDatabase(pool).catch((error: Error) => {
    throw new DatabaseSetupError(error);
  });

  app.setErrorHandler(sendError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
  });

  app.get('/health', async (request, reply) => {
    try {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    } catch (error) {
      request.log.error(error);
      return reply.code(503).send({ status: 'unavailable' });
    }
  });
  addLoginRoutes(app, pool, config);
  await app.register(async (scope) => {
    requireAuthentication(scope, pool);
    addAccountRoutes(scope, pool, config);
    addBackupRoutes(scope, pool, config);
  });
  scheduleCleanup(app, pool);
  return app;
}
