const MIN_WRAPPED_LINE_LENGTH = 36;

function isWrapped(line: string, nextLine: string): boolean {
  const isTableRow = `${line}${nextLine}`.includes('  ');
  return line.length >= MIN_WRAPPED_LINE_LENGTH && !isTableRow && /^\p{Ll}(?![.)])/u.test(nextLine);
}

/** Removes the line breaks inside sentences, so that paragraphs reflow to the width of the screen. */
export function unwrapLines(text: string): string {
  return text
    .split('\n')
    .map((line, index, lines) => line + (isWrapped(line, lines[index + 1] ?? '') ? ' ' : '\n'))
    .join('')
    .trimEnd();
}
