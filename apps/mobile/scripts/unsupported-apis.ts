import { SourceMap, type SourceMapPayload } from 'node:module';

/** APIs that Node and browsers have, and that neither Hermes nor Expo's runtime provides. */
const UNSUPPORTED_API_PATTERNS = {
  'Array.fromAsync': /\bArray\.fromAsync\b/g,
  'Array.prototype.toSorted': /\.toSorted\(/g,
  Buffer: /(?<![\w$.'"])Buffer\.\w+\(/g,
  crypto: /(?<![\w$.'"/-])(?:globalThis\.)?crypto\.(?:getRandomValues|randomUUID|subtle)\b/g,
  FinalizationRegistry: /\bnew FinalizationRegistry\b/g,
  Intl: /\bIntl\.(?:DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter)\b/g,
  'Iterator helpers':
    /\.(?:keys|values|entries)\(\)\.(?:map|filter|flatMap|find|some|every|take|toArray)\(/g,
  'TextDecoder encodings': /\bTextDecoder\(['"](?!utf-?8['"])/gi,
  'Uint8Array base64 and hex': /\bUint8Array\.from(?:Base64|Hex)\b|\.to(?:Base64|Hex)\(\)/g,
  WebAssembly: /\bWebAssembly\.\w/g,
};

export interface ApiUse {
  readonly apiName: string;
  readonly sourcePath: string;
}

/** Returns each use of an unsupported API in `code`, which must be minified and so have no comments. */
export function findUnsupportedApiUses(code: string, sourceMapPayload: SourceMapPayload): ApiUse[] {
  const sourceMap = new SourceMap(sourceMapPayload);
  const uses: ApiUse[] = [];
  for (const [lineIndex, line] of code.split('\n').entries()) {
    for (const [apiName, pattern] of Object.entries(UNSUPPORTED_API_PATTERNS)) {
      for (const match of line.matchAll(pattern)) {
        const entry = sourceMap.findEntry(lineIndex, match.index);
        const sourcePath = 'originalSource' in entry ? entry.originalSource : undefined;
        uses.push({ apiName, sourcePath: sourcePath ?? `bundle line ${lineIndex + 1}` });
      }
    }
  }
  return uses;
}
