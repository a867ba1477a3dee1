import { useIsFocused } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { Snackbar } from '../components/snackbar';
import type { StackRoutes } from '../state/routes/routes';
import { SheetHost } from '../ui/sheet-host';
import { durationsMs } from '../ui/theme';

export const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * Options for a route that renders a `Sheet`, which then survives a lock. On iOS it is not a modal:
 * react-native-screens cannot dismiss a modal that presents the share sheet, so a lock would leave the
 * modal's snapshot above the lock screen.
 */
export const SHEET_ROUTE_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  ios: { animation: 'fade', animationDuration: durationsMs.sheet, gestureEnabled: false },
  default: {
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
});

// Each route hosts its own sheets, so that a route pushed above it also covers them.
function RouteLayout({ children }: { readonly children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <SheetHost overlay={isFocused && <Snackbar />}>{children}</SheetHost>;
}

function renderRouteLayout({ children }: { readonly children: ReactNode }): ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}

export function StackNavigator({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderRouteLayout}>
      {children}
    </Stack.Navigator>
  );
}
