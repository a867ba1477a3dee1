import { mergeConfusableLetters, splitList, type TextSpan } from './fold-text';

/**
 * Comma-separated phrases by role. A phrase can have several roles. Five letters and an asterisk
 * match any other word with that stem.
 */
export type Vocabulary<Role extends string> = Readonly<Partial<Record<Role, string>>>;

/** A vocabulary phrase, or any other single word, which has no roles. */
export interface Phrase<Role extends string> extends TextSpan {
  readonly roles: readonly Role[];
}

const STEM_LENGTH = 5;
/** A line break without a hyphen, a column gap or the punctuation after a label. */
const PHRASE_BOUNDARY = /(?<!-)\n|[\t:,;]|.{3}/;

/** A proper prefix of a phrase maps to no roles. */
type PhraseIndex<Role> = ReadonlyMap<string, readonly Role[]>;

function indexPhrases<Role extends string>(
  vocabularies: readonly Vocabulary<Role>[],
): PhraseIndex<Role> {
  const rolesByKey = new Map<string, readonly Role[]>();
  for (const [role, list] of vocabularies.flatMap(Object.entries) as [Role, string][]) {
    for (const phrase of splitList(list)) {
      const key = mergeConfusableLetters(phrase).replace(/[^a-z\d*]/g, '');
      for (let length = 1; length < key.length; length++) {
        if (!rolesByKey.has(key.slice(0, length))) rolesByKey.set(key.slice(0, length), []);
      }
      rolesByKey.set(key, [...(rolesByKey.get(key) ?? []), role]);
    }
  }
  return rolesByKey;
}

/** Returns the longest phrase that begins at `words[firstIndex]`. */
function matchPhrase<Role extends string>(
  rolesByKey: PhraseIndex<Role>,
  text: string,
  words: RegExpExecArray[],
  firstIndex: number,
): Phrase<Role> | null {
  const start = words[firstIndex]?.index ?? 0;
  let phrase: Phrase<Role> | null = null;
  let key = '';
  let end = start;
  for (let index = firstIndex; index < words.length; index++) {
    const word = words[index];
    if (word === undefined || PHRASE_BOUNDARY.test(text.slice(end, word.index))) break;
    key += word[0];
    end = word.index + word[0].length;
    const roles = rolesByKey.get(key);
    if (roles === undefined) break;
    if (roles.length > 0) phrase = { start, end, roles };
  }
  return phrase;
}

function matchStem<Role extends string>(
  rolesByKey: PhraseIndex<Role>,
  { 0: word, index: start }: RegExpExecArray,
): Phrase<Role> {
  const roles = rolesByKey.get(`${word.slice(0, STEM_LENGTH)}*`) ?? [];
  return { start, end: start + word.length, roles };
}

/**
 * Returns a function that splits folded text into phrases, taking the longest match at each word.
 * Phrases are compared without their spaces, because OCR both drops and inserts them.
 */
export function createPhraseMatcher<Role extends string>(
  vocabularies: readonly Vocabulary<Role>[],
): (foldedText: string) => Phrase<Role>[] {
  // Built on first use, to keep it out of the app's start-up.
  let rolesByKey: PhraseIndex<Role> | undefined;
  return (foldedText) => {
    rolesByKey ??= indexPhrases(vocabularies);
    const words = [...mergeConfusableLetters(foldedText).matchAll(/[a-z\d]+/g)];
    const phrases: Phrase<Role>[] = [];
    for (const [index, word] of words.entries()) {
      if (word.index < (phrases.at(-1)?.end ?? 0)) continue;
      phrases.push(
        matchPhrase(rolesByKey, foldedText, words, index) ?? matchStem(rolesByKey, word),
      );
    }
    return phrases;
  };
}
