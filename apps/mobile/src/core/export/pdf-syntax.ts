/** Formats numbers with two decimals. PDF has no exponent notation. */
export function formatNumbers(numbers: readonly number[]): string {
  return numbers.map((number) => Math.round(number * 100) / 100).join(' ');
}

export function formatReference(objectNumber: number): string {
  return `${objectNumber} 0 R`;
}

export function formatUint16Hex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Returns the hexadecimal digits of `text` in UTF-16BE. */
export function formatUtf16Hex(text: string): string {
  return text.replace(/./gs, (codeUnit) => formatUint16Hex(codeUnit.charCodeAt(0)));
}

/** Returns a text string in hexadecimal form, in which no character of `text` is PDF syntax. */
export function formatTextString(text: string): string {
  return `<feff${formatUtf16Hex(text)}>`;
}

export function formatDateString(epochMs: number): string {
  const digits = new Date(epochMs).toISOString().replace(/\D/g, '');
  return `(D:${digits.slice(0, 'yyyymmddhhmmss'.length)}Z)`;
}
