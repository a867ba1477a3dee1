import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../core/ports/camera';
import { takePhoto } from './take-photo';
import { TemporaryWakeLock } from './temporary-wake-lock';
import { useAnalysisOutput } from './use-analysis-output';

/** Both systems resume by themselves after a brief interruption. */
const MAX_INTERRUPTION_MS = 3000;

/** CameraX rejects a focus or torch request when a newer one replaces it or the camera stops. */
function ignoreCancelledRequest(): void {}

function DeviceCameraView({
  device,
  ref,
  isActive,
  isTorchOn,
  onReady,
  onFrameAnalyzed,
  onFailure,
}: CameraViewProps & { readonly device: CameraDevice }): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const analysisOutput = useAnalysisOutput(onFrameAnalyzed);
  const [isRunning, setIsRunning] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [photoCount, setPhotoCount] = useState(0);
  const reportFailure = useEffectEvent(onFailure);
  const { hasTorch, supportsFocusMetering } = device;

  useEffect(() => {
    if (!isActive || !isInterrupted) return undefined;
    const timer = setTimeout(() => reportFailure('failed'), MAX_INTERRUPTION_MS);
    return () => clearTimeout(timer);
  }, [isActive, isInterrupted]);

  // The `torchMode` prop is applied before the session runs, which Android reports as a camera error.
  useEffect(() => {
    if (!isRunning || !hasTorch) return;
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(ignoreCancelledRequest);
  }, [isRunning, hasTorch, isTorchOn]);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      setPhotoCount((count) => count + 1);
      return takePhoto(photoOutput);
    },
    focusAtPoint(viewPoint) {
      if (isRunning && supportsFocusMetering)
        cameraRef.current?.focusTo(viewPoint).catch(ignoreCancelledRequest);
    },
  }));

  return (
    <>
      {isActive && <TemporaryWakeLock key={photoCount} />}
      <Camera
        ref={cameraRef}
        device={device}
        isActive={isActive}
        outputs={[photoOutput, analysisOutput]}
        // The photo's resolution outranks the preview's when the camera's format is chosen.
        constraints={[{ resolutionBias: photoOutput }]}
        // Frames must be upright on screen, and a phone held flat above a desk has no physical orientation.
        orientationSource="interface"
        resizeMode="contain"
        // Android's default SurfaceView does not support layering, which the outline and the privacy cover need.
        implementationMode="compatible"
        onStarted={() => {
          setIsRunning(true);
          setIsInterrupted(false);
          onReady({ hasTorch });
        }}
        onStopped={() => setIsRunning(false)}
        onInterruptionStarted={() => setIsInterrupted(true)}
        onInterruptionEnded={() => setIsInterrupted(false)}
        onError={() => onFailure('failed')}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

export function NativeCameraView(props: CameraViewProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice>();
  const reportFailure = useEffectEvent(props.onFailure);

  // `useCameraDevice` returns `undefined` both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) =>
        backCamera === undefined ? reportFailure('unavailable') : setDevice(backCamera),
      () => reportFailure('failed'),
    );
  }, []);

  return device === undefined ? null : <DeviceCameraView {...props} device={device} />;
}
