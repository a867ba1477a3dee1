import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './theme';

/** The top of iOS's bottom inset is empty, whereas Android's can hold navigation buttons. */
const INSET_OVERLAP = Platform.OS === 'ios' ? 10 : 0;

/** Returns the distance from the bottom of the screen to the lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom - INSET_OVERLAP, spacing.md);
}

/** Returns 0 while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}

/** Returns the content padding of a scroll view or list that fills a `Screen`. */
export function useContentPadding({ hasFloatingBar }: { readonly hasFloatingBar: boolean }): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const barHeight = hasFloatingBar ? sizes.floatingBar : 0;
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: useBottomInset() + barHeight + spacing.xl,
  };
}
