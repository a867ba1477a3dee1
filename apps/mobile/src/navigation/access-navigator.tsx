import type { ReactNode } from 'react';

import { ErasingScreen } from '../features/lock/erasing-screen';
import { ForgotPinScreen } from '../features/lock/forgot-pin-screen';
import { LockScreen } from '../features/lock/lock-screen';
import { RecoveryScreen } from '../features/lock/recovery-screen';
import { SetupScreen } from '../features/setup/setup-screen';
import { WelcomeScreen } from '../features/setup/welcome-screen';
import { restoreScreens } from './restore-screens';
import { Stack, StackNavigator } from './stack';
import { useAccessFlowTimeout } from './use-access-flow-timeout';

const SCREENS_BY_STATUS = {
  setup: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} options={{ gestureEnabled: false }} />
    </>
  ),
  locked: (
    <>
      <Stack.Screen name="Lock" component={LockScreen} />
      <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
    </>
  ),
  recovery: <Stack.Screen name="Recovery" component={RecoveryScreen} />,
  erasing: <Stack.Screen name="Erasing" component={ErasingScreen} />,
};

/** The screens that exist while no vault is unlocked. */
export function AccessNavigator({
  status,
}: {
  readonly status: keyof typeof SCREENS_BY_STATUS;
}): ReactNode {
  useAccessFlowTimeout();
  return (
    <StackNavigator>
      {SCREENS_BY_STATUS[status]}
      {restoreScreens}
    </StackNavigator>
  );
}
