import type { ReactNode } from 'react';
import { Platform, TextInput } from 'react-native';

import { createStylesHook } from './create-styles-hook';
import { Text } from './text';
import { typography } from './theme';

/** A paragraph in which any range can be selected. */
export function SelectableText({ text }: { readonly text: string }): ReactNode {
  const styles = useStyles();
  // On iOS a selectable Text can only be copied whole, but a read-only input has selection handles.
  if (Platform.OS === 'ios') {
    return <TextInput multiline readOnly scrollEnabled={false} value={text} style={styles.input} />;
  }
  return (
    <Text selectable variant="paragraph">
      {text}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { ...typography.paragraph, color: colors.primary, padding: 0 },
}));
