import { indexOf as indexOfBytes, stringToUint8Array } from 'uint8array-extras';

import type { Size } from '../geometry/shapes';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic';

const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
/** The start-of-frame markers are 0xC0 to 0xCF, except these. */
const JPEG_TABLE_MARKERS = [0xc4, 0xc8, 0xcc];
const WEBP_DIMENSION_MASK = 0x3fff;

function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const signature = readLatin1(bytes, 0, 12);
  if (signature.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (signature.startsWith('RIFF') && signature.endsWith('WEBP')) return 'webp';
  return HEIC_BRANDS.some((brand) => signature.slice(4) === `ftyp${brand}`) ? 'heic' : null;
}

/** Searches backwards, because the marker is last unless a phone has appended a video or a depth map. */
function hasJpegEnd(bytes: Uint8Array, scanOffset: number): boolean {
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== 0xff) {
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return offset > scanOffset;
}

function readJpegSize(bytes: Uint8Array, view: DataView): Size | null {
  let size: Size | null = null;
  for (let offset = 2; offset !== -1; offset = bytes.indexOf(0xff, offset + 1)) {
    const marker = view.getUint8(offset + 1);
    if (marker === 0xff || marker === 0) continue;
    if (marker === JPEG_START_OF_SCAN) return hasJpegEnd(bytes, offset) ? size : null;
    if (marker >> 4 === 0xc && !JPEG_TABLE_MARKERS.includes(marker)) {
      size = { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
    }
    offset += 1 + view.getUint16(offset + 2);
  }
  return null;
}

function readPngSize(bytes: Uint8Array, view: DataView): Size {
  // Each chunk has a length, a type, data and a checksum.
  let offset = 8;
  while (readLatin1(bytes, offset + 4, 4) !== 'IEND') offset += 12 + view.getUint32(offset);
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

function readWebpSize(bytes: Uint8Array, view: DataView): Size | null {
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  if (8 + readUint32(4) > bytes.length) return null;
  switch (readLatin1(bytes, 12, 4)) {
    case 'VP8 ':
      return {
        width: readUint32(26) & WEBP_DIMENSION_MASK,
        height: (readUint32(26) >>> 16) & WEBP_DIMENSION_MASK,
      };
    case 'VP8L':
      return {
        width: 1 + (readUint32(21) & WEBP_DIMENSION_MASK),
        height: 1 + ((readUint32(21) >>> 14) & WEBP_DIMENSION_MASK),
      };
    case 'VP8X':
      return { width: 1 + (readUint32(23) >>> 8), height: 1 + (readUint32(26) >>> 8) };
    default:
      return null;
  }
}

/** Returns the largest image extent in the `meta` box. The others belong to tiles and thumbnails. */
function readHeicSize(bytes: Uint8Array, view: DataView): Size | null {
  const metaOffset = indexOfBytes(bytes, stringToUint8Array('meta')) - 4;
  const metaEnd = Math.min(bytes.length, metaOffset + view.getUint32(metaOffset));
  const extentType = stringToUint8Array('ispe');
  let largestSize = { width: 0, height: 0 };
  for (let offset = metaOffset; ;) {
    const distance = indexOfBytes(bytes.subarray(offset, metaEnd), extentType);
    if (distance === -1) return largestSize;
    offset += distance + extentType.length;
    const size = { width: view.getUint32(offset + 4), height: view.getUint32(offset + 8) };
    if (size.width * size.height > largestSize.width * largestSize.height) largestSize = size;
  }
}

const SIZE_READERS = {
  jpeg: readJpegSize,
  png: readPngSize,
  webp: readWebpSize,
  heic: readHeicSize,
};

/**
 * Returns the stored size, before any EXIF orientation, without decoding. Returns `null` for a malformed
 * or truncated file, which native Skia would decode in part without an error.
 */
export function readImageSize(bytes: Uint8Array): Size | null {
  const format = detectImageFormat(bytes);
  if (format === null) return null;
  try {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const size = SIZE_READERS[format](bytes, view);
    return size !== null && size.width > 0 && size.height > 0 ? size : null;
  } catch {
    // DataView throws RangeError for an offset past the end of the file.
    return null;
  }
}
