import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { TextButton, type Action } from './text-button';
import { sizes, spacing } from './theme';

interface SectionHeaderProps {
  readonly title: string;
  readonly action?: Action;
}

/** A large heading above content, as on Home. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action !== undefined && <TextButton {...action} color="secondary" />}
    </View>
  );
}

interface LabeledGroupProps {
  readonly label?: string;
  readonly footnote?: string;
  readonly children: ReactNode;
}

/** A card with a small label above it and a footnote below it, as in Settings. */
export function LabeledGroup({ label, footnote, children }: LabeledGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {label !== undefined && (
        <Text role="heading" variant="label" color="secondary" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="secondary" color="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the title when both do not fit, as with large text.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  group: { gap: 6 },
  label: { paddingHorizontal: 14, paddingTop: spacing.xs },
  footnote: { paddingHorizontal: 14 },
});
