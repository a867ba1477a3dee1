import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../../core/ports/camera';
import type { Permission, PermissionStatus } from '../../core/ports/permission';
import { NativeCameraView } from './native-camera-view';

function createCameraPermission(): Permission {
  let hasPrompted = false;

  async function getStatus(): Promise<PermissionStatus> {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'authorized') return 'granted';
    // Android also reports `not-determined` after a refusal, as long as it would prompt again.
    if (status === 'not-determined') return hasPrompted ? 'denied' : 'undetermined';
    return 'blocked';
  }

  return {
    getStatus,
    async requestAccess() {
      await VisionCamera.requestCameraPermission();
      hasPrompted = true;
      return getStatus();
    },
  };
}

export function createNativeCamera(): Camera {
  return { permission: createCameraPermission(), CameraView: NativeCameraView };
}
