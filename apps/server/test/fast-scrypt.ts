import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { vi } from 'vitest';

/** Scales down scrypt's work in this process. `main.test.ts` runs the server at the full cost. */
export function reduceScryptCost(): void {
  const { scrypt } = crypto;
  vi.spyOn(crypto, 'scrypt').mockImplementation((secret, salt, keyByteCount, options, callback) =>
    scrypt(secret, salt, keyByteCount, { ...options, N: 16 }, callback),
  );
  syncBuiltinESMExports();
}
