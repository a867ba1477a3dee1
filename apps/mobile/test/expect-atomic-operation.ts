import { createHash } from 'node:crypto';
import { cpSync } from 'node:fs';

import { expect } from 'vitest';
import { z } from 'zod';

import type { Crypto } from '../src/core/ports/crypto';
import { collectGarbage } from '../src/core/vault/garbage-collection';
import { createVault, generateVaultCredentials, openVault } from '../src/core/vault/open-vault';
import type { Vault } from '../src/core/vault/vault';
import { createFaultInjector, FAULT_MODES, type FaultMode } from './fault-injector';
import { createTestPorts } from './test-ports';
import { listBlobFileNames, reopenVault } from './test-vault';

interface AtomicOperation<Context> {
  /** Builds the old state once. Its result is passed to `runOperation`. */
  prepareVault(vault: Vault): Promise<Context>;
  runOperation(vault: Vault, context: Context): Promise<unknown>;
  /** Returns the state to compare. The default is every row of every ordinary table. */
  readonly readState?: (vault: Vault) => Promise<unknown>;
}

/** Makes ids and nonces repeat between runs, so that the resulting states are comparable. */
function createDeterministicCrypto(crypto: Crypto): Crypto {
  let callCount = 0;
  return {
    subtle: crypto.subtle,
    getRandomValues(bytes) {
      bytes.set(
        createHash('shake256', { outputLength: bytes.length }).update(`${callCount++}`).digest(),
      );
    },
  };
}

async function dumpTables({ database }: Vault): Promise<unknown> {
  const tableNames = await database.queryValues(
    z.string(),
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
  );
  return Promise.all(
    tableNames.map((name) => database.queryRows(z.unknown(), `SELECT * FROM ${name}`)),
  );
}

/** Asserts that the blob files are exactly the referenced ones, and that each is intact. */
export async function expectConsistentBlobs(vault: Vault): Promise<void> {
  const hashes = await vault.database.queryValues(
    z.string(),
    'SELECT DISTINCT hash FROM page_blobs ORDER BY hash',
  );
  expect(await listBlobFileNames(vault)).toEqual(hashes);
  for (const hash of hashes) await vault.blobs.readCiphertext(hash);
}

/**
 * Fails and then interrupts each write of the operation in turn, reopens the vault, and asserts that it
 * holds exactly the old state or the new one, with no orphaned blob.
 */
export async function expectAtomicOperation<Context>(
  operation: AtomicOperation<Context>,
): Promise<void> {
  const { readState = dumpTables } = operation;
  const templatePorts = await createTestPorts();
  const credentials = generateVaultCredentials(templatePorts.crypto);
  const templateVault = await createVault(templatePorts, credentials);
  const context = await operation.prepareVault(templateVault);
  const oldState = await readState(templateVault);
  await templateVault.close();

  async function runWithFault(
    mode: FaultMode,
    writeIndex: number,
  ): Promise<{ state: unknown; isSuccess: boolean; hasFault: boolean }> {
    const ports = await createTestPorts();
    cpSync(templatePorts.fileStore.rootDirectory, ports.fileStore.rootDirectory, {
      recursive: true,
    });
    const injector = createFaultInjector({
      ...ports,
      crypto: createDeterministicCrypto(ports.crypto),
    });
    const faultyVault = await openVault(injector.ports, credentials);
    injector.scheduleFault(mode, writeIndex);
    const [outcome] = await Promise.allSettled([operation.runOperation(faultyVault, context)]);
    const vault = await reopenVault(faultyVault, ports);
    await collectGarbage(vault);
    await expectConsistentBlobs(vault);
    const state = await readState(vault);
    await vault.close();
    return {
      state,
      isSuccess: outcome.status === 'fulfilled',
      hasFault: injector.hasFaultOccurred(),
    };
  }

  const { state: newState } = await runWithFault('failure', Infinity);
  expect(newState).not.toEqual(oldState);
  for (const mode of FAULT_MODES) {
    for (let writeIndex = 0; ; writeIndex++) {
      const { state, isSuccess, hasFault } = await runWithFault(mode, writeIndex);
      if (!hasFault) break;
      const allowedStates = isSuccess ? [newState] : [oldState, newState];
      expect(allowedStates, `${mode} at writeIndex ${writeIndex}`).toContainEqual(state);
    }
  }
}
