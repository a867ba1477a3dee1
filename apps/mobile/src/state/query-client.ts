import { QueryClient } from '@tanstack/react-query';

/** Creates a client for local data: it ignores connectivity, and keeps no result that is not on screen. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
