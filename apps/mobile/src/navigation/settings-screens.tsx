import { ChangePinScreen } from '../features/settings/change-pin-screen';
import { EnableBiometricsScreen } from '../features/settings/enable-biometrics-screen';
import { EraseVaultScreen } from '../features/settings/erase-vault-screen';
import { StorageScreen } from '../features/settings/storage-screen';
import { Stack } from './stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="EnableBiometrics" component={EnableBiometricsScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="EraseVault" component={EraseVaultScreen} />
  </>
);
