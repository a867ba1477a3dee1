import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
  type Rect,
} from 'react-native-safe-area-context';

const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCH_WIDTH = 360;

/** Returns the insets of a typical phone that is `width` points wide. */
export function getPhoneInsets(width: number): EdgeInsets {
  return width < MIN_NOTCH_WIDTH ? HOME_BUTTON_INSETS : NOTCH_INSETS;
}

/** Reports the phone frame, not the browser window, as the app's window. */
export function BrowserSafeAreaProvider({ children }: PropsWithChildren): ReactNode {
  const [frame, setFrame] = useState<Rect | null>(null);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame !== null && (
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={getPhoneInsets(frame.width)}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      )}
    </View>
  );
}
