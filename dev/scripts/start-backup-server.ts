import { spawn } from 'node:child_process';
import { join } from 'node:path';

/** Starts the backup server on `DATABASE_URL`, and returns its address. It ends with this process. */
export function startBackupServer(previewOrigin: string): string {
  const port = process.env.BACKUP_SERVER_PORT ?? '8787';
  const serverProcess = spawn(process.execPath, ['--require', 'tsx/cjs', 'src/main.ts'], {
    cwd: join(__dirname, '../../apps/server'),
    stdio: 'inherit',
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      HOST: '127.0.0.1',
      PORT: port,
      CORS_ORIGINS: previewOrigin,
    },
  });
  serverProcess.on('exit', (exitCode) => {
    // The signal also stops the preview, which cannot back up without the server.
    if (exitCode !== 0) process.kill(process.pid, 'SIGTERM');
  });
  process.on('exit', () => serverProcess.kill());
  return `http://127.0.0.1:${port}`;
}
