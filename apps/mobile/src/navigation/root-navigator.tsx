import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { startBackgroundJobs } from '../core/session/start-background-jobs';
import type { Vault } from '../core/vault/vault';
import { useLockStore } from '../state/lock-store';
import { VaultProvider } from '../state/vault-context';
import { AccessNavigator } from './access-navigator';
import { removeNestedParams } from './navigation-state';
import { NotificationCoordinator } from './notification-coordinator';
import { useNavigationTheme } from './use-navigation-theme';
import { VaultNavigator } from './vault-navigator';

const DOCUMENT_TITLE_OPTIONS = { enabled: false };

interface UnlockedRootProps {
  readonly vault: Vault;
  /** Keyed by vault directory, so that a state survives a lock but not an erase or a restore. */
  readonly navigationStates: Map<string, InitialState | undefined>;
}

function UnlockedRoot({ vault, navigationStates }: UnlockedRootProps): ReactNode {
  // The effects of the first screen run before this one, so its queries are queued first.
  useEffect(() => void startBackgroundJobs(vault), [vault]);
  return (
    <VaultProvider vault={vault}>
      <NavigationContainer
        theme={useNavigationTheme()}
        documentTitle={DOCUMENT_TITLE_OPTIONS}
        initialState={navigationStates.get(vault.directoryName)}
        onStateChange={(state) =>
          navigationStates.set(vault.directoryName, state && removeNestedParams(state))
        }
      >
        <VaultNavigator />
        <NotificationCoordinator />
      </NavigationContainer>
    </VaultProvider>
  );
}

/** Mounts either the vault's screens or the access screens, never both. */
export function RootNavigator(): ReactNode {
  const state = useLockStore();
  const theme = useNavigationTheme();
  const [navigationStates] = useState<UnlockedRootProps['navigationStates']>(() => new Map());

  if (state.status === 'launching') return null;
  if (state.status === 'unlocked') {
    return (
      <UnlockedRoot
        key={state.vault.directoryName}
        vault={state.vault}
        navigationStates={navigationStates}
      />
    );
  }
  return (
    <NavigationContainer key={state.status} theme={theme} documentTitle={DOCUMENT_TITLE_OPTIONS}>
      <AccessNavigator status={state.status} />
    </NavigationContainer>
  );
}
