import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { AppProviders } from './components/app-providers';
import type { Platform } from './core/ports/platform';
import { createVault, generateVaultCredentials } from './core/vault/open-vault';
import type { Vault } from './core/vault/vault';
import { useNavigationTheme } from './navigation/use-navigation-theme';
import { VaultNavigator } from './navigation/vault-navigator';
import { VaultProvider } from './state/vault-context';
import { useAppFonts } from './ui/use-app-fonts';

export function App({ platform }: { readonly platform: Platform }): ReactNode {
  const areFontsReady = useAppFonts();
  const theme = useNavigationTheme();
  const [vault, setVault] = useState<Vault | null>(null);
  useEffect(() => {
    void createVault(platform, generateVaultCredentials(platform.crypto)).then(setVault);
  }, [platform]);
  if (!areFontsReady || vault === null) return null;
  return (
    <AppProviders platform={platform}>
      <VaultProvider vault={vault}>
        <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
          <VaultNavigator />
        </NavigationContainer>
      </VaultProvider>
    </AppProviders>
  );
}
