import type { LumaImage } from '../src/core/edges/luma-image';
import { transcodeImage } from '../src/core/imaging/transcode-image';
import type { Skia } from '../src/core/ports/skia';
import { encodeRgbaPixels } from './wasm/encode-pixels';

/** Small, because Skia renders on the CPU in tests. */
const PHOTO_LONG_EDGE_PX = 240;

/** Encodes an unpadded frame as a small JPEG. */
export function encodeFrameAsPhoto(skia: Skia, frame: LumaImage): Uint8Array {
  const rgba = Uint32Array.from(frame.pixels, (luma) => 0xff_00_00_00 + luma * 0x01_01_01);
  const bytes = encodeRgbaPixels(skia, new Uint8Array(rgba.buffer), frame);
  return transcodeImage(skia, bytes, { maxLongEdgePx: PHOTO_LONG_EDGE_PX }).bytes;
}
