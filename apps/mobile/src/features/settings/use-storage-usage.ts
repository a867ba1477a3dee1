import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readStorageUsage, type StorageUsage } from '../../core/vault/storage-usage';
import { useVault, VAULT_QUERY_KEY } from '../../state/vault-context';

/** The query reads every page's row, so it does not follow commits while the screen is hidden. */
export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const vault = useVault();
  return useQuery({
    queryKey: [VAULT_QUERY_KEY, 'storageUsage'],
    queryFn: () => readStorageUsage(vault),
    enabled: useIsFocused(),
    // Free space changes without a commit.
    staleTime: 0,
  });
}
