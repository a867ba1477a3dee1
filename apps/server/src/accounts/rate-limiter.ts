import type { FastifyReply } from 'fastify';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../api-error';
import { computeSha256 } from '../sha256';

const WINDOW_SECONDS = 15 * 60;

interface RateLimiter {
  /** Counts one attempt for `key`. Past the limit, it sets `Retry-After` and throws `rateLimited`. */
  recordAttempt(key: string, reply: FastifyReply): Promise<void>;
  resetAttempts(key: string): Promise<void>;
}

/** Counts in PostgreSQL, so the limit holds across instances. Keys are stored as hashes. */
export function createRateLimiter(
  pool: Pool,
  keyPrefix: string,
  maxAttemptCount: number,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points: maxAttemptCount,
    duration: WINDOW_SECONDS,
  });
  return {
    async recordAttempt(key, reply) {
      try {
        await limiter.consume(computeSha256(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        reply.header('retry-after', Math.ceil(error.msBeforeNext / 1000));
        throw new ApiError(
          'rateLimited',
          `At most ${maxAttemptCount} attempts are allowed in ${WINDOW_SECONDS} seconds`,
        );
      }
    },
    async resetAttempts(key) {
      await limiter.delete(computeSha256(key));
    },
  };
}
