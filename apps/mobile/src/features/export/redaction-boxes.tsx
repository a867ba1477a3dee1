import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Rectangle } from '../../core/geometry/shapes';
import { createStylesHook } from '../../ui/create-styles-hook';

interface RedactionBoxesProps {
  /** In fractions of the parent's size. */
  readonly regions: readonly Rectangle[];
  /** Keeps the page visible under a box that is still being dragged. */
  readonly isTranslucent?: boolean;
}

export function RedactionBoxes({ regions, isTranslucent = false }: RedactionBoxesProps): ReactNode {
  const styles = useStyles();
  return regions.map(({ x, y, width, height }, index) => (
    <View
      key={index}
      style={[
        styles.box,
        isTranslucent && styles.translucent,
        {
          left: `${x * 100}%`,
          top: `${y * 100}%`,
          width: `${width * 100}%`,
          height: `${height * 100}%`,
        },
      ]}
    />
  ));
}

const useStyles = createStylesHook((colors) => ({
  box: { position: 'absolute', backgroundColor: colors.backdrop, pointerEvents: 'none' },
  translucent: { opacity: 0.55 },
}));
