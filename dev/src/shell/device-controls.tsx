import type { ReactNode } from 'react';

import type { PreviewPlatform } from '../preview-platform';
import { DEFAULT_FREE_BYTE_COUNT } from '../stand-ins/browser-file-store';
import { SelectControl } from './select-control';

const PERMISSION_OPTIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
  'Denied permanently': 'blocked',
} as const;

export function DeviceControls({ platform }: { readonly platform: PreviewPlatform }): ReactNode {
  const { network, fileStore, camera, notificationScheduler, biometrics, secureStore } = platform;
  return (
    <section>
      <h2>Phone</h2>
      <SelectControl
        label="Network"
        options={{ 'Wi-Fi': 'wifi', 'Mobile data': 'cellular', Offline: 'offline' }}
        value={network.connectionType}
        onChange={(connectionType) => network.setConnectionType(connectionType)}
      />
      <SelectControl
        label="Disk"
        options={{ '32 GB free': DEFAULT_FREE_BYTE_COUNT, '80 MB free': 80_000_000, Full: 0 }}
        value={fileStore.freeByteCount}
        onChange={(freeByteCount) => Object.assign(fileStore, { freeByteCount })}
      />
      <SelectControl
        label="Camera access"
        options={PERMISSION_OPTIONS}
        value={camera.permission.status}
        onChange={(status) => Object.assign(camera.permission, { status })}
      />
      <SelectControl
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={notificationScheduler.permission.status}
        onChange={(status) => Object.assign(notificationScheduler.permission, { status })}
      />
      <SelectControl
        label="Biometrics"
        options={{ 'Face ID': 'faceId', Fingerprint: 'fingerprint', None: null }}
        value={biometrics.enrolledKind}
        onChange={(enrolledKind) => Object.assign(biometrics, { enrolledKind })}
      />
      <SelectControl
        label="Biometric prompt"
        options={{ Succeeds: false, 'Is cancelled': true }}
        value={secureStore.isPromptCancelled}
        onChange={(isPromptCancelled) => Object.assign(secureStore, { isPromptCancelled })}
      />
      <button type="button" onClick={() => secureStore.authenticatedItems.clear()}>
        Change biometric enrolment
      </button>
    </section>
  );
}
