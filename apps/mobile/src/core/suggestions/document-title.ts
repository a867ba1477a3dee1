import type { DocumentType } from '../documents/document';
import { findHeading } from './document-type';
import { foldText, splitCells } from './fold-text';
import { listLabeledValues } from './labeled-values';
import type { MachineReadableZone } from './machine-readable-zone';

/** The parts of a title such as "Tenancy agreement – Harbour Lettings". */
export interface TitleParts {
  /** What the document calls itself, if that says more than the name of its type. */
  readonly heading: string | null;
  /** The holder of an identity document, or the issuer of any other document. */
  readonly partyName: string | null;
}

const ISSUER_LINE_COUNT = 3;
const MAX_NAME_WORD_COUNT = 6;
const PERSON_NAME_PATTERN = /^\p{Lu}[\p{L}' -]{1,39}$/u;
const ISSUER_NAME_PATTERN = /^(?=.{0,45}[\p{L}&]{3})\p{Lu}[\p{L}&'.,() -]{2,49}$/u;
/** A greeting, or a logo that OCR has read as a few stray characters. */
const ISSUER_PREFIX_PATTERN = /^(?:[^\p{L}\d]{1,8} |\p{Ll}{1,2} )?(?:Welcome to |WELCOME TO )?/u;
/** Decoration, or a company or branch number. */
const ISSUER_SUFFIX_PATTERN = / (?:[^\p{L}\d]{1,8}|\(\d.{0,20}\)|#\d{1,8})$/u;
/** A driving licence in the European format labels the surname "1." and the given names "2.". */
const LICENCE_NAME_PATTERNS = {
  surname: /(?:^| )1\.? (\D{2,40})(?= |$)/,
  givenNames: /(?:^| )2\.? (\D{2,40})(?= |$)/,
};

type NameRole = keyof typeof LICENCE_NAME_PATTERNS;

/** Converts text in capitals to title case, and keeps any other text as it is. */
function convertToTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text
    .toLowerCase()
    .replace(/(?<!\p{L})(?!(?<=')s\b)\p{L}/gu, (letter) => letter.toUpperCase());
}

function convertToSentenceCase(text: string): string {
  const remainder = text === text.toUpperCase() ? text.slice(1).toLowerCase() : text.slice(1);
  return text.charAt(0).toUpperCase() + remainder;
}

function startsWithLabel(text: string): boolean {
  return listLabeledValues([text]).some(({ isAtCellStart }) => isAtCellStart);
}

function findPrintedName(lines: readonly string[], role: NameRole): string | undefined {
  return [
    ...listLabeledValues(lines)
      .filter(({ roles }) => roles.includes(role))
      .flatMap(({ textBeside, textBelow }) => [textBeside, textBelow]),
    ...lines.map((line) => LICENCE_NAME_PATTERNS[role].exec(line)?.[1]?.trim() ?? ''),
  ].find((text) => PERSON_NAME_PATTERN.test(text) && !startsWithLabel(text));
}

/** The machine-readable name is the more reliable one, but only the printed name has its accents. */
function chooseSpelling(printedName: string, zoneName: string): string {
  const getLetters = (name: string): string => foldText(name).replace(/[^a-z]/g, '');
  return zoneName === '' || getLetters(zoneName) === getLetters(printedName)
    ? printedName
    : zoneName;
}

function getFirstName(givenNames: string): string {
  return givenNames.replace(/^(?:mrs?|ms|miss|dr) /i, '').split(' ')[0] ?? '';
}

function findHolderName(
  lines: readonly string[],
  zone: MachineReadableZone | undefined,
): string | null {
  const surname = chooseSpelling(findPrintedName(lines, 'surname') ?? '', zone?.surname ?? '');
  if (surname === '') return null;
  const firstName = chooseSpelling(
    getFirstName(findPrintedName(lines, 'givenNames') ?? ''),
    getFirstName(zone?.givenNames ?? ''),
  );
  return [firstName, surname].map(convertToTitleCase).join(' ').trim();
}

/** A letterhead or a shop's name is the first short line that is neither a heading nor a label. */
function findIssuerName(lines: readonly string[], heading: string | undefined): string | null {
  const name = lines
    .slice(0, ISSUER_LINE_COUNT)
    .map((line) => splitCells(line).filter((cell) => cell.length > 2))
    // A later line with several cells is a table row.
    .flatMap((cells, index) => (index === 0 || cells.length === 1 ? cells.slice(0, 1) : []))
    .map((cell) => cell.replace(ISSUER_PREFIX_PATTERN, '').replace(ISSUER_SUFFIX_PATTERN, ''))
    .find(
      (text) =>
        text !== heading &&
        ISSUER_NAME_PATTERN.test(text) &&
        text.split(' ').length <= MAX_NAME_WORD_COUNT &&
        !startsWithLabel(text),
    );
  return name === undefined ? null : convertToTitleCase(name);
}

export function detectTitleParts(
  lines: readonly string[],
  documentType: DocumentType | null,
  zone: MachineReadableZone | undefined,
): TitleParts {
  const heading = findHeading(lines, documentType);
  switch (documentType) {
    case 'passport':
      return { heading: null, partyName: findHolderName(lines, zone) };
    case 'id':
      return {
        heading: heading === undefined ? null : convertToSentenceCase(heading.documentName),
        partyName: findHolderName(lines, zone),
      };
    default:
      return {
        heading: heading === undefined ? null : convertToSentenceCase(heading.text),
        partyName:
          zone === undefined ? findIssuerName(lines, heading?.text) : findHolderName(lines, zone),
      };
  }
}
