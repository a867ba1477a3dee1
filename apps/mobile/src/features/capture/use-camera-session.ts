import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import type { CameraCapabilities, CameraFailure, CameraViewProps } from '../../core/ports/camera';
import { usePlatform } from '../../state/platform-context';
import { useAsyncAction } from '../../state/use-async-action';
import { usePermission } from '../../state/use-permission';

export type CameraProblem = CameraFailure | 'denied';

export interface CameraSession {
  readonly problem: CameraProblem | null;
  /** `null` while the camera view must not be mounted. */
  readonly viewProps: Omit<CameraViewProps, 'ref' | 'onFrameAnalyzed'> | null;
  readonly isReady: boolean;
  readonly hasTorch: boolean;
  readonly isTorchOn: boolean;
  readonly toggleTorch: () => void;
  readonly restartCamera: () => void;
}

/** Asks for camera access, and runs the camera only while its screen is focused in the foreground. */
export function useCameraSession(): CameraSession {
  const { appLifecycle } = usePlatform();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(
    useCallback((onChange) => appLifecycle.subscribeToState(onChange), [appLifecycle]),
    () => appLifecycle.getState(),
  );
  const { status, requestAccess } = usePermission('camera');
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const promptForAccess = useEffectEvent(useAsyncAction(requestAccess).run);
  useEffect(() => {
    if (status === 'undetermined') promptForAccess();
  }, [status]);

  const isMounted = status === 'granted' && failure === null;
  const isActive = isFocused && appState === 'active';
  return {
    problem: status === 'denied' || status === 'blocked' ? 'denied' : failure,
    viewProps: isMounted
      ? { isActive, isTorchOn, onReady: setCapabilities, onFailure: setFailure }
      : null,
    isReady: isMounted && isActive && capabilities !== null,
    hasTorch: isMounted && capabilities?.hasTorch === true,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera() {
      setCapabilities(null);
      setFailure(null);
    },
  };
}
