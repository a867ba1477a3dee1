import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { IconButton } from './icon-button';
import { MaxFontScaleContext, Text } from './text';
import { sizes, spacing } from './theme';
import { MAX_REGULAR_FONT_SCALE, useHasLargeText } from './use-has-large-text';

interface NavigationBarProps {
  readonly title?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

/** The bar at the top of a pushed screen or a sheet. */
export function NavigationBar({ title, leading, trailing }: NavigationBarProps): ReactNode {
  const sideStyle = [styles.side, useHasLargeText() && styles.narrowSide];
  return (
    <MaxFontScaleContext value={MAX_REGULAR_FONT_SCALE}>
      <View style={styles.bar}>
        <View style={sideStyle}>{leading}</View>
        {title !== undefined && (
          <Text
            role="heading"
            variant="sheetTitle"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      </View>
    </MaxFontScaleContext>
  );
}

interface BackButtonProps {
  readonly onPress: () => void;
  /** The name of the screen to return to. Without it, the button is an icon. */
  readonly label?: string;
}

export function BackButton({ onPress, label }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  if (label === undefined || hasLargeText)
    return <IconButton icon="chevron-back" label={t('back')} onPress={onPress} />;
  return (
    <Button
      variant="outlined"
      size="compact"
      icon="chevron-back"
      label={label}
      accessibilityLabel={t('backTo', { screen: label })}
      onPress={onPress}
      style={styles.backButton}
    />
  );
}

export function CloseButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" label={t('close')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minWidth: 78 },
  narrowSide: { minWidth: sizes.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  backButton: { paddingLeft: 10 },
});
