import { LRUCache } from 'lru-cache';
import { createContext } from 'react';

const MAX_CACHED_CHARACTER_COUNT = 16_000_000;

/** Data URIs of decrypted images, by blob hash. */
type ImageCache = LRUCache<string, string>;

export function createImageCache(): ImageCache {
  return new LRUCache({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (uri) => uri.length,
  });
}

export const ImageCacheContext = createContext<ImageCache | null>(null);
