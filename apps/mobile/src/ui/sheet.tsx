import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from './create-styles-hook';
import { CloseButton, NavigationBar } from './navigation-bar';
import { SheetContent } from './sheet-content';
import { useSheetRegistration } from './sheet-host';
import { Text } from './text';
import { durationsMs, PaletteContext, radii, sizes, spacing, usePaletteName } from './theme';
import { useBackHandler } from './use-back-handler';
import { useKeyboardHeight } from './use-insets';

const ANIMATION_CONFIG = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };
const BACKDROP_OPACITY = 0.45;
const MIN_TOP_GAP = spacing.sm;

interface SheetProps {
  readonly isOpen: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  readonly onClose: () => void;
  readonly title: string;
  /** `form` has a bar with a close button. `prompt` has a handle and a large title. */
  readonly variant?: 'form' | 'prompt';
  /** A button at the end of a `form` sheet's bar. */
  readonly action?: ReactNode;
  /** Stays visible below `children` while they scroll. */
  readonly footer?: ReactNode;
  /** Must be `false` whenever `onClose` may leave the sheet open. */
  readonly isSwipeEnabled?: boolean;
  /** Mounted only while the sheet is visible. Only contexts above the `SheetHost` reach them. */
  readonly children: ReactNode;
}

function SheetSurface({
  isOpen,
  onClose,
  title,
  variant = 'form',
  action,
  footer,
  isSwipeEnabled = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const keyboardHeight = useKeyboardHeight();
  const topInset = useSafeAreaInsets().top;
  const [hostHeight, setHostHeight] = useState(useSafeAreaFrame().height);
  // When its container shrinks, BottomSheet ignores a move to position 0. The gap keeps the position positive.
  const maxSheetHeight = hostHeight - topInset - keyboardHeight - MIN_TOP_GAP;
  const animatedIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], 'clamp'),
  }));
  const requestClose = (): void => {
    if (isOpen) onClose();
  };

  const { isCovered } = useSheetRegistration(isOpen);
  useBackHandler(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  const header =
    variant === 'form' ? (
      <NavigationBar
        title={title}
        leading={<CloseButton onPress={requestClose} />}
        trailing={action}
      />
    ) : (
      <View style={styles.handle} />
    );
  return (
    <View
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      role="dialog"
      aria-hidden={!isOpen || isCovered}
      aria-label={title}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropOpacity]} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={styles.column}
        onLayout={({ nativeEvent }) => setHostHeight(nativeEvent.layout.height)}
      >
        <View style={[styles.keyboardBackground, { height: keyboardHeight }]} />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          maxDynamicContentSize={maxSheetHeight}
          topInset={topInset}
          bottomInset={keyboardHeight}
          enablePanDownToClose={isSwipeEnabled}
          activeOffsetY={[-spacing.md, spacing.md]}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={requestClose}
        >
          <SheetContent header={<View style={styles.header}>{header}</View>} footer={footer}>
            {variant === 'prompt' && (
              <Text role="heading" variant="section" style={styles.promptTitle}>
                {title}
              </Text>
            )}
            {children}
          </SheetContent>
        </BottomSheet>
      </View>
    </View>
  );
}

/** A bottom sheet that is as high as its content, and scrolls if that exceeds the screen. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const portalKey = useId();
  const paletteName = usePaletteName() === 'light' ? 'light' : 'darkSheet';
  // Each opening mounts a new surface, which stays mounted during its closing animation.
  const [presentation, setPresentation] = useState({ key: 0, isOpen, isMounted: isOpen });
  if (isOpen !== presentation.isOpen) {
    setPresentation({ key: presentation.key + (isOpen ? 1 : 0), isOpen, isMounted: true });
  }

  useEffect(() => {
    if (!presentation.isMounted) return undefined;
    Keyboard.dismiss();
    if (presentation.isOpen) return undefined;
    const timer = setTimeout(
      () => setPresentation({ ...presentation, isMounted: false }),
      durationsMs.sheet,
    );
    return () => clearTimeout(timer);
  }, [presentation]);

  if (!presentation.isMounted) return null;
  return (
    <Portal>
      <PaletteContext key={portalKey} value={paletteName}>
        <SheetSurface key={presentation.key} {...props} />
      </PaletteContext>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    pointerEvents: 'box-none',
  },
  keyboardBackground: { marginTop: 'auto', backgroundColor: colors.sheet },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  header: { paddingTop: spacing.xs, backgroundColor: colors.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
    opacity: 0.5,
  },
  promptTitle: { paddingHorizontal: spacing.xs },
}));
