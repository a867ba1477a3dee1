import type { Camera } from '../../src/core/ports/camera';
import { createFakePermission } from './fake-permission';

export function createFakeCamera(): Camera {
  return { permission: createFakePermission(), CameraView: () => null };
}
