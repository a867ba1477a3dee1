import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { radii, sizes, useColors, type Tone } from './theme';

interface IconTileProps {
  readonly icon: IconName;
  readonly fill?: 'brandFill' | 'slateFill' | 'neutralFill';
}

/** The filled square at the start of a row. */
export function IconTile({ icon, fill = 'brandFill' }: IconTileProps): ReactNode {
  return (
    <View style={[styles.centered, styles.tile, { backgroundColor: useColors()[fill] }]}>
      <Icon name={icon} size={18} color="onFill" />
    </View>
  );
}

interface IconCircleProps {
  readonly icon: IconName;
  readonly tone?: Tone;
  readonly size?: number;
}

/** The tinted circle of a status or an empty state. */
export function IconCircle({ icon, tone = 'brand', size = 52 }: IconCircleProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.centered,
        { width: size, height: size, borderRadius: radii.pill, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.tile },
});
