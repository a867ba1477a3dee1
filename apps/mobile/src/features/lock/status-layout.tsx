import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, ScrollContent } from '../../ui/screen';
import { spacing } from '../../ui/theme';

/** A screen without a header, whose cards are centered vertically. */
export function StatusLayout({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <Screen>
      <ScrollContent style={styles.content}>{children}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', paddingTop: spacing.lg } });
