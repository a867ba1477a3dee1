import { createHttpBackupApi } from '@paperlatch/mobile/src/core/backup/cloud/http-backup-api';
import { BackupApiError, type BackupService } from '@paperlatch/mobile/src/core/ports/backup-api';
import type { Network } from '@paperlatch/mobile/src/core/ports/network';

import { createSimulatedBackupServer, type SimulatedBackupServer } from './simulated-backup-server';

export interface BrowserBackupService extends BackupService {
  readonly simulatedServer: SimulatedBackupServer;
}

/** Answers the simulated server's address in the page, and any other over HTTP. Both follow `network`. */
export function createBrowserBackupService(network: Network): BrowserBackupService {
  async function assertOnline(): Promise<void> {
    if ((await network.getConnectionType()) === 'offline') throw new BackupApiError('unreachable');
  }

  async function fetchWhileOnline(url: string, request: RequestInit): Promise<Response> {
    await assertOnline();
    return fetch(url, request);
  }

  const simulatedServer = createSimulatedBackupServer(assertOnline);
  return {
    simulatedServer,
    defaultServerUrl: process.env.EXPO_PUBLIC_BACKUP_SERVER_URL || simulatedServer.defaultServerUrl,
    isHttpAllowed: true,
    createApi: (serverUrl, signal) =>
      serverUrl === simulatedServer.defaultServerUrl
        ? simulatedServer.createApi(serverUrl, signal)
        : createHttpBackupApi(fetchWhileOnline, serverUrl, signal),
  };
}
