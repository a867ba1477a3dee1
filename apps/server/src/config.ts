import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();
const commaSeparatedListSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()))
  .default([]);

const configSchema = z
  .object({
    DATABASE_URL: z
      .string('Set it to the address of a PostgreSQL database')
      .regex(/^postgres(ql)?:\/\//, 'A PostgreSQL address starts with postgres://'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
    QUOTA_BYTES: positiveIntegerSchema.default(5_000_000_000),
    REGISTRATION_OPEN: z.stringbool().default(true),
    TOKEN_LIFETIME_DAYS: positiveIntegerSchema.default(180),
    AUTH_ATTEMPTS_PER_IP: positiveIntegerSchema.default(30),
    AUTH_ATTEMPTS_PER_EMAIL: positiveIntegerSchema.default(10),
    TRUSTED_PROXIES: commaSeparatedListSchema,
    CORS_ORIGINS: commaSeparatedListSchema,
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    quotaByteCount: environment.QUOTA_BYTES,
    isRegistrationOpen: environment.REGISTRATION_OPEN,
    tokenLifetimeDays: environment.TOKEN_LIFETIME_DAYS,
    maxAttemptCountPerIp: environment.AUTH_ATTEMPTS_PER_IP,
    maxAttemptCountPerEmail: environment.AUTH_ATTEMPTS_PER_EMAIL,
    trustedProxies: environment.TRUSTED_PROXIES,
    corsOrigins: environment.CORS_ORIGINS,
    logLevel: environment.LOG_LEVEL,
  }));

export type Config = z.infer<typeof configSchema>;

class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.Dict<string>): Config {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new ConfigError(z.prettifyError(result.error));
  return result.data;
}
