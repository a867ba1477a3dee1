import { useId, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStylesHook } from './create-styles-hook';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { FLOATING_SHADOW, radii, sizes, spacing, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useBottomInset } from './use-insets';

/** The largest scale at which a label fits in `sizes.floatingBar`. */
const MAX_LABEL_FONT_SCALE = 2;

/** VoiceOver announces tabs only inside a view with the tab bar trait, which no ARIA role sets. */
const ROLE_PROPS = {
  tablist: Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' },
  toolbar: { role: 'toolbar' },
} satisfies Record<string, ViewProps>;

interface FloatingBarProps {
  /** `FloatingBarItem` elements. */
  readonly children: ReactNode;
  /** A button beside the capsule. */
  readonly accessory?: ReactNode;
  readonly role?: keyof typeof ROLE_PROPS;
}

/** The capsule at the bottom of a screen: the tab bar, or a screen's actions. */
export function FloatingBar({
  children,
  accessory,
  role = 'toolbar',
}: FloatingBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const gradientId = useId();
  return (
    <View style={[styles.container, { paddingBottom: useBottomInset() }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
              <Stop offset="0.6" stopColor={colors.page} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.row}>
        <View {...ROLE_PROPS[role]} collapsable={false} style={styles.capsule}>
          {children}
        </View>
        {accessory}
      </View>
    </View>
  );
}

interface FloatingBarItemProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: ColorName;
}

export function FloatingBarItem({
  icon,
  label,
  color,
  ...touchableProps
}: FloatingBarItemProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={useStyles().item}>
      <Icon name={icon} size={21} color={color} />
      <Text
        variant={touchableProps['aria-selected'] ? 'activeTab' : 'tab'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  gradient: { pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: spacing.sm, width: '100%', maxWidth: 480 },
  capsule: {
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.floatingBar,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
