import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';

import type { FrameAnalysis } from '../../src/core/edges/analyze-frame';
import type { Point } from '../../src/core/geometry/shapes';
import type {
  Camera,
  CameraFailure,
  CameraPhoto,
  CameraViewProps,
} from '../../src/core/ports/camera';
import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fake-permission';

export interface FakeCamera extends Camera {
  readonly permission: FakePermission;
  /** What `takePhoto` returns. It rejects while this is `null`. */
  photo: CameraPhoto | null;
  /** Reported in place of `onReady` when the camera next starts. */
  failure: CameraFailure | null;
  isActive: boolean;
  isTorchOn: boolean;
  readonly focusPoints: Point[];
  readonly emitFrame: (analysis: FrameAnalysis) => void;
}

export function createFakeCamera(): FakeCamera {
  const frames = createEmitter<FrameAnalysis>();
  const fake: FakeCamera = {
    permission: createFakePermission(),
    photo: null,
    failure: null,
    isActive: false,
    isTorchOn: false,
    focusPoints: [],
    emitFrame: frames.emit,
    CameraView: FakeCameraView,
  };

  function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    onReady,
    onFrameAnalyzed,
    onFailure,
  }: CameraViewProps): ReactNode {
    const reportStart = useEffectEvent(() => {
      if (fake.failure === null) onReady({ hasTorch: true });
      else onFailure(fake.failure);
    });
    useEffect(() => {
      if (isActive) reportStart();
    }, [isActive]);
    useEffect(() => {
      Object.assign(fake, { isActive, isTorchOn });
    }, [isActive, isTorchOn]);
    const reportFrame = useEffectEvent(onFrameAnalyzed);
    useEffect(() => frames.subscribe((analysis) => reportFrame(analysis)), []);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (fake.photo === null) throw new Error('FakeCamera.photo is null');
        return fake.photo;
      },
      focusAtPoint: (viewPoint) => fake.focusPoints.push(viewPoint),
    }));
    return null;
  }

  return fake;
}
