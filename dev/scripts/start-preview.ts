import { copyVendorFiles } from './copy-vendor-files';
import { runExpo } from './run-expo';
import { startBackupServer } from './start-backup-server';

const port = process.env.PREVIEW_PORT ?? '8081';
const previewOrigin = `http://localhost:${port}`;
const serverUrl = process.env.DATABASE_URL ? startBackupServer(previewOrigin) : undefined;

copyVendorFiles();
console.log(`Paperlatch preview: ${previewOrigin}`);
console.log(`Backup server: ${serverUrl ?? 'simulated in the browser (DATABASE_URL is not set)'}`);
runExpo(['start', '--web', '--localhost', '--port', port], {
  EXPO_PUBLIC_BACKUP_SERVER_URL: serverUrl,
});
