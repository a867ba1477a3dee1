import { TextDecoder } from 'node:util';

import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { deleteTemporaryDirectories } from './node/temporary-directory';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The test renderer has no layout, so FlashList is given a fixed viewport and row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 66 }),
}));
// The test renderer has no native view tags, so Reanimated cannot observe a scroll view.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useScrollViewOffset: () => reanimated.useSharedValue(0),
  };
});

// Expo installs a decoder for UTF-8 only, and CanvasKit also needs UTF-16.
Object.assign(globalThis, { TextDecoder });

// react-query notifies components from a timer, outside the tests' own act() scopes.
notifyManager.setNotifyFunction((notify) => act(notify));

configure({ asyncUtilTimeout: 15_000 });

afterAll(deleteTemporaryDirectories);
