import { ImportScreen } from '../features/import/import-screen';
import { PageEditorScreen } from '../features/page-editor/page-editor-screen';
import { captureScreens } from './capture-screens';
import { Stack } from './stack';

export const scanScreens = (
  <>
    {captureScreens}
    <Stack.Screen
      name="Import"
      component={ImportScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen
      name="PageEditor"
      component={PageEditorScreen}
      options={{ gestureEnabled: false }}
    />
  </>
);
