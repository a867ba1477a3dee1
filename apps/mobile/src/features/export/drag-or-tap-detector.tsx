import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../core/geometry/shapes';

const MIN_DRAG_DISTANCE_POINTS = 8;

/** Points are relative to the top left of `children`. */
interface DragOrTapDetectorProps {
  readonly onTouchDown: (point: Point) => void;
  readonly onTap: (point: Point) => void;
  readonly onDrag: (point: Point) => void;
  /** `isCompleted` is `false` if another gesture or the system interrupted the drag. */
  readonly onDragEnd: (point: Point, isCompleted: boolean) => void;
  readonly children: ReactElement;
}

/** Recognizes the gestures of one finger, and leaves those of two to `children`. */
export function DragOrTapDetector({
  onTouchDown,
  onTap,
  onDrag,
  onDragEnd,
  children,
}: DragOrTapDetectorProps): ReactNode {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE_POINTS)
    .onBegin(onTouchDown)
    .onUpdate(onDrag)
    .onEnd(onDragEnd);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_DRAG_DISTANCE_POINTS)
    .onStart(onTap);
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>{children}</GestureDetector>
  );
}
