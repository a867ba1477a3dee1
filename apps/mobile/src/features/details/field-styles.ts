import { StyleSheet } from 'react-native';

import { spacing } from '../../ui/theme';

export const fieldStyles = StyleSheet.create({
  /** Chips or a message below a row of a card. */
  rowFooter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, marginTop: -spacing.sm },
});
