import { activateVault, stageEmptyVault } from '../src/core/access/activate-vault';
import type { Crypto } from '../src/core/ports/crypto';
import type { Ports } from '../src/core/ports/platform';
import type { Vault } from '../src/core/vault/vault';
import { createTestPorts, type TestPorts } from './test-ports';

export const TEST_PIN = '1234';
export const WRONG_PIN = '9999';

const PBKDF2_ITERATION_DIVISOR = 1000;

/** Scales down PBKDF2's work, for tests that check hundreds of PINs. */
export function createFastKdfCrypto(crypto: Crypto): Crypto {
  const { subtle } = crypto;
  return {
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    subtle: {
      importKey: subtle.importKey.bind(subtle),
      encrypt: subtle.encrypt.bind(subtle),
      decrypt: subtle.decrypt.bind(subtle),
      digest: subtle.digest.bind(subtle),
      deriveBits(algorithm, key, bitCount) {
        if (algorithm.name !== 'PBKDF2') return subtle.deriveBits(algorithm, key, bitCount);
        const iterations = Math.ceil(algorithm.iterations / PBKDF2_ITERATION_DIVISOR);
        return subtle.deriveBits({ ...algorithm, iterations }, key, bitCount);
      },
    },
  };
}

export async function createFastKdfPorts(): Promise<TestPorts> {
  const ports = await createTestPorts();
  return { ...ports, crypto: createFastKdfCrypto(ports.crypto) };
}

/** Leaves the device as setup does, with `TEST_PIN` and auto-lock after 1 minute. */
export async function activateTestVault(ports: Ports, pin = TEST_PIN): Promise<Vault> {
  return activateVault(ports, await stageEmptyVault(ports), pin, {
    autoLockDelaySeconds: 60,
    isSwitcherPrivacyEnabled: true,
  });
}
