import { expect, test } from 'vitest';

import type { Vault } from '../vault/vault';
import { reduceLockState } from './lock-state';

const vault = { directoryName: 'current' } as Vault;
const LOCKED = { status: 'locked', trigger: 'launch' } as const;
const UNLOCKED = { status: 'unlocked', vault } as const;
const RECOVERY = { status: 'recovery', reason: 'corruptDatabase' } as const;
const SETUP = { status: 'setup' } as const;

test.each([SETUP, LOCKED, RECOVERY, UNLOCKED])('unlocks an opened vault from $status', (state) => {
  const openedVault = { directoryName: 'opened' } as Vault;

  expect(reduceLockState(state, { type: 'vaultOpened', vault: openedVault })).toEqual({
    status: 'unlocked',
    vault: openedVault,
  });
});

test.each(['erasing', 'launching'] as const)('ignores a vault that opens while %s', (status) => {
  expect(reduceLockState({ status }, { type: 'vaultOpened', vault })).toEqual({ status });
});

test('ignores a second connection to the unlocked vault', () => {
  expect(reduceLockState(UNLOCKED, { type: 'vaultOpened', vault: { ...vault } })).toBe(UNLOCKED);
});

test('drops the vault on lock', () => {
  expect(reduceLockState(UNLOCKED, { type: 'lockRequested', trigger: 'user' })).toEqual({
    status: 'locked',
    trigger: 'user',
  });
});

test.each([SETUP, LOCKED, RECOVERY])('ignores a timeout in $status', (state) => {
  expect(reduceLockState(state, { type: 'lockRequested', trigger: 'timeout' })).toBe(state);
});

test('enters recovery when the locked vault does not open', () => {
  expect(reduceLockState(LOCKED, { type: 'openFailed', reason: 'corruptDatabase' })).toEqual(
    RECOVERY,
  );
});

test('ignores a launch result that arrives after an unlock', () => {
  expect(reduceLockState(UNLOCKED, { type: 'launchResolved', state: SETUP })).toBe(UNLOCKED);
});
