import { create } from 'zustand';

import {
  accessSettingsSchema,
  DEFAULT_ACCESS_SETTINGS,
  readAccessEntry,
  updateAccessRecord,
  type AccessSettings,
} from '../core/access/access-record';
import type { LockPreferences } from '../core/access/activate-vault';
import type { Ports } from '../core/ports/platform';

/** Mirrors the settings in the secure store, which are readable while the vault is locked. */
export const useSettingsStore = create<AccessSettings>(() => DEFAULT_ACCESS_SETTINGS);

export async function loadSettings({ secureStore }: Ports): Promise<void> {
  const entry = await readAccessEntry(secureStore);
  useSettingsStore.setState(
    entry.status === 'found' ? accessSettingsSchema.parse(entry.record) : DEFAULT_ACCESS_SETTINGS,
  );
}

/** Awaits an `operation` that writes the access record, and then reloads the settings. */
export async function reloadSettingsAfter<Result>(
  ports: Ports,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } finally {
    // A failed read must not make a committed operation look as if it had failed.
    await loadSettings(ports).catch(() => undefined);
  }
}

export async function updateLockPreferences(
  ports: Ports,
  changes: Partial<LockPreferences>,
): Promise<void> {
  await reloadSettingsAfter(
    ports,
    updateAccessRecord(ports.secureStore, () => changes),
  );
}
