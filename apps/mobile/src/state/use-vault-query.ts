import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Vault } from '../core/vault/vault';
import { useVault, VAULT_QUERY_KEY } from './vault-context';

interface VaultQueryOptions {
  /** Shows the previous key's result while a new key loads. */
  readonly keepsPreviousData?: boolean;
}

/** Reads from the vault now and after every commit. `queryKey` must hold every input of `readData`. */
export function useVaultQuery<Data>(
  queryKey: readonly unknown[],
  readData: (vault: Vault) => Promise<Data>,
  { keepsPreviousData = false }: VaultQueryOptions = {},
): UseQueryResult<Data> {
  const vault = useVault();
  return useQuery({
    queryKey: [VAULT_QUERY_KEY, ...queryKey],
    queryFn: () => readData(vault),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
