import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../src/components/app-providers';
import type { Vault } from '../src/core/vault/vault';
import { VaultNavigator } from '../src/navigation/vault-navigator';
import type { StackRoutes } from '../src/state/routes/routes';
import { hideSnackbar } from '../src/state/snackbar-store';
import { VaultProvider } from '../src/state/vault-context';
import { createTestPlatform, type TestPlatform } from './test-platform';
import { createTestVault } from './test-vault';
import { waitForTabTransition } from './wait-for-tab-transition';

export interface TestDevice {
  readonly platform: TestPlatform;
  readonly vault: Vault;
}

/** Creates a platform with an empty, unlocked vault. No background job runs. */
export async function createTestDevice(): Promise<TestDevice> {
  const platform = await createTestPlatform();
  return { platform, vault: await createTestVault(platform) };
}

/** Renders the unlocked app's real navigator, with the route `name` above the tabs. */
export async function renderRoute<Name extends keyof StackRoutes>(
  { platform, vault }: TestDevice,
  name: Name,
  params?: StackRoutes[Name],
): Promise<void> {
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];
  hideSnackbar();
  await renderAsync(
    <AppProviders platform={platform}>
      <VaultProvider vault={vault}>
        <NavigationContainer initialState={{ routes }}>
          <VaultNavigator />
        </NavigationContainer>
      </VaultProvider>
    </AppProviders>,
  );
  await waitForTabTransition();
}
