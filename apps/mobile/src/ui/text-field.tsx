import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { FieldError } from './field-error';
import { Text } from './text';
import { sizes, spacing, typography, useColors } from './theme';

interface TextFieldProps extends TextInputProps {
  readonly label: string;
  /** Shown below the input. */
  readonly error?: string | null;
  readonly trailing?: ReactNode;
  /** Content below the input, such as a hint or suggestion chips. */
  readonly children?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

/** A labeled input that is a row of a `ListCard`. */
export function TextField({
  label,
  error,
  trailing,
  children,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.column}>
          <Text aria-hidden variant="secondary" color={isFocused ? 'brand' : 'secondary'}>
            {label}
          </Text>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondary}
            cursorColor={colors.brand}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, style]}
          />
        </View>
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
  // Negative margins extend the input's touch target over the label and the row's padding.
  input: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.lg,
    marginBottom: -6,
    paddingTop: spacing.lg + 2,
    paddingBottom: spacing.sm,
    paddingHorizontal: 0,
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    color: colors.primary,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
