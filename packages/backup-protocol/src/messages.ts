import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;

export const BINARY_CONTENT_TYPE = 'application/octet-stream';

/** 256 bits in lowercase hexadecimal. */
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** Normalizes an address. The result identifies the account and salts its login secret. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u }));

export const credentialsSchema = z.object({ email: emailSchema, loginSecret: hashSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const tokenResponseSchema = z.object({
  accountId: z.uuid(),
  token: z.string().regex(/^[\w-]{1,128}$/),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

export const accountResponseSchema = z.object({
  usedByteCount: z.int().nonnegative(),
  quotaByteCount: z.int().nonnegative(),
  /** The SHA-256 of the current envelope, or `null` before the first backup. */
  manifestHash: hashSchema.nullable(),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;

export const hashListResponseSchema = z.object({ hashes: z.array(hashSchema) });

/** One `snapshot` may exceed the quota, so that a full account can still commit a smaller backup. */
export const objectRoleSchema = z.enum(['blob', 'snapshot']);
export type ObjectRole = z.infer<typeof objectRoleSchema>;

/** A manifest's ETag is the quoted SHA-256 of its envelope. */
export function formatEtag(manifestHash: string): string {
  return `"${manifestHash}"`;
}
