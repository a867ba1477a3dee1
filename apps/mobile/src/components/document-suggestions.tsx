import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../core/documents/document';
import { updateDocumentDetails } from '../core/documents/document-repository';
import { dismissSuggestions, listDismissedFields } from '../core/suggestions/document-suggestions';
import {
  getSuggestedChanges,
  listUnambiguousSuggestions,
  type Suggestion,
} from '../core/suggestions/suggestions';
import { useAsyncAction } from '../state/use-async-action';
import { useSuggestions } from '../state/use-suggestions';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';
import { ListCard } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { TextButton } from '../ui/text-button';
import { spacing } from '../ui/theme';
import { SuggestionChips } from './suggestion-chips';

/** Offers the details that were recognized after the document was saved. */
export function DocumentSuggestions({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation('details');
  const vault = useVault();
  const { data: dismissedFields } = useVaultQuery(
    ['dismissedFields', document.id],
    ({ database }) => listDismissedFields(database, document.id),
  );
  const suggestions = useSuggestions({ documentId: document.id }, document).suggestions.filter(
    ({ field }) => dismissedFields !== undefined && !dismissedFields.includes(field),
  );
  const unambiguousSuggestions = listUnambiguousSuggestions(suggestions);
  const acceptAction = useAsyncAction((acceptedSuggestions: readonly Suggestion[]) =>
    updateDocumentDetails(vault, document.id, getSuggestedChanges(acceptedSuggestions)),
  );
  const dismissAction = useAsyncAction(() => dismissSuggestions(vault, document.id, suggestions));

  if (document.deletedAt !== null || suggestions.length === 0) return null;
  return (
    <ListCard>
      <View style={styles.header}>
        <Text role="heading" variant="button" style={styles.title}>
          {t('suggestions.title')}
        </Text>
        {unambiguousSuggestions.length > 1 && (
          <TextButton
            color="brand"
            label={t('suggestions.useAll')}
            onPress={() => acceptAction.run(unambiguousSuggestions)}
          />
        )}
        <IconButton
          variant="plain"
          icon="close"
          color="secondary"
          label={t('suggestions.dismiss')}
          onPress={dismissAction.run}
        />
      </View>
      {[...new Set(suggestions.map(({ field }) => field))].map((field) => (
        <View key={field} style={styles.field}>
          <Text aria-hidden variant="secondary" color="secondary">
            {t(`fields.${field}`)}
          </Text>
          <SuggestionChips
            field={field}
            suggestions={suggestions}
            onAccept={acceptAction.run}
            style={styles.chips}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
  },
  chips: { maxWidth: '100%', paddingBottom: 2 },
});
