import { z } from 'zod';

import type { PermissionStatus } from '../ports/permission';
import { readSetting, writeSetting, type Setting } from '../vault/settings';
import { sqlBooleanSchema, type SqlReader } from '../vault/sql';
import type { Vault } from '../vault/vault';

// Backups omit this setting, so a restored vault prompts on its new phone.
const HAS_REQUESTED_SETTING: Setting<boolean> = {
  key: 'hasRequestedNotificationPermission',
  schema: z.boolean(),
  defaultValue: false,
};

export function recordPermissionRequest(vault: Vault): Promise<void> {
  return vault.runTransaction((transaction) =>
    writeSetting(transaction, HAS_REQUESTED_SETTING, true),
  );
}

function hasOpenReminder(reader: SqlReader): Promise<boolean> {
  return reader.queryValue(
    sqlBooleanSchema,
    `SELECT EXISTS (SELECT 1 FROM reminders CROSS JOIN documents ON documents.id = document_id
                    WHERE is_done = 0 AND deleted_at IS NULL)`,
  );
}

/** Returns `true` if a reminder needs the notification permission and the user has not been asked. */
export async function shouldPromptForPermission(
  reader: SqlReader,
  status: PermissionStatus | undefined,
): Promise<boolean> {
  // Android 13 and later report a permission that was never requested as denied.
  const isUnanswered =
    status === 'undetermined' ||
    (status === 'denied' && !(await readSetting(reader, HAS_REQUESTED_SETTING)));
  return isUnanswered && hasOpenReminder(reader);
}
