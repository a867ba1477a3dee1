import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, renderRoute } from '../../test/render-route';

test('selects Home at first', async () => {
  await renderRoute(await createTestDevice(), 'Tabs');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('shows the screen of the pressed tab', async () => {
  await renderRoute(await createTestDevice(), 'Tabs');

  fireEvent.press(await screen.findByRole('tab', { name: 'Library' }));

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
