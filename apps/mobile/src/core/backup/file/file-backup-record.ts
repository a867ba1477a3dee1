import { z } from 'zod';

import type { Setting } from '../../vault/settings';

const fileBackupRecordSchema = z.object({ createdAt: z.number(), revision: z.number() }).nullable();

/** The backup file that this vault last saved, or was restored from. */
export const LAST_FILE_BACKUP_SETTING: Setting<z.infer<typeof fileBackupRecordSchema>> = {
  key: 'lastFileBackup',
  schema: fileBackupRecordSchema,
  defaultValue: null,
};
