import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../core/search/search-query';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { radii, spacing, typography, useColors } from '../../ui/theme';

interface SearchInputProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
}

export function SearchInput({ query, onChange }: SearchInputProps): ReactNode {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Icon name="search-outline" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={t('inputLabel')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.brand}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          color="secondary"
          label={t('clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.row.fontFamily,
    fontSize: typography.row.fontSize,
    color: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
