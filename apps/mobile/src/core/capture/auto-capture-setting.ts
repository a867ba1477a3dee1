import { z } from 'zod';

import { readSetting, writeSetting, type Setting } from '../vault/settings';
import type { SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';

const AUTO_CAPTURE_SETTING: Setting<boolean> = {
  key: 'autoCapture',
  schema: z.boolean(),
  defaultValue: true,
};

export function isAutoCaptureEnabled(reader: SqlReader): Promise<boolean> {
  return readSetting(reader, AUTO_CAPTURE_SETTING);
}

export function setAutoCaptureEnabled(vault: Vault, isEnabled: boolean): Promise<void> {
  return vault.runTransaction((transaction) =>
    writeSetting(transaction, AUTO_CAPTURE_SETTING, isEnabled),
  );
}
