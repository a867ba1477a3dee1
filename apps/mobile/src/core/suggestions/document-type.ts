import type { DocumentType } from '../documents/document';
import { foldText, splitCells } from './fold-text';
import { createPhraseMatcher } from './phrase-matcher';
import { DOCUMENT_NAMES, TYPICAL_WORDS } from './vocabulary/document-words';

const HEADING_LINE_COUNT = 6;
const MAX_HEADING_WORD_COUNT = 6;
const HEADING_SCORE = 5;
const NAME_SCORE = 2;
const TYPICAL_WORD_SCORE = 1;
const MIN_SCORE = 3;

const matchDocumentNames = createPhraseMatcher([DOCUMENT_NAMES]);
const matchTypicalWords = createPhraseMatcher([TYPICAL_WORDS]);

interface Heading {
  readonly documentType: DocumentType;
  /** The whole cell, such as "Certificate of insurance". */
  readonly text: string;
  /** The vocabulary phrase as it is printed, such as "insurance". */
  readonly documentName: string;
}

function listLineHeadings(line: string): Heading[] {
  return splitCells(line)
    .filter((text) => text.split(' ').length <= MAX_HEADING_WORD_COUNT && !/[\d:]|\.$/.test(text))
    .flatMap((text) =>
      matchDocumentNames(foldText(text)).flatMap(({ start, end, roles }) =>
        roles.map((documentType) => ({ documentType, text, documentName: text.slice(start, end) })),
      ),
    );
}

/** Returns the short cell near the top of the document that names `documentType`. */
export function findHeading(
  lines: readonly string[],
  documentType: DocumentType | null,
): Heading | undefined {
  const headings = lines
    .slice(0, HEADING_LINE_COUNT)
    .map((line) => listLineHeadings(line).find((heading) => heading.documentType === documentType));
  const index = headings.findIndex((heading) => heading !== undefined);
  // A letterhead such as "Acme Insurance" names the type too, directly above the real heading.
  return headings[index + 1] ?? headings[index];
}

/** Returns the type with the most evidence in `lines`, or `null` if none has enough or two tie. */
export function detectDocumentType(lines: readonly string[]): DocumentType | null {
  const foldedText = foldText(lines.join('\n'));
  const scoresByType = new Map<DocumentType, number>();
  for (const { documentType } of lines.slice(0, HEADING_LINE_COUNT).flatMap(listLineHeadings))
    scoresByType.set(documentType, HEADING_SCORE);

  for (const [matchPhrases, score] of [
    [matchDocumentNames, NAME_SCORE],
    [matchTypicalWords, TYPICAL_WORD_SCORE],
  ] as const) {
    const typesByDistinctPhrase = new Map(
      matchPhrases(foldedText).map(({ start, end, roles }) => [
        foldedText.slice(start, end),
        roles,
      ]),
    );
    for (const documentType of [...typesByDistinctPhrase.values()].flat()) {
      scoresByType.set(documentType, (scoresByType.get(documentType) ?? 0) + score);
    }
  }

  const [topMatch, secondMatch] = [...scoresByType]
    .map(([documentType, score]) => ({ documentType, score }))
    .sort((first, second) => second.score - first.score);
  if (topMatch === undefined || topMatch.score < MIN_SCORE || topMatch.score === secondMatch?.score)
    return null;
  return topMatch.documentType;
}
