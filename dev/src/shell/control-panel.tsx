import { DAY_MS } from '@paperlatch/mobile/src/core/dates/calendar-date';
import type { ReactNode } from 'react';

import type { PreviewControls } from '../preview-controls';
import type { PreviewPlatform } from '../preview-platform';
import { BackupControls } from './backup-controls';
import { CameraControls } from './camera-controls';
import { DeviceControls } from './device-controls';
import { NotificationList } from './notification-list';
import { SelectControl } from './select-control';
import { usePolling } from './use-polling';
import { VaultControls } from './vault-controls';

const TIME_STEPS_MS = {
  '70 s': 70_000,
  '15 min': 900_000,
  '1 day': DAY_MS,
  '31 days': 31 * DAY_MS,
};

interface ControlPanelProps {
  readonly platform: PreviewPlatform;
  readonly controls: PreviewControls;
}

export function ControlPanel({ platform, controls }: ControlPanelProps): ReactNode {
  const forceRender = usePolling();
  const { appLifecycle, clock } = platform;
  return (
    <div onChange={forceRender} onClick={forceRender}>
      <h1>Paperlatch preview</h1>
      <p>The phone app, with stand-ins for the phone. A reload is a cold start.</p>
      <VaultControls controls={controls} />
      <section>
        <h2>{new Date(clock.getEpochMs()).toLocaleDateString('en-GB', { dateStyle: 'full' })}</h2>
        <SelectControl
          label="The app is"
          options={{
            'In the foreground': 'active',
            'In the app switcher': 'inactive',
            'In the background': 'background',
          }}
          value={appLifecycle.getState()}
          onChange={(state) => appLifecycle.setState(state)}
        />
        {Object.entries(TIME_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} type="button" onClick={() => controls.advanceTime(durationMs)}>
            +{label}
          </button>
        ))}
      </section>
      <CameraControls />
      <DeviceControls platform={platform} />
      <BackupControls service={platform.backupService} />
      <NotificationList scheduler={platform.notificationScheduler} />
    </div>
  );
}
