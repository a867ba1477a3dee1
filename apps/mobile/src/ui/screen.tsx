import { createContext, use, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from './create-styles-hook';
import { sizes, spacing } from './theme';
import { useBottomInset, useContentPadding } from './use-insets';

const FooterHeightContext = createContext(0);

interface ScreenProps {
  /** Fixed above the content: usually a `NavigationBar`. */
  readonly header?: ReactNode;
  /** Buttons fixed below the content and kept above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of every screen: page color, safe area and maximum width. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        {header}
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        {Boolean(footer) && (
          <KeyboardStickyView offset={{ opened: bottomInset - spacing.sm }}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: bottomInset }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

interface ScrollContentProps {
  /** Adds clearance for the tab bar or another `FloatingBar`. */
  readonly hasFloatingBar?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A `Screen`'s scrolling column of cards. It keeps the focused field above the keyboard. */
export function ScrollContent({
  hasFloatingBar = false,
  style,
  children,
}: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding({ hasFloatingBar });
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + sizes.row}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentPadding, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    backgroundColor: colors.page,
  },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
}));
