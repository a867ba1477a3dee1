import {
  BINARY_CONTENT_TYPE,
  formatEtag,
  hashSchema,
  MAX_ENVELOPE_BYTE_COUNT,
  MAX_OBJECT_BYTE_COUNT,
  objectRoleSchema,
  parseEnvelope,
} from '@paperlatch/backup-protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';

import { ApiError } from '../api-error';
import type { Config } from '../config';
import { computeSha256 } from '../sha256';
import { findManifest, replaceManifest } from './manifest-repository';
import {
  deleteObject,
  findObject,
  hasObject,
  listUnreferencedHashes,
  storeObject,
  type ObjectKey,
} from './object-repository';

const OBJECT_PATH = '/backup/objects/:hash';

const objectParametersSchema = z.object({ hash: hashSchema });
const uploadQuerySchema = z.object({ role: objectRoleSchema.default('blob') });
const binaryBodySchema = z.instanceof(Buffer, {
  error: `Content-Type must be ${BINARY_CONTENT_TYPE}`,
});

function getObjectKey(request: FastifyRequest): ObjectKey {
  return { accountId: request.accountId, hash: objectParametersSchema.parse(request.params).hash };
}

function getExpectedEtag({ headers }: FastifyRequest): string | null {
  if (headers['if-match'] !== undefined) return headers['if-match'];
  if (headers['if-none-match'] === '*') return null;
  throw new ApiError('preconditionRequired', 'If-Match or If-None-Match: * is required');
}

/** `scope` must require authentication. */
export function addBackupRoutes(scope: FastifyInstance, pool: Pool, config: Config): void {
  scope.addContentTypeParser(BINARY_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  scope.get('/backup/manifest', async (request, reply) => {
    const manifest = await findManifest(pool, request.accountId);
    if (manifest === null) throw new ApiError('notFound', 'The account has no manifest');
    reply.header('etag', formatEtag(manifest.hash));
    return manifest.bytes;
  });

  scope.put('/backup/manifest', { bodyLimit: MAX_ENVELOPE_BYTE_COUNT }, async (request, reply) => {
    const upload = {
      accountId: request.accountId,
      expectedEtag: getExpectedEtag(request),
      envelope: parseEnvelope(binaryBodySchema.parse(request.body)),
    };
    const hash = await replaceManifest(pool, upload, config.quotaByteCount);
    return reply.code(204).header('etag', formatEtag(hash)).send();
  });

  scope.get('/backup/unreferenced-objects', async (request) => ({
    hashes: await listUnreferencedHashes(pool, request.accountId),
  }));

  scope.head(OBJECT_PATH, async (request, reply) => {
    const isStored = await hasObject(pool, getObjectKey(request));
    return reply.code(isStored ? 200 : 404).send();
  });

  scope.get(OBJECT_PATH, async (request) => {
    const key = getObjectKey(request);
    const bytes = await findObject(pool, key);
    if (bytes === null) throw new ApiError('notFound', `The account has no object ${key.hash}`);
    return bytes;
  });

  scope.put(OBJECT_PATH, { bodyLimit: MAX_OBJECT_BYTE_COUNT }, async (request, reply) => {
    const key = getObjectKey(request);
    const { role } = uploadQuerySchema.parse(request.query);
    const bytes = binaryBodySchema.parse(request.body);
    const bodyHash = computeSha256(bytes);
    if (bodyHash !== key.hash) {
      throw new ApiError('hashMismatch', `The body's SHA-256 must be ${key.hash}, got ${bodyHash}`);
    }
    await storeObject(pool, { ...key, bytes, role }, config.quotaByteCount);
    return reply.code(204).send();
  });

  scope.delete(OBJECT_PATH, async (request, reply) => {
    await deleteObject(pool, getObjectKey(request));
    return reply.code(204).send();
  });
}
