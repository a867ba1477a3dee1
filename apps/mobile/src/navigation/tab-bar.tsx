import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { TabRoutes } from '../state/routes/routes';
import { createStylesHook } from '../ui/create-styles-hook';
import { FloatingBar, FloatingBarItem } from '../ui/floating-bar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TAB_ICONS = {
  Home: 'home',
  Library: 'folder',
  Search: 'search',
  Settings: 'settings',
} as const;

/** Below this width, in points divided by the font scale, the Scan button shows only its icon. */
const MIN_WIDTH_FOR_SCAN_LABEL = 350;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasScanLabel =
    useSafeAreaFrame().width / useWindowDimensions().fontScale >= MIN_WIDTH_FOR_SCAN_LABEL;
  const focusedKey = state.routes[state.index]?.key ?? '';
  const tabBarStyle = StyleSheet.flatten(
    descriptors[focusedKey]?.options.tabBarStyle as StyleProp<ViewStyle>,
  );
  if (tabBarStyle?.display === 'none') return null;

  function selectTab(route: (typeof state.routes)[number]): void {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <FloatingBar
      role="tablist"
      accessory={
        <Touchable
          aria-label={t('scan')}
          onPress={() => navigation.navigate('Capture', {})}
          style={styles.scanButton}
        >
          <Icon name="scan-outline" size={21} color="onControl" />
          {hasScanLabel && (
            <Text variant="button" color="onControl">
              {t('scan')}
            </Text>
          )}
        </Touchable>
      }
    >
      {state.routes.map((route) => {
        const name = route.name as keyof TabRoutes;
        const isFocused = route.key === focusedKey;
        return (
          <FloatingBarItem
            key={route.key}
            role="tab"
            aria-selected={isFocused}
            icon={isFocused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            label={t(`tabs.${name}`)}
            color={isFocused ? 'primary' : 'secondary'}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </FloatingBar>
  );
}

const useStyles = createStylesHook((colors) => ({
  scanButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.floatingBar,
    minHeight: sizes.floatingBar,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
    boxShadow: FLOATING_SHADOW,
  },
}));
