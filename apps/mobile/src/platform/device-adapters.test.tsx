import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';

import { createNativeAppLifecycle } from './native-app-lifecycle';
import { createNativeClipboard } from './native-clipboard';
import { createNativeClock } from './native-clock';
import { NativeDatePicker } from './native-date-picker';
import { createNativeHaptics } from './native-haptics';
import { createNativeNetwork } from './native-network';
import { createNativeRegion } from './native-region';
import { createNativeTextRecognizer } from './native-text-recognizer';
import { createNativeWakeLock } from './native-wake-lock';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe('TextRecognizer adapter', () => {
  const imageSize = { width: 400, height: 800 };

  /** Passes `pixelCorners`, which are measured from the top left, in the coordinates of the OS. */
  async function recognizeWord(...pixelCorners) {
    const corners = pixelCorners.map(([x, y]) =>
      Platform.select({ ios: { x: x / 400, y: 1 - y / 800 }, android: { x, y } }),
    );
    const words = [{ text: 'Bosch', confidence: 0.5, corners }];
    const recognizer = createNativeTextRecognizer({
      recognizeWords: async () => ({ imageSize, words }),
    });
    return (await recognizer.recognizeWords(new Uint8Array()))[0];
  }

  test('returns a box in fractions of the image from the top left', async () => {
    expect(await recognizeWord([100, 100], [300, 100], [300, 200], [100, 200])).toEqual({
      text: 'Bosch',
      confidence: 0.5,
      box: { x: 0.25, y: 0.125, width: 0.5, height: 0.125 },
      angleDegrees: 0,
    });
  });

  test('measures the clockwise angle in pixels, not fractions', async () => {
    const word = await recognizeWord([100, 100], [200, 200], [150, 250], [50, 150]);
    expect(word.angleDegrees).toBeCloseTo(45);
  });

  test('reports 180 degrees for inverted text', async () => {
    const word = await recognizeWord([300, 200], [100, 200], [100, 100], [300, 100]);
    expect(word.angleDegrees).toBe(180);
  });

  test('clips a box to the image', async () => {
    const word = await recognizeWord([-8, -8], [408, -8], [408, 100], [-8, 100]);
    expect(word.box).toEqual({ x: 0, y: 0, width: 1, height: 0.125 });
  });
});

describe('DatePicker adapter', () => {
  const props = { value: '2031-03-14', accessibilityLabel: 'Expiry date', accentColor: 'teal' };
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function selectInstant(instant) {
    if (Platform.OS === 'android') openDialog.mock.lastCall[0].onValueChange({}, instant);
    else fireEvent(screen.getByLabelText('Expiry date'), 'valueChange', {}, instant);
  }

  test('starts at the local day of value', () => {
    render(<NativeDatePicker {...props} />);
    const pickerProps =
      Platform.OS === 'ios'
        ? screen.getByLabelText('Expiry date').props
        : openDialog.mock.lastCall[0];
    expect(pickerProps.value).toEqual(new Date(2031, 2, 14, 12));
  });

  test.each([0, 23])('reports the local day of a selection at hour %d', (hour) => {
    const onChange = jest.fn();
    render(<NativeDatePicker {...props} onChange={onChange} />);
    selectInstant(new Date(2029, 11, 31, hour));
    expect(onChange).toHaveBeenCalledWith('2029-12-31');
  });

  test("does not reopen Android's dialog when a callback changes", () => {
    render(<NativeDatePicker {...props} onChange={jest.fn()} />);
    openDialog.mockClear();
    screen.rerender(<NativeDatePicker {...props} onChange={jest.fn()} />);
    expect(openDialog).not.toHaveBeenCalled();
  });
});

describe('Clock adapter', () => {
  test('reports elapsed time in whole milliseconds', () => {
    expect(createNativeClock({ getElapsedMs: () => 1500.75 }).getElapsedMs()).toBe(1500);
  });

  test('reports a changed time zone after one second', () => {
    const getElapsedMs = jest.fn(() => 0);
    const clock = createNativeClock({ getElapsedMs });
    clock.getTimeZone();
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValueOnce({ timeZone: 'Pacific/Chatham' });
    getElapsedMs.mockReturnValue(1000);
    expect(clock.getTimeZone()).toBe('Pacific/Chatham');
  });
});

describe('AppLifecycle adapter', () => {
  test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('reports status %s as %s', (status, expectedState) => {
    const listener = jest.fn();
    createNativeAppLifecycle().subscribeToState(listener);
    jest.mocked(AppState).addEventListener.mock.lastCall[1](status);
    expect(listener).toHaveBeenCalledWith(expectedState);
  });
});

describe('Network adapter', () => {
  test.each([
    ['wifi', { type: 'WIFI', isConnected: true, isInternetReachable: false }],
    ['wifi', { type: 'ETHERNET', isConnected: true }],
    ['cellular', { type: 'CELLULAR', isConnected: true }],
    ['cellular', { type: 'VPN', isConnected: true }],
    ['offline', { type: 'NONE', isConnected: false }],
    ['offline', {}],
  ])('reports %s for %j', async (expectedType, state) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
    expect(await createNativeNetwork().getConnectionType()).toBe(expectedType);
  });

  test('reports only changes of the connection type', () => {
    const listener = jest.fn();
    createNativeNetwork().subscribeToConnectionType(listener);
    const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
    for (const type of ['WIFI', 'WIFI', 'CELLULAR']) emitState({ type, isConnected: true });
    expect(listener.mock.calls).toEqual([['wifi'], ['cellular']]);
  });
});

describe('Region adapter', () => {
  test.each([
    ['MDY', { languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }],
    ['DMY', { languageTag: 'en-US', languageCode: 'en', regionCode: 'GB' }],
    ['YMD', { languageTag: 'ja', languageCode: 'ja', regionCode: null }],
  ])('reports date order %s for %j', (expectedOrder, locale) => {
    jest.mocked(getLocales).mockReturnValue([locale]);
    expect(createNativeRegion().getDateOrder()).toBe(expectedOrder);
  });

  test.each([null, ''])('reports no country for regionCode %j', (regionCode) => {
    jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
    expect(createNativeRegion().getCountryCode()).toBeNull();
  });
});

describe('Haptics adapter', () => {
  test.each(['success', 'error'])('plays the %s pattern', (feedback) => {
    jest.mocked(notificationAsync).mockResolvedValue();
    createNativeHaptics().playFeedback(feedback);
    expect(notificationAsync).toHaveBeenCalledWith(feedback);
  });
});

describe('Clipboard adapter', () => {
  test('copies the text unchanged', async () => {
    await createNativeClipboard().copyText('<b>AB 123</b>');
    expect(setStringAsync).toHaveBeenCalledWith('<b>AB 123</b>');
  });
});

describe('WakeLock adapter', () => {
  test('releases the lock if the operation fails', async () => {
    const result = createNativeWakeLock().runWithLock(() => Promise.reject(new Error('Failed')));
    await expect(result).rejects.toThrow('Failed');
    expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
  });

  test('runs the operation if the OS refuses the lock', async () => {
    activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
    expect(await createNativeWakeLock().runWithLock(async () => 'result')).toBe('result');
  });
});
