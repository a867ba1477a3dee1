import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { radii, spacing } from './theme';

/** The left inset that aligns a divider with the text after each kind of leading element. */
const DIVIDER_INSETS = { text: 16, icon: 58, thumbnail: 66 } as const;

type DividerInset = keyof typeof DIVIDER_INSETS;

interface CardProps {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

function Divider({ inset }: { readonly inset: DividerInset }): ReactNode {
  return <View style={[useStyles().divider, { marginLeft: DIVIDER_INSETS[inset] }]} />;
}

/** A padded card for free-form content. */
export function Card({ children, style }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.first, styles.last, styles.padded, style]}>
      {children}
    </View>
  );
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({
  children,
  dividerInset = 'text',
  style,
}: CardProps & { readonly dividerInset?: DividerInset }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.first, styles.last, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface ListCardItemProps extends CardProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly dividerInset?: DividerInset;
}

/** One row of a card whose rows are the items of a virtualized list. */
export function ListCardItem({
  children,
  isFirst,
  isLast,
  dividerInset = 'thumbnail',
  style,
}: ListCardItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
