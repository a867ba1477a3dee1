import { useQuery } from '@tanstack/react-query';
import { use } from 'react';

import type { Base64Encoder } from '../core/ports/base64-encoder';
import { ImageCacheContext } from './image-cache';
import { useVault } from './vault-context';

export type ImageBlobKind = 'source' | 'image' | 'thumbnail';

export function createJpegDataUri(base64Encoder: Base64Encoder, jpegBytes: Uint8Array): string {
  return `data:image/jpeg;base64,${base64Encoder.encodeBytes(jpegBytes)}`;
}

/** Decrypts an image blob into a data URI. `uri` is `undefined` while it loads and after a failure. */
export function useBlobImage(
  kind: ImageBlobKind,
  hash: string,
): { uri: string | undefined; isError: boolean } {
  const vault = useVault();
  const imageCache = use(ImageCacheContext);
  const { data, isError } = useQuery({
    queryKey: ['blobImage', hash],
    initialData: () => imageCache?.get(hash),
    async queryFn() {
      const uri = createJpegDataUri(
        vault.ports.base64Encoder,
        await vault.blobs.readBlob(kind, hash),
      );
      imageCache?.set(hash, uri);
      return uri;
    },
  });
  return { uri: data, isError };
}
