import { useIsFocused } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { Snackbar } from '../components/snackbar';
import type { StackRoutes } from '../state/routes/routes';
import { SheetHost } from '../ui/sheet-host';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Options for a route that renders a `Sheet` above the previous screen, and so survives a lock. */
export const SHEET_ROUTE_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

// Each route hosts its own sheets and snackbar, because iOS presents a modal route above the root view.
function RouteLayout({ children }: { readonly children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <SheetHost>
      {children}
      {isFocused && <Snackbar />}
    </SheetHost>
  );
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
