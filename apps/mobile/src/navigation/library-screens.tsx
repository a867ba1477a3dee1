import { DocumentScreen } from '../features/document/document-screen';
import { PageViewerScreen } from '../features/document/page-viewer-screen';
import { FolderScreen } from '../features/library/folder-screen';
import { StarredScreen } from '../features/library/starred-screen';
import { TrashScreen } from '../features/trash/trash-screen';
import { Stack } from './stack';

export const libraryScreens = (
  <>
    <Stack.Screen name="Document" component={DocumentScreen} />
    <Stack.Screen
      name="PageViewer"
      component={PageViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="Folder" component={FolderScreen} />
    <Stack.Screen name="Starred" component={StarredScreen} />
    <Stack.Screen name="Trash" component={TrashScreen} />
  </>
);
