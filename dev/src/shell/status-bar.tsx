import type { Clock } from '@paperlatch/mobile/src/core/ports/clock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getPhoneInsets } from '../stand-ins/browser-safe-area-provider';
import { usePolling } from './use-polling';

interface StatusBarProps {
  readonly clock: Clock;
  readonly onPress: () => void;
}

export function StatusBar({ clock, onPress }: StatusBarProps): ReactNode {
  usePolling();
  const height = getPhoneInsets(useWindowDimensions().width).top;
  return (
    <div className="status-bar" style={{ height }}>
      <time>
        {new Date(clock.getEpochMs()).toLocaleTimeString('en-GB', { timeStyle: 'short' })}
      </time>
      <span className="battery" />

      <button type="button" aria-label="Preview controls" onClick={onPress} />
    </div>
  );
}
