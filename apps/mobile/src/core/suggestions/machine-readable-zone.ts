import { parse as parseMrz } from 'mrz';

import type { CalendarDate } from '../dates/calendar-date';
import { parseDateFields } from './printed-dates';

/** The ICAO 9303 lines of a passport, an identity card or a visa. */
export interface MachineReadableZone {
  readonly documentType: 'passport' | 'id' | 'travel';
  readonly expiryDate: CalendarDate;
  /** `null` unless its check digit is correct. */
  readonly documentNumber: string | null;
  readonly surname: string | null;
  readonly givenNames: string | null;
}

const TD1_LINE_LENGTH = 30;
const TD3_LINE_LENGTH = 44;
const TD3_BIRTH_DATE_OFFSET = 13;
const MAX_LINE_LENGTH = 100;
/** OCR can read the edge of the card as characters before the line. */
const MAX_LEADING_NOISE_LENGTH = 2;
/** Birth date, check digit, sex, expiry date and check digit are adjacent in every format. */
const DATE_FIELDS_PATTERN = /(?=([\dOQDILZSGB][\dOQDILZSGB<]{6}[MFXK<][\dOQDILZSGB]{7}))/g;

function cleanLine(line = ''): string {
  return line
    .toUpperCase()
    .replaceAll('«', '<<')
    .replace(/[‹([{]/g, '<')
    .replace(/[^A-Z\d<]/g, '');
}

/** OCR miscounts a run of fillers, so every line is cut or padded to the format's length. */
function fitLine(line: string, length: number): string {
  return line.slice(0, length).padEnd(length, '<');
}

/** Drops the fillers after the given names, which OCR often reads as letters. */
function trimNameLine(line: string): string {
  return /^[A-Z\d]+(?:<[A-Z\d]+)*<<[A-Z\d]+(?:<[A-Z\d]+)*/.exec(line)?.[0] ?? '';
}

/** Two-line formats share the fields that are used here, so each of them is arranged as TD3. */
function arrangeLines(
  [above = '', line = '', below = '']: string[],
  match: RegExpExecArray,
): string[] {
  const dateFields = (match[1] ?? '').replace(/[QD]/g, '0').replaceAll('L', '1');
  if (match.index <= MAX_LEADING_NOISE_LENGTH) {
    return [above, dateFields, trimNameLine(below)].map((text) => fitLine(text, TD1_LINE_LENGTH));
  }
  return [
    above.slice(0, 5) + trimNameLine(above.slice(5)),
    fitLine(line.slice(0, match.index), TD3_BIRTH_DATE_OFFSET) + dateFields,
  ].map((text) => fitLine(text, TD3_LINE_LENGTH));
}

function getDocumentType(lines: readonly string[]): MachineReadableZone['documentType'] {
  const documentCode = lines[0]?.charAt(0) ?? '';
  if (lines.length === 3 || /[IAC]/.test(documentCode)) return 'id';
  return documentCode === 'V' ? 'travel' : 'passport';
}

function parseZone(lines: string[], today: CalendarDate): MachineReadableZone | null {
  // The library sets an invalid field, and a check digit that does not match, to null.
  const { fields } = parseMrz(lines, { autocorrect: true });
  const documentNumber = (fields.documentNumberCheckDigit && fields.documentNumber) || null;
  const hasValidBirthDate = Boolean(fields.birthDate && fields.birthDateCheckDigit);
  // One check digit matches by chance one time in ten, so a second field has to be valid too.
  if (!fields.expirationDateCheckDigit || (!hasValidBirthDate && documentNumber === null))
    return null;
  const [year, month, day] = fields.expirationDate?.match(/../g) ?? [];
  const expiryDate = parseDateFields({ year, month, day }, today);
  if (expiryDate === null) return null;
  return {
    documentType: getDocumentType(lines),
    expiryDate,
    documentNumber,
    surname: fields.lastName || null,
    givenNames: fields.firstName || null,
  };
}

/** Returns the zones in `text` whose expiry date has a correct check digit. */
export function findMachineReadableZones(text: string, today: CalendarDate): MachineReadableZone[] {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return lines.flatMap((line, index) => {
    if (line.length > MAX_LINE_LENGTH || !/\d/.test(line)) return [];
    return [...cleanLine(line).matchAll(DATE_FIELDS_PATTERN)].flatMap((match) => {
      const adjacentLines = [lines[index - 1], line, lines[index + 1]].map(cleanLine);
      return parseZone(arrangeLines(adjacentLines, match), today) ?? [];
    });
  });
}
