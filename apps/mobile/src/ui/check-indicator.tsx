import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { Icon } from './icon';
import { radii } from './theme';

export function CheckIndicator({ isChecked }: { readonly isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={15} color="onControl" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  checked: { borderColor: colors.control, backgroundColor: colors.control },
}));
