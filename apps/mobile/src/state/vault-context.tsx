import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { Vault } from '../core/vault/vault';
import { createImageCache, ImageCacheContext } from './image-cache';
import { createQueryClient } from './query-client';

/** Queries whose key starts with this value are fetched again after every commit. */
export const VAULT_QUERY_KEY = 'vault';

const VaultContext = createContext<Vault | null>(null);

async function refetchVaultQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone lets a first fetch that began before the commit finish with stale rows.
  await queryClient.cancelQueries({ queryKey: [VAULT_QUERY_KEY] });
  await queryClient.invalidateQueries({ queryKey: [VAULT_QUERY_KEY] });
}

interface VaultProviderProps {
  /** Must not change while the provider is mounted. */
  readonly vault: Vault;
  readonly children: ReactNode;
}

/** Provides the unlocked vault and the caches of its decrypted data, which it clears on unmount. */
export function VaultProvider({ vault, children }: VaultProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [imageCache] = useState(createImageCache);

  useEffect(() => {
    const unsubscribe = vault.subscribeToCommits(() => void refetchVaultQueries(queryClient));
    return () => {
      unsubscribe();
      queryClient.clear();
      imageCache.clear();
    };
  }, [vault, queryClient, imageCache]);

  return (
    <VaultContext value={vault}>
      <ImageCacheContext value={imageCache}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ImageCacheContext>
    </VaultContext>
  );
}

export function useVault(): Vault {
  const vault = use(VaultContext);
  if (vault === null) throw new Error('useVault requires a VaultProvider ancestor');
  return vault;
}
