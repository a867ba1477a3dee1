import type { ReactNode } from 'react';

import type { BrowserBackupService } from '../stand-ins/browser-backup-service';
import { TEST_LOGIN } from '../stand-ins/simulated-backup-server';
import { SelectControl } from './select-control';

export function BackupControls({ service }: { readonly service: BrowserBackupService }): ReactNode {
  const { simulatedServer, defaultServerUrl } = service;
  if (defaultServerUrl !== simulatedServer.defaultServerUrl) {
    return (
      <section>
        <h2>Backup server</h2>
        <p>The app uses the real server at {defaultServerUrl}.</p>
      </section>
    );
  }
  return (
    <section>
      <h2>Backup server</h2>
      <p>
        Simulated in this browser. Sign in as {TEST_LOGIN.email} with {TEST_LOGIN.password}, or
        create an account.
      </p>
      <SelectControl
        label="Response"
        options={{
          Normal: null,
          'No answer': 'unreachable',
          '401 signed out': 'invalidToken',
          '403 refused': 'forbidden',
          '403 quota full': 'quotaExceeded',
          '500 error': 'serverError',
        }}
        value={simulatedServer.errorCode}
        onChange={(errorCode) => Object.assign(simulatedServer, { errorCode })}
      />
      <SelectControl
        label="Latency"
        options={{ None: 0, '1 s': 1000 }}
        value={simulatedServer.latencyMs}
        onChange={(latencyMs) => Object.assign(simulatedServer, { latencyMs })}
      />
    </section>
  );
}
