import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { ImportJob } from '../../core/import/import-job';

/**
 * Returns the navigation that follows a finished job. It replaces Import, and the camera that opened it,
 * with the draft's editor or the one new document.
 */
export function createResultAction(state: NavigationState, job: ImportJob): NavigationAction {
  const { draftId, documentIds, failures, files } = job;
  if (failures.length === files.length) return CommonActions.goBack();

  const routes: { name: string; params?: object }[] = state.routes.filter(
    ({ name }) => name !== 'Import' && name !== 'Capture',
  );
  if (draftId !== null && routes.at(-1)?.name !== 'PageEditor') {
    routes.push({ name: 'PageEditor', params: { draftId } });
  } else if (draftId === null && documentIds.length === 1) {
    routes.push({ name: 'Document', params: { documentId: documentIds[0] } });
  }
  return CommonActions.reset({ index: routes.length - 1, routes });
}
