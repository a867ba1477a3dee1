import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { spacing } from './theme';
import { useBottomInset, useKeyboardHeight } from './use-insets';

interface SheetContentProps {
  /** Stays at the top while `children` scroll. */
  readonly header: ReactElement;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** A `Sheet`'s scrolling column. It keeps the focused field in view when the keyboard shortens it. */
export function SheetContent({ header, footer, children }: SheetContentProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const columnRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const bottomPadding = useBottomInset() + spacing.sm;
  const [footerContentHeight, setFooterContentHeight] = useState(0);
  const footerHeight = spacing.md + footerContentHeight + bottomPadding;
  // Above the keyboard, a pinned footer could cover the focused field.
  const isFooterPinned = footer !== undefined && !isKeyboardVisible;

  function scrollToFocusedInput(): void {
    if (!isKeyboardVisible || columnRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(columnRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.xl), animated: false }),
    );
  }

  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
        onLayout={scrollToFocusedInput}
      >
        {header}
        <View
          ref={columnRef}
          style={[styles.column, { paddingBottom: isFooterPinned ? footerHeight : bottomPadding }]}
        >
          {children}
          {!isFooterPinned && footer}
        </View>
      </BottomSheetScrollView>
      {isFooterPinned && (
        // The sheet takes its height from the scrolled content, so the footer overlaps its padding.
        <View style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}>
          <View
            onLayout={({ nativeEvent }) =>
              setFooterContentHeight(Math.round(nativeEvent.layout.height))
            }
            style={styles.column}
          >
            {footer}
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md, backgroundColor: colors.sheet },
}));
