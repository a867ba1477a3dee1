import { App } from '@paperlatch/mobile/src/app';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PreviewControls } from '../preview-controls';
import type { PreviewPlatform } from '../preview-platform';
import { ControlPanel } from './control-panel';
import { StatusBar } from './status-bar';

/** The breakpoint of `preview.css`. */
const MAX_NARROW_WINDOW_WIDTH = 840;

interface PreviewShellProps {
  readonly platform: PreviewPlatform;
  readonly controls: PreviewControls;
}

export function PreviewShell({ platform, controls }: PreviewShellProps): ReactNode {
  const isWideWindow = useWindowDimensions().width > MAX_NARROW_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <div className="preview">
      <main className="phone">
        <App platform={platform} />
        <StatusBar clock={platform.clock} onPress={() => setIsPanelOpen(!isPanelOpen)} />
      </main>
      {(isWideWindow || isPanelOpen) && (
        <aside className="controls">
          <ControlPanel platform={platform} controls={controls} />
        </aside>
      )}
    </div>
  );
}
