import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAutoLockOptions } from '../../components/use-auto-lock-options';
import { useBiometricMethod } from '../../components/use-biometric-method';
import type { LockPreferences } from '../../core/access/activate-vault';
import { disableBiometricUnlock } from '../../core/access/biometric-unlock';
import { usePlatform } from '../../state/platform-context';
import {
  reloadSettingsAfter,
  updateLockPreferences,
  useSettingsStore,
} from '../../state/settings-store';
import { useAsyncAction } from '../../state/use-async-action';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { LabeledGroup } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';

export function SecurityGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const platform = usePlatform();
  const navigation = useNavigation();
  const settings = useSettingsStore();
  const biometricMethod = useBiometricMethod();
  const autoLockOptions = useAutoLockOptions();
  const [isAutoLockSheetOpen, setIsAutoLockSheetOpen] = useState(false);
  const updateAction = useAsyncAction((changes: Partial<LockPreferences>) =>
    updateLockPreferences(platform, changes),
  );
  const disableBiometricsAction = useAsyncAction(() =>
    reloadSettingsAfter(platform, disableBiometricUnlock(platform.secureStore)),
  );

  function handleBiometricsChange(isOn: boolean): void {
    if (isOn) navigation.navigate('EnableBiometrics');
    else disableBiometricsAction.run();
  }

  return (
    <LabeledGroup label={t('security')}>
      <ListCard dividerInset="icon">
        <ListRow
          leading={<IconTile icon="key-outline" fill="slateFill" />}
          title={t('changePin.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePin')}
        />
        {biometricMethod !== null && (
          <SwitchRow
            leading={<IconTile icon={biometricMethod.icon} fill="slateFill" />}
            title={biometricMethod.title}
            isOn={settings.isBiometricUnlockEnabled}
            onChange={handleBiometricsChange}
          />
        )}
        <ListRow
          leading={<IconTile icon="stopwatch-outline" fill="slateFill" />}
          title={t('autoLock.title')}
          value={t('autoLock.value', { count: settings.autoLockDelaySeconds / 60 })}
          hasChevron
          onPress={() => setIsAutoLockSheetOpen(true)}
        />
        <SwitchRow
          leading={<IconTile icon="eye-off-outline" fill="slateFill" />}
          title={t('switcherPrivacy')}
          isOn={settings.isSwitcherPrivacyEnabled}
          onChange={(isSwitcherPrivacyEnabled) => updateAction.run({ isSwitcherPrivacyEnabled })}
        />
      </ListCard>
      <OptionSheet
        isOpen={isAutoLockSheetOpen}
        title={t('autoLock.title')}
        options={autoLockOptions}
        value={settings.autoLockDelaySeconds}
        onSelect={(autoLockDelaySeconds) => updateAction.run({ autoLockDelaySeconds })}
        onClose={() => setIsAutoLockSheetOpen(false)}
      />
    </LabeledGroup>
  );
}
