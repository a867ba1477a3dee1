const NUMBER_SORT_WIDTH = 12;

/** Returns a key that is equal for names that differ only in case or Unicode representation. */
export function getCaseInsensitiveKey(name: string): string {
  return name.normalize('NFKC').toUpperCase().toLowerCase();
}

/** Returns a key whose binary order ignores case and accents and puts "2" before "10". */
export function getSortKey(text: string): string {
  return getCaseInsensitiveKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_SORT_WIDTH, '0'));
}
