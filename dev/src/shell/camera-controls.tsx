import type { ReactNode } from 'react';

import {
  SAMPLE_DOCUMENTS,
  setCameraScene,
  useCameraScene,
  type CameraScene,
} from '../stand-ins/camera-scene';
import { SelectControl } from './select-control';

const SCENE_OPTIONS: Record<string, CameraScene> = {
  'Each sample in turn': 'sequence',
  ...Object.fromEntries(SAMPLE_DOCUMENTS.flat().map((fileName) => [fileName, fileName])),
  'An empty desk': 'empty',
  'No camera': 'unavailable',
  'A camera error': 'failed',
};

export function CameraControls(): ReactNode {
  const scene = useCameraScene((state) => state.scene);
  return (
    <section>
      <h2>Camera</h2>
      <SelectControl
        label="The camera shows"
        options={SCENE_OPTIONS}
        value={scene}
        onChange={setCameraScene}
      />
    </section>
  );
}
