export type BackupRoutes = {
  CloudBackup: undefined;
  CloudPassphrase: undefined;
  VerifyBackup: undefined;
  SaveBackupFile: undefined;
  /** Available with and without an unlocked vault. `source` skips the choice between file and cloud. */
  Restore: { source: 'cloud' } | undefined;
};
