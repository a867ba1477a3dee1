/** A half-open range of character offsets. */
export interface TextSpan {
  readonly start: number;
  readonly end: number;
}

/** Expands ligatures and full-width forms, and unifies line breaks, dashes and apostrophes. */
export function normalizeTypography(text: string): string {
  return text
    // NFKC would turn "1º" into "1o", which reads as 10.
    .replace(/[ºª]/g, '°')
    .replace(/[‘’`´]/g, "'")
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Removes case and accents. Every character keeps its offset. */
export function foldText(text: string): string {
  return text
    .replace(/[\u00c0-\u024f]/g, (letter) => letter.normalize('NFD').charAt(0))
    .toLowerCase();
}

/** Maps the characters that OCR confuses to one letter, so that "exp1ry" equals "expiry". */
export function mergeConfusableLetters(foldedText: string): string {
  return foldedText.replace(/[1l|]/g, 'i').replace(/0/g, 'o').replace(/5/g, 's').replace(/y/g, 'v');
}

/** Returns the folded entries of a comma-separated vocabulary list. */
export function splitList(list: string): string[] {
  return foldText(list)
    .split(',')
    .map((entry) => entry.trim());
}

/** Splits a line at its column gaps. */
export function splitCells(line: string): string[] {
  return line.split(/\t| {2,}/);
}
