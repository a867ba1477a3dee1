import { describe, expect, test } from 'vitest';

import { createBlankDetails } from '../documents/document';
import type { DateOrder } from '../ports/region';
import { detectDetails } from './detect-details';
import { analyzePage } from './page-analysis';
import {
  canSuggestField,
  createSuggestions,
  getSuggestedChanges,
  listUnambiguousSuggestions,
} from './suggestions';

const TODAY = '2027-01-10';
const PASSPORT_ZONE =
  'P<GBRTHORNLEIGH<<MIRA<JOSEPHINE<<<<<<<<<<<<<\n5083162742GBR8806024F3103142<<<<<<<<<<<<<<06';
const ID_CARD_ZONE =
  'I<UTOD731048264<<<<<<<<<<K<L<LKLL\n9001011F2903127UT0<<<<LK<K<K<K<<0O\nSPECIMEN<<SAMPLE<<<<<<K<L<L';
const RECEIPT_TEXT = 'CORNER HARDWARE\n16/12/2026 14:02\nTOTAL   146.70\nReceipt no. 4471-0935';

/** Returns the fields that Use all sets. */
function suggestChanges(text: string, dateOrder: DateOrder = 'DMY') {
  const suggestions = createSuggestions(
    detectDetails([analyzePage(text, TODAY)], { today: TODAY, dateOrder }),
    (docType) => `<${docType}>`,
  );
  return getSuggestedChanges(listUnambiguousSuggestions(suggestions));
}

test('suggests nothing for a page without text', () => {
  expect(suggestChanges('')).toEqual({});
});

test('leaves an ambiguous expiry date out of Use all', () => {
  expect(suggestChanges('Expires 12/03/2029', 'MDY')).toEqual({});
});

test.each([
  ['passport', PASSPORT_ZONE],
  ['passport', 'REISEPASS\nName SPECIMEN'],
  ['id', ID_CARD_ZONE],
  ['id', 'PERMIS DE CONDUIRE\n1. SPECIMEN'],
  ['receipt', RECEIPT_TEXT],
  ['receipt', `${RECEIPT_TEXT}\nVAT 24.45\n2 year warranty`],
  ['insurance', 'INSURANCE ID CARD\nPolicy number 204817'],
  ['contract', 'Tenancy agreement\nThe tenant arranges contents insurance.'],
  ['warranty', 'Garantiekarte\nSeriennummer 77-20931'],
  ['medical', 'Riverside Clinic\nPatient 20417\nDiagnosis: sprained ankle'],
  ['travel', 'BOARDING PASS\nFlight QZ418\nShow your passport at the gate.'],
  [undefined, 'Shopping list\nRemember to renew the passport.'],
])('suggests the type %s for %j', (expectedType, text) => {
  expect(suggestChanges(text).docType).toBe(expectedType);
});

test.each([
  ['508316274', PASSPORT_ZONE],
  ['D73104826', ID_CARD_ZONE],
  ['4471-0935', RECEIPT_TEXT],
  ['NM-204-7781', 'Reference 20417788\nPolicy number   NM-204-7781'],
  ['X48219370', 'Type   Code   Passport No./Passeport No.\nP   UTO   X48219370'],
  ['204817', 'Polizza n. 204817'],
  ['204817', 'Número de póliza: 204817'],
  ['Y4820173', 'DL Y4820173 EXP 03/25/2031'],
  ['204 817 33', 'Member # 204 817 33'],
  ['4471', 'Receipt no. 4471 16/12/2026'],
  ['21AC40918', 'PERMIS DE CONDUIRE\n4a.11.02.2021 4b.11.02.2036\n5. 21AC40918'],
  ['77-20931', 'Serial number   77-20931'],
  [undefined, PASSPORT_ZONE.replace('5083', '5088')],
  [undefined, 'Invoice 16/12/2026'],
  [undefined, 'Policy 2026/2027'],
  [undefined, 'VAT ID: 000429166592'],
])('suggests the number %s for %j', (expectedNumber, text) => {
  expect(suggestChanges(text).docNumber).toBe(expectedNumber);
});

test.each([
  ['2021-03-15', 'Date of birth\n01 JAN 1990\nDate of issue\n15 MAR 2021'],
  ['2025-04-19', 'DRIVING LICENCE\n3. 27.09.1985\n4a. 19.04.2025'],
  ['2026-12-16', RECEIPT_TEXT],
  ['2026-06-15', 'Policy period from 15/06/2026 to 14/06/2027'],
  [undefined, 'Date of birth 01 JAN 1990'],
  [undefined, 'Date of issue 15 MAR 2031'],
])('suggests the issue date %s for %j', (expectedDate, text) => {
  expect(suggestChanges(text).issueDate).toBe(expectedDate);
});

test.each([
  ['<passport> – Mira Thornleigh', PASSPORT_ZONE],
  ['<id> – Sample Specimen', ID_CARD_ZONE],
  [
    "<passport> – Zoë O'Specimen",
    "PASSPORT\nSurname/Nom (1)\nO'SPECIMEN\nGiven names/Prénoms (2)\nZOË ANNE",
  ],
  ['<passport> – Míra Thörnleigh', `Surname\nTHÖRNLEIGH\nGiven names\nMÍRA\n${PASSPORT_ZONE}`],
  ['Driving licence – Sample Specimen', 'DRIVING LICENCE\n1. SPECIMEN\n2. MS SAMPLE'],
  ['<receipt> – Corner Hardware', RECEIPT_TEXT],
  [
    "<receipt> – Sample's Store",
    "*** WELCOME TO SAMPLE'S STORE ***\nSUBTOTAL 3.00\nTAX 0.20\nTOTAL 3.20",
  ],
  ['Warranty card – Kelvin Appliances', '@ Kelvin Appliances\nWarranty card'],
  [
    'Certificate of insurance – Larkfield Insurance',
    'Larkfield Insurance\nCERTIFICATE OF INSURANCE',
  ],
  ['Warranty card', 'Warranty card\nProduct   Washing machine'],
  ['Harbour Lettings', 'Harbour Lettings\nDear resident,'],
  [undefined, 'Dear resident,\nThe lift is out of order until further notice.'],
])('suggests the title %s', (expectedTitle, text) => {
  expect(suggestChanges(text).title).toBe(expectedTitle);
});

describe('canSuggestField', () => {
  test.each([
    ['title', 'Scan 2027-01-10 09:41', true],
    ['title', 'Car insurance', false],
    ['docType', 'other', true],
    ['docType', 'receipt', false],
    ['docNumber', '4471', false],
    ['expiryDate', '2026-12-31', true],
    ['expiryDate', '2028-12-31', false],
  ] as const)('for the %s %s is %s', (field, value, expected) => {
    expect(canSuggestField({ ...createBlankDetails(''), [field]: value }, field, TODAY)).toBe(
      expected,
    );
  });
});
