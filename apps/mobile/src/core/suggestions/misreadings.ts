/** These are recognized with any one character wrong. */
const CORRECTED_LABELS = ['expiry', 'expires', 'expiration', 'valid until', 'valid thru'];
const BEFORE_SHORT_MONTH = String.raw`(?= [A-Z]{3}(?: ?/| \d))`;

type Correction = readonly [pattern: RegExp, replacement: string];

function createLabelCorrection(label: string): Correction {
  const variants = Array.from(
    label,
    (_character, index) => `${label.slice(0, index)}\\w${label.slice(index + 1)}`,
  );
  return [new RegExp(`\\b(?!expir|empires)(?:${variants.join('|')})\\b`, 'gi'), label];
}

/** Applied in order. Most depend on letter case, which folding removes. */
const CORRECTIONS: readonly Correction[] = [
  [/(?<=\d)G\b/g, '6'],
  [/(?<=\d)g\b/g, '9'],
  [/(?<=\d)Q(?=\d)|Q(?=\d[-/.]\d\d?[-/.])/g, '0'],
  [/\B!(?=\d)/g, '1'],
  [/\\(?=\d)/g, '/'],
  // A day that has no digit left: "IS DEC 2031". After capitals, "IS" can also be the verb.
  [new RegExp(`(?<=[A-Z] )IS${BEFORE_SHORT_MONTH}`, 'g'), '??'],
  [new RegExp(`\\b[Il]S${BEFORE_SHORT_MONTH}`, 'g'), '15'],
  [new RegExp(`\\bIl${BEFORE_SHORT_MONTH}`, 'g'), '11'],
  [new RegExp(`(?<=\\s)S${BEFORE_SHORT_MONTH}`, 'g'), '5'],
  [new RegExp(`\\bB${BEFORE_SHORT_MONTH}`, 'g'), '8'],
  // A label that touches a date which begins with a letter: "ExpiresMarch 4", "EXPO3/05/2031".
  [/(?:expires|expiry|until|thru)(?=[a-z]{3,9}\.? ?\d)/gi, '$& '],
  [/(?:exp|expires|expiry|until|thru)(?=[oil]\d[-/. ])/gi, '$& '],
  ...CORRECTED_LABELS.map(createLabelCorrection),
];

/** Corrects the OCR errors in dates and their labels that the date formats do not allow for. */
export function correctMisreadings(text: string): string {
  return CORRECTIONS.reduce(
    (correctedText, [pattern, replacement]) => correctedText.replace(pattern, replacement),
    text,
  );
}
