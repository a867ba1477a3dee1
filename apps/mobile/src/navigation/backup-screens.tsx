import { CloudBackupScreen } from '../features/backup/cloud-backup-screen';
import { CloudPassphraseScreen } from '../features/backup/cloud-passphrase-screen';
import { SaveBackupFileScreen } from '../features/backup/save-backup-file-screen';
import { VerifyBackupScreen } from '../features/backup/verify-backup-screen';
import { Stack } from './stack';

export const backupScreens = (
  <>
    <Stack.Screen name="SaveBackupFile" component={SaveBackupFileScreen} />
    <Stack.Screen name="CloudBackup" component={CloudBackupScreen} />
    <Stack.Screen name="CloudPassphrase" component={CloudPassphraseScreen} />
    <Stack.Screen name="VerifyBackup" component={VerifyBackupScreen} />
  </>
);
