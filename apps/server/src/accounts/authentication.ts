import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import { ApiError } from '../api-error';
import { findAccountId } from './token-repository';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that was passed to `requireAuthentication`. */
    accountId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new ApiError('invalidToken', 'A bearer token is required');
  return token;
}

/** Rejects each request to a route of `scope` that has no valid token, before its body is read. */
export function requireAuthentication(scope: FastifyInstance, pool: Pool): void {
  scope.decorateRequest('accountId', '');
  scope.addHook('onRequest', async (request) => {
    const accountId = await findAccountId(pool, getBearerToken(request));
    if (accountId === null) throw new ApiError('invalidToken', 'The token is unknown or expired');
    request.accountId = accountId;
  });
}
