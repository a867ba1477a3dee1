import { createContext, use } from 'react';

import type { Platform } from '../core/ports/platform';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (platform === null) throw new Error('usePlatform requires a PlatformContext ancestor');
  return platform;
}
