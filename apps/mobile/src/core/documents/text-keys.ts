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

/** Returns `items` in the order of the `getSortKey` of their text. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(getText(item)) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}
