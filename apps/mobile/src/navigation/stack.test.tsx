import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createTestPlatform } from '../../test/test-platform';
import { AppProviders } from '../components/app-providers';
import { hideSnackbar, showSnackbar } from '../state/snackbar-store';
import { Banner } from '../ui/banner';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';
import { useBackHandler } from '../ui/use-back-handler';
import { Stack, StackNavigator } from './stack';

/** Mounts the container with `content` as the second of `routeNames`, as an unlock does. */
async function renderInStack(content, routeNames = ['Tabs', 'Trash']) {
  await renderAsync(
    <AppProviders platform={await createTestPlatform()}>
      <NavigationContainer initialState={{ routes: routeNames.map((name) => ({ name })) }}>
        <StackNavigator>
          <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
          <Stack.Screen name="Trash">{() => content}</Stack.Screen>
          <Stack.Screen name="Starred">{() => null}</Stack.Screen>
        </StackNavigator>
      </NavigationContainer>
    </AppProviders>,
  );
}

function renderOpenSheet() {
  return renderInStack(<Sheet isOpen title="Rename" onClose={jest.fn()} />);
}

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
}

function BackListener({ onBack }) {
  useBackHandler(true, onBack);
  return null;
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(() => {
  hideSnackbar();
  setKeyboardHeight(0);
});

if (Platform.OS === 'android') {
  test('the back button reaches the handler of a restored route', async () => {
    const handleBack = jest.fn();
    await renderInStack(<BackListener onBack={handleBack} />);

    await pressBackButton();

    expect(handleBack).toHaveBeenCalledTimes(1);
  });

  test('the back button skips the handler of a covered route', async () => {
    const handleBack = jest.fn();
    await renderInStack(<BackListener onBack={handleBack} />, ['Tabs', 'Trash', 'Starred']);

    await pressBackButton();

    expect(handleBack).not.toHaveBeenCalled();
  });
}

test('a message appears above an open sheet', async () => {
  await renderOpenSheet();

  await act(async () => showSnackbar({ message: 'Not saved' }));

  expect(screen.getByText('Not saved')).toBeVisible();
});

test('an Undo does not cover an open sheet', async () => {
  showSnackbar({ message: 'Moved', onUndo: jest.fn() });

  await renderOpenSheet();

  expect(screen.queryByText('Undo')).toBeNull();
});

test('a sheet scrolls to the focused field when the keyboard shortens it', async () => {
  const focusedInput = { measureLayout: (_ancestor, report) => report(0, 324) };
  setKeyboardHeight(300);
  await renderOpenSheet();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout');

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 300, animated: false });
});

test.each([
  ['field', <TextField key="field" label="Title" error="Invalid field" />],
  ['banner', <Banner key="banner" icon="warning" tone="danger" message="Invalid banner" />],
])('the screen reader announces the error in a %s', async (name, element) => {
  await renderInStack(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(`Invalid ${name}`);
});
