import {
  credentialsSchema,
  type AccountResponse,
  type TokenResponse,
} from '@paperlatch/backup-protocol';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { ApiError } from '../api-error';
import type { Config } from '../config';
import {
  createAccount,
  deleteAccount,
  readAccountUsage,
  verifyCredentials,
} from './account-repository';
import { getBearerToken } from './authentication';
import { createRateLimiter } from './rate-limiter';
import { issueToken, renewToken, revokeToken } from './token-repository';

/** Adds the routes that exchange credentials for a token. */
export function addLoginRoutes(app: FastifyInstance, pool: Pool, config: Config): void {
  const ipLimiter = createRateLimiter(pool, 'ip', config.maxAttemptCountPerIp);
  const emailLimiter = createRateLimiter(pool, 'email', config.maxAttemptCountPerEmail);

  async function createTokenResponse(accountId: string): Promise<TokenResponse> {
    return { accountId, token: await issueToken(pool, accountId, config.tokenLifetimeDays) };
  }

  app.post('/auth/register', async (request, reply) => {
    if (!config.isRegistrationOpen) {
      throw new ApiError('registrationClosed', 'This server does not accept new accounts');
    }
    await ipLimiter.recordAttempt(request.ip, reply);
    const accountId = await createAccount(pool, credentialsSchema.parse(request.body));
    return reply.code(201).send(await createTokenResponse(accountId));
  });

  app.post('/auth/login', async (request, reply) => {
    await ipLimiter.recordAttempt(request.ip, reply);
    const credentials = credentialsSchema.parse(request.body);
    await emailLimiter.recordAttempt(credentials.email, reply);
    const accountId = await verifyCredentials(pool, credentials);
    await emailLimiter.resetAttempts(credentials.email);
    return createTokenResponse(accountId);
  });
}

/** `scope` must require authentication. */
export function addAccountRoutes(scope: FastifyInstance, pool: Pool, config: Config): void {
  scope.post('/auth/logout', async (request, reply) => {
    await revokeToken(pool, getBearerToken(request));
    return reply.code(204).send();
  });

  scope.get('/account', async (request): Promise<AccountResponse> => {
    await renewToken(pool, getBearerToken(request), config.tokenLifetimeDays);
    const usage = await readAccountUsage(pool, request.accountId);
    return { ...usage, quotaByteCount: config.quotaByteCount };
  });

  scope.delete('/account', async (request, reply) => {
    await deleteAccount(pool, request.accountId);
    return reply.code(204).send();
  });
}
