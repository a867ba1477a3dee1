/** Scripts written without spaces: Thai, Japanese kana and Han. Each character is one token. */
const UNSEGMENTED_RANGES = String.raw`\u0e01-\u0e4e\u3005-\u3007\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u9fff\uf900-\ufaff\uff66-\uff9d\u{20000}-\u{323af}`;
const TOKEN_PATTERN = new RegExp(
  String.raw`[${UNSEGMENTED_RANGES}][\u3099\u309a\uff9e\uff9f]?|(?:[a-zA-Z0-9]+|(?![${UNSEGMENTED_RANGES}\u02bc])[\p{L}\p{N}\p{M}])+`,
  'gu',
);

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9]+/g;
/** Accents, Hebrew and Arabic vowel points, and the punctuation that NFKD can introduce. */
const IGNORED_CHARACTER_PATTERN =
  /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]|[^\p{L}\p{N}\p{M}]/gu;

/** Lowercase letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ŧ: 't',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

const WORD_SEPARATOR_PATTERN = /^[-./_'’‘`´\u02bc\u00ad\u2010-\u2013\u2212\uff0d-\uff0f]$/;
const NUMBER_SEPARATOR_PATTERN = /^[-./,:() \u00a0\u2009\u202f]{1,3}$/;
const DIGIT_PATTERN = /\d/;
/** A group of letters up to this length can be part of a spaced number, as in "GB29 NWBK 6016". */
const MAX_LETTER_GROUP_LENGTH = 4;
/** Longer than an IBAN. The limit keeps indexing linear on a line of many numbers. */
const MAX_JOINED_LENGTH = 40;

/**
 * How a token continues the previous one: `word` in "e-mail" and "204-7781", `number` in "204 7781",
 * and `unsegmented` inside a run of Chinese, Japanese or Thai.
 */
type TokenLink = 'none' | 'word' | 'number' | 'unsegmented';

export interface Token {
  /** Lowercase, without accents. */
  readonly text: string;
  /** Offsets in the original text. */
  readonly start: number;
  readonly end: number;
  readonly link: TokenLink;
}

/** Returns the letters and digits of `text`, in lowercase and without accents. */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text))
    return text.toLowerCase().replace(ASCII_SEPARATOR_PATTERN, '');
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

function isNumberGroup(text: string): boolean {
  return text.length <= MAX_LETTER_GROUP_LENGTH || DIGIT_PATTERN.test(text);
}

function getLink(previousText: string, separator: string, text: string): TokenLink {
  if (separator === '') return 'unsegmented';
  if (WORD_SEPARATOR_PATTERN.test(separator)) return 'word';
  const isNumber =
    DIGIT_PATTERN.test(previousText + text) && isNumberGroup(previousText) && isNumberGroup(text);
  return isNumber && NUMBER_SEPARATOR_PATTERN.test(separator) ? 'number' : 'none';
}

export function tokenizeText(originalText: string): Token[] {
  const tokens: Token[] = [];
  let previousToken: Token | null = null;
  for (const match of originalText.matchAll(TOKEN_PATTERN)) {
    const text = normalizeText(match[0]);
    if (text === '') continue;
    const link: TokenLink =
      previousToken === null
        ? 'none'
        : getLink(previousToken.text, originalText.slice(previousToken.end, match.index), text);
    previousToken = { text, start: match.index, end: match.index + match[0].length, link };
    tokens.push(previousToken);
  }
  return tokens;
}

/** Returns the token at `startIndex` and the following ones that it is also written joined to. */
export function getJoinableTokens(tokens: readonly Token[], startIndex: number): Token[] {
  const joinableTokens: Token[] = [];
  let joinedLength = 0;
  for (let index = startIndex; joinedLength < MAX_JOINED_LENGTH; index++) {
    const token = tokens[index];
    if (token === undefined || (index > startIndex && !isJoinedToPrevious(token))) break;
    joinableTokens.push(token);
    joinedLength += token.text.length;
  }
  return joinableTokens;
}

export function isJoinedToPrevious({ link }: Token): boolean {
  return link === 'word' || link === 'number';
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ text }) => text).join('');
}
