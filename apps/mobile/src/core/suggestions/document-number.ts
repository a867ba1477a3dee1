import { MAX_DOCUMENT_NUMBER_LENGTH } from '../documents/document';
import { listLabeledValues } from './labeled-values';

const MIN_NUMBER_LENGTH = 4;
/** Without "No." after the label, a shorter value could be a year or a quantity. */
const MIN_UNMARKED_NUMBER_LENGTH = 6;
/** Capitals and digits, with separators or in groups: "NM-204-7781", "AB 123 456". */
const NUMBER_PATTERN =
  /^[:# ]{0,3}([A-Z\d]{1,30}(?:[-/.][A-Z\d]{1,30}| \d{2,10}(?![-/.:]\d)){0,8})(?![\w:])/;
const DATE_OR_AMOUNT_PATTERN =
  /^(?:\d\d?[-/.]\d\d?[-/.](?:\d\d){1,2}|\d{4}-\d\d-\d\d|20\d\d\/(?:20)?\d\d|\d+\.\d\d)$/;

/** Field 5 of a driving licence in the European format. */
const LICENCE_NUMBER_PATTERN = /\b4b[\s\S]{0,120}?\s5\. ?([A-Z\d]{6,20})\b/;

function parseNumber(text: string, minLength: number): string | null {
  const number = NUMBER_PATTERN.exec(text)?.[1] ?? '';
  const hasValidLength = number.length >= minLength && number.length <= MAX_DOCUMENT_NUMBER_LENGTH;
  return hasValidLength && /\d/.test(number) && !DATE_OR_AMOUNT_PATTERN.test(number)
    ? number
    : null;
}

/** Returns the first labeled document number in `lines`, or else the first reference number. */
export function detectDocumentNumber(lines: readonly string[]): string | null {
  const candidates = listLabeledValues(lines).flatMap(
    ({ roles, hasNumberSign, textBeside, textBelow }) => {
      const number =
        hasNumberSign || roles.includes('number')
          ? (parseNumber(textBeside, MIN_NUMBER_LENGTH) ??
            parseNumber(textBelow, MIN_NUMBER_LENGTH))
          : parseNumber(textBeside, MIN_UNMARKED_NUMBER_LENGTH);
      return number === null ? [] : { roles, number };
    },
  );
  const candidate =
    candidates.find(({ roles }) => roles.includes('numbered') || roles.includes('number')) ??
    candidates.find(({ roles }) => roles.includes('reference'));
  return (
    candidate?.number ??
    parseNumber(LICENCE_NUMBER_PATTERN.exec(lines.join('\n'))?.[1] ?? '', MIN_NUMBER_LENGTH)
  );
}
