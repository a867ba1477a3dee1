import type { ComponentType } from 'react';

import type { Permission } from './permission';

export interface CameraViewProps {
  readonly isActive: boolean;
}

export interface Camera {
  readonly permission: Permission;
  readonly CameraView: ComponentType<CameraViewProps>;
}
