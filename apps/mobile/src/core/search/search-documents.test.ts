import { beforeEach, describe, expect, test } from 'vitest';

import searchCases from '../../../test/fixtures/search-cases.json';
import { runSearchCases } from '../../../test/search-cases';
import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import { setDocumentsStarred } from '../library/document-actions';
import { createFolder, renameFolder } from '../library/folders';
import type { Vault } from '../vault/vault';
import { searchDocuments } from './search-documents';
import type { SearchFilters } from './search-filters';

let ports: TestPorts;
let vault: Vault;

beforeEach(async () => {
  ports = await createTestPorts();
  vault = await createTestVault(ports);
});

function findResults(
  query: string,
  filters: SearchFilters = {},
  pagination = { offset: 0, limit: 30 },
) {
  return searchDocuments(vault, { query, filters }, pagination);
}

async function findTitles(...searchArguments: Parameters<typeof findResults>) {
  return (await findResults(...searchArguments)).map(({ document }) => document.title);
}

test('returns the expected documents for every labelled query', async () => {
  const expectedResults = Object.fromEntries(
    searchCases.queries.map(({ id, expected }) => [id, expected]),
  );

  expect(await runSearchCases(searchCases)).toEqual(expectedResults);
});

test.each([
  ['Lindenstraße 4', 'LINDENSTRASSE', 'Lindenstraße'],
  ['HAUPTSTRASSE 4', 'hauptstraße', 'HAUPTSTRASSE'],
  ['til København', 'kobenhavn', 'København'],
  ['Đà Nẵng', 'nang', 'Nẵng'],
  ['Diyarbakır İli', 'diyarbakir', 'Diyarbakır'],
  ['main d’œuvre', 'oeuvre', 'œuvre'],
  ['Cafe\u0301 noir', 'café', 'Cafe\u0301'],
  ['自動車の保険証券', '保険', '保険'],
  ['機動車交\n通事故', '交通', '交 通'],
  ['ﾊﾟｽﾎﾟｰﾄ番号', 'パスポート', 'ﾊﾟｽﾎﾟｰﾄ'],
  ['자동차보험 증권', '자동차', '자동차보험'],
  ['IBAN: GB29 NWBK 6016 1331', 'gb29nwbk6016', 'GB29 NWBK 6016'],
  ['Policy NM2047781', 'NM-204-7781', 'NM2047781'],
  ['Policy NM2047781', 'nm 204 7781', 'NM2047781'],
  ['Policy NM-204-7781', '2047781', '204-7781'],
  ['Total 1.299,00', '1299', '1.299'],
  ["Signed O'Neill", 'oneill', "O'Neill"],
])(
  'finds %j by %j and highlights its original spelling',
  async (text, query, expectedHighlight) => {
    await addTestDocument(vault, { pageTexts: [text] });

    const snippet = (await findResults(query))[0]?.match?.snippet;

    expect(snippet?.ranges.map(({ start, end }) => snippet.text.slice(start, end))).toEqual([
      expectedHighlight,
    ]);
  },
);

test.each([
  '04.03.2031',
  '4/3/2031',
  '3/4/31',
  '03/2031',
  '2031-03',
  '4th March',
  'Mar 4, 2031',
  '04-Mar-31',
  '04MAR2031',
  '20310304',
])('finds the expiry date 2031-03-04 by %j', async (query) => {
  await addTestDocument(vault, { title: 'Expected', expiryDate: '2031-03-04' });
  await addTestDocument(vault, { title: 'Other', expiryDate: '2031-05-24' });

  expect(await findTitles(query)).toEqual(['Expected']);
});

describe('ranking', () => {
  beforeEach(async () => {
    await addTestDocument(vault, { title: 'Bosch drill' });
    await addTestDocument(vault, { title: 'Drill receipt', pageTexts: ['Bosch'] });
    await addTestDocument(vault, { title: 'Inventory', pageTexts: ['one drill', 'a Bosch oven'] });
  });

  test('puts title matches first', async () => {
    expect(await findTitles('bosch drill')).toEqual(['Bosch drill', 'Drill receipt', 'Inventory']);
  });

  test('keeps its order across pages of results', async () => {
    expect(await findTitles('bosch drill', {}, { offset: 1, limit: 2 })).toEqual([
      'Drill receipt',
      'Inventory',
    ]);
  });
});

test('reports the first page that matches', async () => {
  await addTestDocument(vault, { pageTexts: ['rent', 'one cat', 'a cat flap'] });

  expect(await findResults('cat')).toMatchObject([{ match: { source: 'page', pageIndex: 1 } }]);
});

test('shortens a long page to the words around the match', async () => {
  await addTestDocument(vault, {
    pageTexts: [`${'before '.repeat(50)}needle${' after'.repeat(50)}`],
  });

  const [result] = await findResults('needle');

  expect(result?.match?.snippet.text).toMatch(/^…before needle( after){10}…$/);
});

test('finds a document by the new name of its folder', async () => {
  const folderId = await createFolder(vault, 'Household');
  await addTestDocument(vault, { folderId });

  await renameFolder(vault, folderId, 'Flat');

  expect(await findResults('flat')).toMatchObject([{ match: { source: 'folderName' } }]);
});

describe('filters', () => {
  test('a folder includes its subfolders', async () => {
    const parentId = await createFolder(vault, 'Household');
    await addTestDocument(vault, {
      title: 'Nested',
      folderId: await createFolder(vault, 'Car', parentId),
    });
    await addTestDocument(vault, { title: 'Unfiled' });

    expect(await findTitles('', { folder: { id: parentId } })).toEqual(['Nested']);
  });

  test('tag, type and star combine', async () => {
    const starredIds = [
      await addTestDocument(vault, { title: 'Expected', tags: ['car'], docType: 'receipt' }),
      await addTestDocument(vault, { tags: ['car'] }),
      await addTestDocument(vault, { docType: 'receipt' }),
    ];
    await addTestDocument(vault, { tags: ['car'], docType: 'receipt' });
    await setDocumentsStarred(vault, starredIds, true);

    expect(await findTitles('', { tag: 'car', docType: 'receipt', isStarred: true })).toEqual([
      'Expected',
    ]);
  });

  test('a date range includes its last day', async () => {
    await addTestDocument(vault, { title: 'Expected', expiryDate: '2030-06-30' });
    await addTestDocument(vault, { expiryDate: '2030-07-01' });

    expect(
      await findTitles('', { dateRange: { field: 'expiry', from: null, to: '2030-06-30' } }),
    ).toEqual(['Expected']);
  });

  test('the scan date is the date in the local time zone', async () => {
    ports.clock.setTimeZone('Asia/Tokyo');
    ports.clock.setEpochMs(Date.parse('2027-01-10T20:00:00Z'));
    await addTestDocument(vault, { title: 'Expected' });

    expect(
      await findTitles('', { dateRange: { field: 'created', from: '2027-01-11', to: null } }),
    ).toEqual(['Expected']);
  });
});
