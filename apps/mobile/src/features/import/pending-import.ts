import { createImportJob, type ImportJob } from '../../core/import/import-job';
import type { FilePicker } from '../../core/ports/file-picker';
import type { ScreenProps } from '../../state/routes/routes';

type ImportRoute = ScreenProps<'Import'>['route'];

// A lock unmounts the screen, possibly while the picker is open, but the route and its key survive.
let pendingImport: { readonly routeKey: string; readonly job: Promise<ImportJob> } | null = null;

async function pickFiles(filePicker: FilePicker, { params }: ImportRoute): Promise<ImportJob> {
  try {
    const files = await (params.source === 'photos'
      ? filePicker.pickPhotos()
      : filePicker.pickDocuments());
    return createImportJob(files, params.draftId);
  } catch (error) {
    clearPendingImport();
    throw error;
  }
}

/** Returns the route's job. Only the first call for a route opens the picker. */
export function getPendingImport(filePicker: FilePicker, route: ImportRoute): Promise<ImportJob> {
  if (pendingImport?.routeKey !== route.key) {
    pendingImport = { routeKey: route.key, job: pickFiles(filePicker, route) };
  }
  return pendingImport.job;
}

export function clearPendingImport(): void {
  pendingImport = null;
}
