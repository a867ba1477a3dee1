import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';

import type { DocumentSummary } from '../core/documents/document';
import type { Pagination } from '../core/vault/sql';
import type { Vault } from '../core/vault/vault';
import { usePaginatedVaultQuery } from '../state/use-paginated-vault-query';
import { ListCardItem } from '../ui/card';
import { useContentPadding } from '../ui/use-insets';
import { VirtualList } from '../ui/virtual-list';
import { QueryBoundary } from './query-boundary';

interface DocumentListProps {
  /** Must hold every input of `readDocuments`. */
  readonly queryKey: readonly unknown[];
  readonly readDocuments: (vault: Vault, pagination: Pagination) => Promise<DocumentSummary[]>;
  readonly renderRow: (document: DocumentSummary) => ReactNode;
  readonly header: ReactElement;
  readonly emptyState: ReactNode;
}

/** A virtualized card of documents that fills a `Screen` and reads a page of rows at a time. */
export function DocumentList({
  queryKey,
  readDocuments,
  renderRow,
  header,
  emptyState,
}: DocumentListProps): ReactNode {
  const listRef = useRef<FlashListRef<DocumentSummary>>(null);
  const contentPadding = useContentPadding({ hasFloatingBar: true });
  const { query, loadNextPage } = usePaginatedVaultQuery(queryKey, readDocuments);
  const documents = query.data ?? [];
  useScrollToTop(listRef);

  return (
    <VirtualList
      ref={listRef}
      data={documents}
      keyExtractor={(document) => document.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === documents.length - 1}>
          {renderRow(item)}
        </ListCardItem>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <QueryBoundary query={query}>{({ length }) => length === 0 && emptyState}</QueryBoundary>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={contentPadding}
    />
  );
}
