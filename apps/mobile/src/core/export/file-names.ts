import { stringToUint8Array } from 'uint8array-extras';

import { getCaseInsensitiveKey } from '../documents/text-keys';

/** File systems allow 255 bytes. The remainder is for a page number, a counter and an extension. */
const MAX_BASE_NAME_BYTE_COUNT = 200;

const COLON_BETWEEN_WORDS = / ?: /g;
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|]+/g;
/** Control characters, lone surrogates, and bidirectional controls, which can disguise an extension. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const LEADING_OR_TRAILING_PUNCTUATION = /^[ .-]+|[ .-]+$/g;
const EXPORT_EXTENSION = /\.(pdf|jpe?g|zip)$/i;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text: string, maxByteCount: number): string {
  // A UTF-16 code unit is at most 3 bytes in UTF-8.
  if (text.length * 3 <= maxByteCount) return text;
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += stringToUint8Array(character).length;
    if (byteCount > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

/**
 * Returns `text` as a file name without extension that iOS, Android, macOS and Windows accept, or
 * `fallbackName` if no usable character remains.
 */
export function sanitizeBaseName(text: string, fallbackName: string): string {
  const visibleText = text
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim()
    .replace(EXPORT_EXTENSION, '')
    .replace(COLON_BETWEEN_WORDS, ' - ')
    .replace(FORBIDDEN_CHARACTERS, '-');
  const baseName = truncateToByteCount(visibleText, MAX_BASE_NAME_BYTE_COUNT)
    .replace(LEADING_OR_TRAILING_PUNCTUATION, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  return baseName === '' ? fallbackName : baseName;
}

/** Returns a function that appends " (2)", " (3)" and so on to a repeated name, ignoring case. */
export function createNameDeduplicator(): (baseName: string) => string {
  const lastCounterByKey = new Map<string, number>();
  return (baseName) => {
    const key = getCaseInsensitiveKey(baseName);
    let counter = lastCounterByKey.get(key) ?? 1;
    let uniqueName = baseName;
    while (lastCounterByKey.has(getCaseInsensitiveKey(uniqueName))) {
      counter += 1;
      uniqueName = `${baseName} (${counter})`;
    }
    lastCounterByKey.set(getCaseInsensitiveKey(uniqueName), 1);
    lastCounterByKey.set(key, counter);
    return uniqueName;
  };
}

/** Returns `baseName` and `number`, zero-padded to the width of `maxNumber` so that names sort in order. */
export function appendNumber(baseName: string, number: number, maxNumber: number): string {
  return `${baseName} ${String(number).padStart(String(maxNumber).length, '0')}`;
}
