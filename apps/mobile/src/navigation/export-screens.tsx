import type { ExportScreen } from '../features/export/export-screen';
import { SHEET_ROUTE_OPTIONS, Stack } from './stack';

/** Evaluates the PDF and ZIP code when the route first opens, not at start-up. */
function loadExportScreen(): typeof ExportScreen {
  return require('../features/export/export-screen').ExportScreen;
}

export const exportScreens = (
  <Stack.Screen name="Export" getComponent={loadExportScreen} options={SHEET_ROUTE_OPTIONS} />
);
