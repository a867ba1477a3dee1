import type { Ports } from '../src/core/ports/platform';

/** `failure` rejects one write. `interruption` rejects it and every later one, as a killed process does. */
export const FAULT_MODES = ['failure', 'interruption'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

export interface FaultInjector {
  /** The wrapped ports, whose file, SQL and secure store writes are counted. */
  readonly ports: Ports;
  /** Makes the write with the zero-based `writeIndex`, counted from this call, fail. */
  scheduleFault(mode: FaultMode, writeIndex: number): void;
  hasFaultOccurred(): boolean;
}

export function createFaultInjector(ports: Ports): FaultInjector {
  const { fileStore, temporaryFileStore, secureStore, database, notificationScheduler } = ports;
  let fault: { mode: FaultMode; writeIndex: number } | null = null;
  let writeCount = 0;

  async function runWrite<Result>(
    write: () => Promise<Result>,
    writePartially?: () => Promise<void>,
  ): Promise<Result> {
    const writeIndex = writeCount++;
    if (fault === null || writeIndex < fault.writeIndex) return write();
    if (writeIndex > fault.writeIndex && fault.mode === 'failure') return write();
    if (writeIndex === fault.writeIndex) await writePartially?.();
    throw new Error(`Injected ${fault.mode} at writeIndex ${writeIndex}`);
  }

  return {
    scheduleFault(mode, writeIndex) {
      fault = { mode, writeIndex };
      writeCount = 0;
    },
    hasFaultOccurred: () => fault !== null && writeCount > fault.writeIndex,
    ports: {
      ...ports,
      fileStore: {
        ...fileStore,
        writeFile: (path, bytes) =>
          runWrite(
            () => fileStore.writeFile(path, bytes),
            () => fileStore.writeFile(path, bytes.subarray(0, bytes.length / 2)),
          ),
        renameFile: (source, target) => runWrite(() => fileStore.renameFile(source, target)),
        deletePath: (path) => runWrite(() => fileStore.deletePath(path)),
        createDirectory: (path) => runWrite(() => fileStore.createDirectory(path)),
      },
      temporaryFileStore: {
        ...temporaryFileStore,
        deleteAllFiles: () => runWrite(() => temporaryFileStore.deleteAllFiles()),
      },
      notificationScheduler: {
        ...notificationScheduler,
        removeAllNotifications: () =>
          runWrite(() => notificationScheduler.removeAllNotifications()),
      },
      secureStore: {
        ...secureStore,
        setItem: (key, value) => runWrite(() => secureStore.setItem(key, value)),
        deleteItem: (key) => runWrite(() => secureStore.deleteItem(key)),
        setAuthenticatedItem: (key, value, prompt) =>
          runWrite(() => secureStore.setAuthenticatedItem(key, value, prompt)),
        deleteAuthenticatedItem: (key) => runWrite(() => secureStore.deleteAuthenticatedItem(key)),
      },
      database: {
        async openConnection(path, keyHex) {
          const connection = await runWrite(() => database.openConnection(path, keyHex));
          return {
            executeScript: (sql) => runWrite(() => connection.executeScript(sql)),
            executeStatement: (sql, parameters) =>
              /^\s*SELECT/.test(sql)
                ? connection.executeStatement(sql, parameters)
                : runWrite(() => connection.executeStatement(sql, parameters)),
            close: () => connection.close(),
          };
        },
      },
    },
  };
}
