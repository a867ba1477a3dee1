import type { Clock } from '@paperlatch/mobile/src/core/ports/clock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getPhoneInsets } from '../stand-ins/browser-safe-area-provider';
import { usePolling } from './use-polling';

export function StatusBar({
  clock,
  onPress,
}: {
  readonly clock: Clock;
  readonly onPress: () => void;
}): ReactNode {
  usePolling();
  return (
    <div className="status-bar" style={{ height: getPhoneInsets(useWindowDimensions().width).top }}>
      <time>
        {new Date(clock.getEpochMs()).toLocaleTimeString('en-GB', { timeStyle: 'short' })}
      </time>
      <button type="button" aria-label="Preview controls" onClick={onPress} />
      <span className="battery" />
    </div>
  );
}
