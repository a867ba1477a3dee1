import type { ComponentType, Ref } from 'react';

import type { Rotation } from '../documents/page';
import type { FrameAnalysis } from '../edges/analyze-frame';
import type { Point } from '../geometry/shapes';
import type { Permission } from './permission';

export interface CameraPhoto {
  readonly jpegBytes: Uint8Array;
  /** The rotation that makes the photo upright after its EXIF orientation is applied. */
  readonly rotation: Rotation;
}

export interface CameraHandle {
  /** Takes a photo in memory. Nothing is written to disk. */
  takePhoto(): Promise<CameraPhoto>;
  /** Focuses on `viewPoint`, in points from the view's top left, if the camera can. */
  focusAtPoint(viewPoint: Point): void;
}

/** `unavailable` means that the device has no back camera. */
export type CameraFailure = 'unavailable' | 'failed';

export interface CameraCapabilities {
  readonly hasTorch: boolean;
}

export interface CameraViewProps {
  readonly ref: Ref<CameraHandle>;
  readonly isActive: boolean;
  readonly isTorchOn: boolean;
  /** Called each time the camera starts and can take photos. */
  readonly onReady: (capabilities: CameraCapabilities) => void;
  /** Receives `analyzeFrame`'s result for upright frames. Frames that arrive meanwhile are dropped. */
  readonly onFrameAnalyzed: (analysis: FrameAnalysis) => void;
  readonly onFailure: (failure: CameraFailure) => void;
}

export interface Camera {
  readonly permission: Permission;
  /** Fills its parent and shows the whole frame, centred. Mount it only with permission. */
  readonly CameraView: ComponentType<CameraViewProps>;
}
