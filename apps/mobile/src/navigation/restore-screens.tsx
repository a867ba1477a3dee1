import { RestoreScreen } from '../features/restore/restore-screen';
import { Stack } from './stack';

// The route has several steps, and a back swipe would leave all of them.
export const restoreScreens = (
  <Stack.Screen name="Restore" component={RestoreScreen} options={{ gestureEnabled: false }} />
);
