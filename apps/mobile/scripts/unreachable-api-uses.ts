import type { ApiUse } from './unsupported-apis';

/** Dependencies that mention an unsupported API in code that never runs in this app. */
const UNREACHABLE_USES: readonly (readonly [apiName: string, sourcePattern: RegExp])[] = [
  // Behind a feature test.
  ['Buffer', /\/react-native-skia\/src\/skia\/web\/JsiSkImage/],
  ['Uint8Array base64 and hex', /\/react-native-quick-crypto\/src\/utils\/noble/],
  // Inside a string.
  ['WebAssembly', /\/node_modules\/util\/support\/types/],
  // Formatters for lists, relative times and locale data.
  ['Intl', /\/node_modules\/(?:i18next|luxon)\//],
  // The app passes its own random bytes.
  ['crypto', /\/node_modules\/uuid\//],
  // Encryption. The app only decrypts PDFs.
  ['crypto', /\/pdf-lib\/es\/(?:utils\/rng|core\/crypto)/],
  // XFA scripts and incremental commits.
  ['TextDecoder encodings', /\/pdf-lib\/es\/(?:utils\/strings|api\/PDFDocument)/],
];

export function isUnreachable(use: ApiUse): boolean {
  return UNREACHABLE_USES.some(
    ([apiName, sourcePattern]) => use.apiName === apiName && sourcePattern.test(use.sourcePath),
  );
}
