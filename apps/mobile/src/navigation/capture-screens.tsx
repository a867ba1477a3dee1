import { CaptureScreen } from '../features/capture/capture-screen';
import { CropScreen } from '../features/crop/crop-screen';
import { Stack } from './stack';

// iOS's back swipe would skip the camera's discard question and take drags from the crop's left handles.
export const captureScreens = (
  <Stack.Group screenOptions={{ gestureEnabled: false }}>
    <Stack.Screen
      name="Capture"
      component={CaptureScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="Crop" component={CropScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
