import type { ReactNode } from 'react';

import { backupScreens } from './backup-screens';
import { detailsScreens } from './details-screens';
import { exportScreens } from './export-screens';
import { libraryScreens } from './library-screens';
import { reminderScreens } from './reminder-screens';
import { restoreScreens } from './restore-screens';
import { scanScreens } from './scan-screens';
import { settingsScreens } from './settings-screens';
import { Stack, StackNavigator } from './stack';
import { TabNavigator } from './tab-navigator';

/** Every screen of the unlocked vault. */
export function VaultNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {libraryScreens}
      {scanScreens}
      {detailsScreens}
      {reminderScreens}
      {exportScreens}
      {settingsScreens}
      {backupScreens}
      {restoreScreens}
    </StackNavigator>
  );
}
