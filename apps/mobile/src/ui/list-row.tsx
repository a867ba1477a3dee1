import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { sizes, spacing, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';
import { useHasLargeText } from './use-has-large-text';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  readonly title: ReactNode;
  readonly subtitle?: ReactNode;
  /** Secondary text at the end of the row. */
  readonly value?: string;
  /** Shown before `trailing`, or below the subtitle with large text. */
  readonly badge?: ReactNode;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly titleVariant?: 'row' | 'button';
  readonly titleColor?: ColorName;
  readonly subtitleColor?: ColorName;
  readonly titleLineCount?: number;
  readonly subtitleLineCount?: number;
}

/** A row of a card. It is pressable if it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  value,
  badge,
  leading,
  trailing,
  hasChevron = false,
  titleVariant,
  titleColor,
  subtitleColor = 'secondary',
  titleLineCount,
  subtitleLineCount,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, leading !== undefined && styles.rowWithLeading, style];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color={subtitleColor} numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          )}
          {hasLargeText && <View style={styles.badge}>{badge}</View>}
        </View>
        {value !== undefined && (
          <Text color="secondary" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {!hasLargeText && badge}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="secondary" />}
    </>
  );
  if (touchableProps.onPress === undefined)
    return (
      <View testID={touchableProps.testID} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Touchable {...touchableProps} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rowWithLeading: { paddingLeft: 14 },
  // The value wraps below the title when both do not fit, as with large text.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
  badge: { alignSelf: 'flex-start' },
  value: { maxWidth: '100%' },
});
