import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createPreviewControls } from './src/preview-controls';
import { createPreviewPlatform } from './src/preview-platform';
import { PreviewShell } from './src/shell/preview-shell';

async function startPreview(): Promise<void> {
  const platform = await createPreviewPlatform();
  const controls = createPreviewControls(platform);
  // The end-to-end tests call the same controls as the panel.
  window.preview = { ...controls, platform };
  registerRootComponent(() => <PreviewShell platform={platform} controls={controls} />);
}

void startPreview();
