export type BackupRoutes = {
  CloudBackup: undefined;
  SaveBackupFile: undefined;
  /** Available with and without an unlocked vault. */
  Restore: undefined;
};
