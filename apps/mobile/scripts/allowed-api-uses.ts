import type { ApiUse } from './unsupported-apis';

/** Dependencies that mention an unsupported API, each with the reason that this has no effect. */
const ALLOWED_USES: readonly (readonly [apiName: string, sourcePattern: RegExp])[] = [
  // Behind a feature test.
  ['Buffer', /\/react-native-skia\/src\/skia\/web\/JsiSkImage/],
  ['Uint8Array base64 and hex', /\/react-native-quick-crypto\/src\/utils\/noble/],
  // Inside a string.
  ['WebAssembly', /\/node_modules\/util\/support\/types/],
  // Formatters for lists, relative times and locale data.
  ['Intl', /\/node_modules\/(?:i18next|luxon)\//],
  // Formats the message of an error, and the parser catches either error.
  ['Intl', /\/mrz\/lib\/parsers\/frenchDrivingLicence\/parseDocumentCode/],
  // The app passes its own random bytes.
  ['crypto', /\/node_modules\/uuid\//],
  // Encryption. The app only decrypts PDFs.
  ['crypto', /\/pdf-lib\/es\/(?:utils\/rng|core\/crypto)/],
  // XFA scripts and incremental commits.
  ['TextDecoder encodings', /\/pdf-lib\/es\/(?:utils\/strings|api\/PDFDocument)/],
];

export function isAllowedUse(use: ApiUse): boolean {
  return ALLOWED_USES.some(
    ([apiName, sourcePattern]) => use.apiName === apiName && sourcePattern.test(use.sourcePath),
  );
}
