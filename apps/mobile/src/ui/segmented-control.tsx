import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { Text } from './text';
import { radii, sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** The group's accessibility label. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="chip"
                color={isSelected ? 'primary' : 'body'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.tile },
  selected: { backgroundColor: colors.selectedSegment },
}));
