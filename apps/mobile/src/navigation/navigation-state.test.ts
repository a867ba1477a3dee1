import { expect, test } from 'vitest';

import { removeNestedParams } from './navigation-state';

test('keeps the selected tab and removes the parameter that selected an earlier one', () => {
  const state = { index: 1, routes: [{ name: 'Home' }, { name: 'Settings' }] };
  const routes = [{ name: 'Tabs', params: { screen: 'Home' }, state }];

  expect(removeNestedParams({ routes })).toEqual({ routes: [{ name: 'Tabs', state }] });
});

test('keeps the parameters of a screen', () => {
  const routes = [{ name: 'Document', params: { documentId: 'passport' } }];

  expect(removeNestedParams({ routes })).toEqual({ routes });
});
