import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextButton, type Action } from './text-button';
import { radii, sizes, spacing, useColors, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  readonly icon: IconName;
  readonly message: string;
  readonly tone?: Tone;
  readonly action?: Action;
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text role="alert" variant="paragraph" color={tone} style={styles.message}>
        {message}
      </Text>
      {action !== undefined && <TextButton {...action} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
