import { useNavigation } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Pagination } from '../core/vault/sql';
import type { Vault } from '../core/vault/vault';
import { useVault, VAULT_QUERY_KEY } from './vault-context';

const ROWS_PER_PAGE = 30;

/** Like `useVaultQuery`, for a list that loads a page of rows at a time. `data` is the flat list. */
export function usePaginatedVaultQuery<Row>(
  queryKey: readonly unknown[],
  readRows: (vault: Vault, pagination: Pagination) => Promise<Row[]>,
): { query: UseInfiniteQueryResult<Row[]>; loadNextPage: () => void } {
  const vault = useVault();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    queryKey: [VAULT_QUERY_KEY, ...queryKey],
    queryFn: ({ pageParam }) => readRows(vault, { offset: pageParam, limit: ROWS_PER_PAGE }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < ROWS_PER_PAGE ? null : offset + rows.length,
    select: (data) => data.pages.flatMap((rows) => rows),
    placeholderData: keepPreviousData,
  });
  // A list reports its end only once, so the request stays open until a fetch has delivered the rows.
  const serializedKey = hashKey(queryKey);
  const [request, setRequest] = useState({ serializedKey, rowCount: 0 });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const rowCount = query.data?.length ?? 0;
  const isPageMissing = request.serializedKey === serializedKey && request.rowCount > rowCount;
  useEffect(() => {
    if (isPageMissing && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isPageMissing, hasNextPage, isFetching, isError, fetchNextPage]);

  function loadNextPage(): void {
    // A hidden list can measure its rows as empty, and would then request every page.
    if (navigation.isFocused()) setRequest({ serializedKey, rowCount: rowCount + 1 });
  }

  return { query, loadNextPage };
}
