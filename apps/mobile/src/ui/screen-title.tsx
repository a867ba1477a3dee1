import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { sizes, spacing } from './theme';

interface ScreenTitleProps {
  readonly title: string;
  /** A string is shown as secondary text. */
  readonly subtitle?: ReactNode;
  /** Buttons beside the title. */
  readonly actions?: ReactNode;
  /** `true` on a tab, where no `NavigationBar` is above the title. */
  readonly isTopLevel?: boolean;
}

/** The large title at the start of a screen's scrolling content. */
export function ScreenTitle({
  title,
  subtitle,
  actions,
  isTopLevel = false,
}: ScreenTitleProps): ReactNode {
  return (
    <View style={[styles.container, isTopLevel && styles.topLevel]}>
      <View style={styles.row}>
        <Text role="heading" variant="screenTitle" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
      </View>
      {typeof subtitle === 'string' ? (
        <Text variant="secondary" color="secondary">
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingLeft: spacing.xs },
  topLevel: { paddingTop: spacing.md },
  // The actions wrap below the title when both do not fit, as with large text.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
