import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { QueryBoundary } from '../../components/query-boundary';
import {
  countDocumentsPendingOcr,
  searchDocuments,
  type SearchResult,
} from '../../core/search/search-documents';
import { hasActiveFilter } from '../../core/search/search-filters';
import {
  SEARCH_FORM_KEY,
  searchRequestSchema,
  type SearchRequest,
} from '../../core/search/search-request';
import { useFormDraft } from '../../state/use-form-draft';
import { usePaginatedVaultQuery } from '../../state/use-paginated-vault-query';
import { useVaultQuery } from '../../state/use-vault-query';
import { ListCardItem } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { StateCard } from '../../ui/state-card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useContentPadding } from '../../ui/use-insets';
import { VirtualList } from '../../ui/virtual-list';
import { FilterBar } from './filter-bar';
import { SearchInput } from './search-input';
import { SearchResultRow } from './search-result-row';
import { SearchStart } from './search-start';

const EMPTY_REQUEST: SearchRequest = { query: '', filters: {} };

function PendingOcrNotice(): ReactNode {
  const { t } = useTranslation('search');
  const { data: count = 0 } = useVaultQuery(['pendingOcrCount'], ({ database }) =>
    countDocumentsPendingOcr(database),
  );
  if (count === 0) return null;
  return (
    <Text variant="secondary" color="secondary" align="center" style={styles.notice}>
      {t('pendingOcr', { count })}
    </Text>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const navigation = useNavigation();
  const form = useFormDraft(SEARCH_FORM_KEY, searchRequestSchema);
  const request = form.values ?? EMPTY_REQUEST;
  const isFiltered = hasActiveFilter(request.filters);
  const isSearching = isFiltered || request.query.trim() !== '';
  const { query, loadNextPage } = usePaginatedVaultQuery(['search', request], (vault, pagination) =>
    searchDocuments(vault, request, pagination),
  );
  const results = isSearching && !query.isError ? (query.data ?? []) : [];
  const isAwaitingResults = query.isPlaceholderData && results.length === 0;

  function changeRequest(changes: Partial<SearchRequest>): void {
    form.setValues({ ...request, ...changes });
  }

  function openResult({ document, match }: SearchResult): void {
    Keyboard.dismiss();
    navigation.navigate('Document', {
      documentId: document.id,
      pageIndex: match?.source === 'page' ? match.pageIndex : 0,
      highlightsSearchTerms: true,
    });
  }

  function getSubtitle(): string {
    if (!isSearching || isAwaitingResults || query.isError) return t('prompt');
    return t(query.hasNextPage ? 'partialResultCount' : 'resultCount', { count: results.length });
  }

  function renderEmptyList(): ReactNode {
    if (!isSearching) return <SearchStart onSelect={(filters) => changeRequest({ filters })} />;
    if (isAwaitingResults) return null;
    const clearAction = { label: t('clearFilters'), onPress: () => changeRequest({ filters: {} }) };
    return (
      <QueryBoundary query={query}>
        {() => (
          <StateCard
            icon="search-outline"
            title={t('noResults')}
            action={isFiltered ? clearAction : undefined}
          />
        )}
      </QueryBoundary>
    );
  }

  return (
    <Screen>
      <VirtualList
        data={results}
        keyExtractor={({ document }) => document.id}
        contentContainerStyle={useContentPadding({ hasFloatingBar: true })}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle isTopLevel title={t('common:tabs.Search')} subtitle={getSubtitle()} />
            <SearchInput
              query={request.query}
              onChange={(text) => changeRequest({ query: text })}
            />
            <FilterBar
              filters={request.filters}
              onChange={(filters) => changeRequest({ filters })}
            />
          </View>
        }
        ListEmptyComponent={<View>{renderEmptyList()}</View>}
        ListFooterComponent={<PendingOcrNotice />}
        renderItem={({ item: result, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === results.length - 1}>
            <SearchResultRow result={result} onPress={() => openResult(result)} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  notice: { padding: spacing.md },
});
