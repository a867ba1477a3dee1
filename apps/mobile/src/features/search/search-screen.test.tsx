import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, renderRoute } from '../../../test/render-route';
import { addTestDocument } from '../../../test/test-documents';

beforeEach(async () => {
  const device = await createTestDevice();
  await addTestDocument(device.vault, {
    title: 'Drill receipt',
    docType: 'receipt',
    pageTexts: ['Total', 'Bosch drill 18V'],
  });
  await addTestDocument(device.vault, { title: 'Lease' });
  await renderRoute(device, 'Tabs', { screen: 'Search' });
});

async function enterQuery(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Search documents'), query);
}

test('highlights the matching word in its original spelling', async () => {
  await enterQuery('bos');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Bosch');
});

test('says so when nothing matches', async () => {
  await enterQuery('kettle');

  expect(await screen.findByText('Nothing matches; try fewer words')).toBeOnTheScreen();
});

test('filters by type without a query', async () => {
  fireEvent.press(await screen.findByRole('button', { name: /^Receipt/ }));

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('opens a result at the matching page', async () => {
  await enterQuery('bosch');

  fireEvent.press(await screen.findByRole('button', { name: /Drill receipt/ }));

  expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
});
