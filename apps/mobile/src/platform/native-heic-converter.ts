import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { Base64Encoder } from '../core/ports/base64-encoder';
import type { HeicConverter } from '../core/ports/heic-converter';

const JPEG_QUALITY = 0.95;

/** The library encodes only to a file in the cache directory. */
async function encodeJpeg(image: ImageRef): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export function createNativeHeicConverter(base64Encoder: Base64Encoder): HeicConverter {
  return {
    async convertImage(heicBytes) {
      const context = ImageManipulator.manipulate(
        `data:image/heic;base64,${base64Encoder.encodeBytes(heicBytes)}`,
      );
      try {
        const image = await context.renderAsync();
        return await encodeJpeg(image).finally(() => image.release());
      } finally {
        context.release();
      }
    },
  };
}
