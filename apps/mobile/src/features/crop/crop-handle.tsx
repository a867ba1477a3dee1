import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getHandlePoint, moveHandle, type CropHandleId } from '../../core/geometry/crop';
import { getPointInRectangle } from '../../core/geometry/fit-rectangle';
import { getCorner } from '../../core/geometry/quadrilateral';
import type { Quadrilateral, Rectangle, Size } from '../../core/geometry/shapes';
import { createStylesHook } from '../../ui/create-styles-hook';
import { radii, sizes } from '../../ui/theme';

const STEP_FRACTION = 0.02;
const MOVE_ACTIONS = [
  { name: 'moveUp', offset: { x: 0, y: -STEP_FRACTION } },
  { name: 'moveDown', offset: { x: 0, y: STEP_FRACTION } },
  { name: 'moveLeft', offset: { x: -STEP_FRACTION, y: 0 } },
  { name: 'moveRight', offset: { x: STEP_FRACTION, y: 0 } },
] as const;

interface CropHandleProps {
  readonly handle: CropHandleId;
  /** The crop on screen, which a drag updates on the UI thread. */
  readonly liveCorners: SharedValue<Quadrilateral>;
  readonly activeHandle: SharedValue<CropHandleId | null>;
  readonly imageSize: Size;
  readonly photoRectangle: Rectangle;
  /** Called at the end of a drag and after an accessibility action. */
  readonly onChange: (corners: Quadrilateral) => void;
}

export function CropHandle({
  handle,
  liveCorners,
  activeHandle,
  imageSize,
  photoRectangle,
  onChange,
}: CropHandleProps): ReactNode {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const { kind, index } = handle;
  const startCorners = useSharedValue<Quadrilateral | null>(null);
  const isHorizontalSide = index % 2 === 0;
  const actions = MOVE_ACTIONS.filter(
    ({ offset }) => kind === 'corner' || (offset.x === 0) === isHorizontalSide,
  );

  const dragGesture = Gesture.Pan()
    .withTestId(`${kind}-${index}`)
    .minDistance(0)
    .onBegin(() => {
      // Two handles that moved at once would each undo the other's change.
      if (activeHandle.get() !== null) return;
      startCorners.set(liveCorners.get());
      activeHandle.set(handle);
    })
    .onUpdate(({ translationX, translationY }) => {
      const start = startCorners.get();
      if (start === null) return;
      const offset = {
        x: translationX / photoRectangle.width,
        y: translationY / photoRectangle.height,
      };
      liveCorners.set(moveHandle(start, handle, offset, imageSize));
    })
    .onFinalize(() => {
      if (startCorners.get() === null) return;
      startCorners.set(null);
      activeHandle.set(null);
      scheduleOnRN(onChange, liveCorners.get());
    });

  const position = useAnimatedStyle(() => {
    const { x, y } = getPointInRectangle(getHandlePoint(liveCorners.get(), handle), photoRectangle);
    const next = getPointInRectangle(getCorner(liveCorners.get(), index + 1), photoRectangle);
    const angle = Math.atan2(next.y - y, next.x - x);
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle.toFixed(3)}rad` }],
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action === undefined) return;
    const corners = moveHandle(liveCorners.get(), handle, action.offset, imageSize);
    const { x, y } = getHandlePoint(corners, handle);
    onChange(corners);
    AccessibilityInfo.announceForAccessibility(
      t('crop.position', { x: Math.round(x * 100), y: Math.round(y * 100) }),
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`crop.${kind}s.${index}`)}
        accessibilityActions={actions.map(({ name }) => ({
          name,
          label: t(`crop.actions.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, position]}
      >
        <View style={[styles.marker, styles[kind]]} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    position: 'absolute',
    left: -sizes.touchTarget / 2,
    top: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    borderRadius: radii.pill,
    borderColor: colors.pageOutline,
    backgroundColor: colors.paper,
  },
  corner: { width: 26, height: 26, borderWidth: 3 },
  side: { width: 32, height: 10, borderWidth: 2 },
}));
