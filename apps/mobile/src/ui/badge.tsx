import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, spacing, useColors, type Tone } from './theme';

export function Badge({ label, tone }: { readonly label: string; readonly tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.tile },
});
