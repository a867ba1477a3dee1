import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Suggestion } from '../core/suggestions/suggestions';
import { formatFullDate, formatNumericDate } from '../locales/format-date';
import { usePlatform } from '../state/platform-context';
import { Chip } from '../ui/chip';
import { spacing } from '../ui/theme';

interface SuggestionChipsProps {
  readonly field: Suggestion['field'];
  /** Only those for `field` are shown. */
  readonly suggestions: readonly Suggestion[];
  readonly onAccept: (suggestions: readonly Suggestion[]) => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function SuggestionChips({
  field,
  suggestions,
  onAccept,
  style,
}: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const { region } = usePlatform();
  const fieldSuggestions = suggestions.filter((suggestion) => suggestion.field === field);
  if (fieldSuggestions.length === 0) return null;

  function formatValue(suggestion: Suggestion): string {
    switch (suggestion.field) {
      case 'docType':
        return t(`common:documentTypes.${suggestion.value}`);
      case 'issueDate':
        return formatFullDate(suggestion.value);
      case 'expiryDate':
        return t('suggestions.detectedDate', {
          date: suggestion.isAmbiguous
            ? formatFullDate(suggestion.value)
            : formatNumericDate(suggestion.value, region.getDateOrder()),
        });
      default:
        return suggestion.value;
    }
  }

  return (
    <View style={[styles.chips, style]}>
      {fieldSuggestions.map((suggestion) => {
        const label = t('suggestions.chip', { value: formatValue(suggestion) });
        return (
          <Chip
            key={suggestion.value}
            variant="suggestion"
            leadingIcon="sparkles-outline"
            label={label}
            aria-label={t('suggestions.chipLabel', { field: t(`fields.${field}`), label })}
            onPress={() => onAccept([suggestion])}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: 2 },
});
