import { expect, test } from 'vitest';

import { expectConsistentBlobs } from '../../test/expect-atomic-operation';
import { createFaultInjector, FAULT_MODES, type FaultMode } from '../../test/fault-injector';
import {
  completeSetup,
  listUnlockedTitles,
  requireUnlockedVault,
  restartApp,
  stageRestoredVault,
} from '../../test/lock-store-driver';
import { createFastKdfPorts, TEST_PIN } from '../../test/test-access';
import { addTestDocument } from '../../test/test-documents';
import type { TestPorts } from '../../test/test-ports';
import { replacePin } from '../core/access/pin';
import { deleteStagedDirectories } from '../core/access/vault-directories';
import type { Ports } from '../core/ports/platform';
import { VAULTS_DIRECTORY } from '../core/vault/vault-paths';
import {
  eraseVault,
  lockVault,
  switchToRestoredVault,
  unlockWithPin,
  useLockStore,
} from './lock-store';

const NEW_PIN = '567890';
const EMPTY_DEVICE = { status: 'setup', storedNames: [] };
const ORIGINAL_VAULT = { [TEST_PIN]: ['Passport'] };

interface DeviceOperation<Context> {
  prepareDevice(ports: Ports): Promise<Context>;
  runOperation(ports: Ports, context: Context): Promise<void>;
  oldState: unknown;
  newState: unknown;
}

async function createOriginalVault(ports: Ports) {
  await completeSetup(ports);
  const documentId = await addTestDocument(requireUnlockedVault(), { title: 'Passport' });
  await ports.temporaryFileStore.createFile('Passport.pdf');
  await ports.notificationScheduler.scheduleNotification({
    id: 'reminder',
    title: 'Passport',
    body: '',
    documentId,
    triggerEpochMs: Infinity,
  });
}

/** Lists everything on the device except a staged directory, which the next setup deletes. */
async function listStoredNames(ports: TestPorts) {
  await deleteStagedDirectories(ports);
  return [
    ...(await ports.fileStore.listDirectory(VAULTS_DIRECTORY)),
    ...ports.temporaryFileStore.listFilePaths(),
    ...ports.secureStore.items.keys(),
    ...ports.secureStore.authenticatedItems.keys(),
    ...ports.notificationScheduler.pendingNotifications.keys(),
  ];
}

/** Returns the document titles that each working PIN opens, or else what is left on the device. */
async function readStateAfterRestart(ports: TestPorts) {
  await restartApp(ports);
  const { status } = useLockStore.getState();
  if (status !== 'locked') return { status, storedNames: await listStoredNames(ports) };

  const titlesByPin: Record<string, string[]> = {};
  for (const pin of [TEST_PIN, NEW_PIN]) {
    if (!(await unlockWithPin(ports, pin))) continue;
    titlesByPin[pin] = await listUnlockedTitles();
    await expectConsistentBlobs(requireUnlockedVault());
    lockVault();
  }
  return titlesByPin;
}

async function runWithFault<Context>(
  operation: DeviceOperation<Context>,
  mode: FaultMode,
  writeIndex: number,
) {
  const ports = await createFastKdfPorts();
  const injector = createFaultInjector(ports);
  await restartApp(injector.ports);
  const context = await operation.prepareDevice(injector.ports);

  injector.scheduleFault(mode, writeIndex);
  const [outcome] = await Promise.allSettled([operation.runOperation(injector.ports, context)]);

  return {
    isSuccess: outcome.status === 'fulfilled',
    hasFault: injector.hasFaultOccurred(),
    state: await readStateAfterRestart(ports),
  };
}

/** Injects a fault into each write in turn, and asserts that the state matches the reported outcome. */
async function expectAtomicDeviceOperation<Context>(
  mode: FaultMode,
  operation: DeviceOperation<Context>,
) {
  const { oldState, newState } = operation;
  expect((await runWithFault(operation, mode, Infinity)).state).toEqual(newState);
  for (let writeIndex = 0; ; writeIndex++) {
    const { isSuccess, hasFault, state } = await runWithFault(operation, mode, writeIndex);
    if (!hasFault) break;
    expect(state, `writeIndex ${writeIndex}`).toEqual(isSuccess ? newState : oldState);
  }
}

test.each(FAULT_MODES)('setup is atomic under a write %s', (mode) =>
  expectAtomicDeviceOperation(mode, {
    prepareDevice: () => Promise.resolve(),
    runOperation: completeSetup,
    oldState: EMPTY_DEVICE,
    newState: { [TEST_PIN]: [] },
  }),
);

test.each(FAULT_MODES)('a PIN change is atomic under a write %s', (mode) =>
  expectAtomicDeviceOperation(mode, {
    prepareDevice: createOriginalVault,
    runOperation: () => replacePin(requireUnlockedVault(), NEW_PIN),
    oldState: ORIGINAL_VAULT,
    newState: { [NEW_PIN]: ['Passport'] },
  }),
);

test.each(FAULT_MODES)('an erase is atomic under a write %s', (mode) =>
  expectAtomicDeviceOperation(mode, {
    prepareDevice: createOriginalVault,
    runOperation: eraseVault,
    oldState: ORIGINAL_VAULT,
    newState: EMPTY_DEVICE,
  }),
);

test.each(FAULT_MODES)('the switch to a restored vault is atomic under a write %s', (mode) =>
  expectAtomicDeviceOperation(mode, {
    async prepareDevice(ports) {
      await createOriginalVault(ports);
      return stageRestoredVault(ports, 'Restored');
    },
    runOperation: (ports, credentials) => switchToRestoredVault(ports, credentials, NEW_PIN),
    oldState: ORIGINAL_VAULT,
    newState: { [NEW_PIN]: ['Restored'] },
  }),
);
