import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAutoLockOptions } from '../../components/use-auto-lock-options';
import { useBiometricMethod } from '../../components/use-biometric-method';
import { DEFAULT_ACCESS_SETTINGS } from '../../core/access/access-record';
import { setUpVault } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { useAsyncAction } from '../../state/use-async-action';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { CheckRow } from '../../ui/check-row';
import { IconTile } from '../../ui/icon-tile';
import { BackButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';
import { LabeledGroup } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';

interface LockOptionsStepProps {
  readonly pin: string;
  readonly onBack: () => void;
}

export function LockOptionsStep({ pin, onBack }: LockOptionsStepProps): ReactNode {
  const { t } = useTranslation('lock');
  const platform = usePlatform();
  const biometricMethod = useBiometricMethod();
  const autoLockOptions = useAutoLockOptions();
  const [isBiometricUnlockOn, setIsBiometricUnlockOn] = useState(true);
  const [autoLockDelaySeconds, setAutoLockDelaySeconds] = useState(
    DEFAULT_ACCESS_SETTINGS.autoLockDelaySeconds,
  );
  const [hasFailed, setHasFailed] = useState(false);
  const setupAction = useAsyncAction(
    () => {
      setHasFailed(false);
      const biometricPrompt =
        biometricMethod !== null && isBiometricUnlockOn ? t('biometrics.enablePrompt') : null;
      return setUpVault(platform, { pin, autoLockDelaySeconds, biometricPrompt });
    },
    () => setHasFailed(true),
  );

  function handleBack(): void {
    if (!setupAction.isPending) onBack();
  }

  useBackHandler(true, handleBack);

  return (
    <Screen
      header={<NavigationBar leading={<BackButton onPress={handleBack} />} />}
      footer={
        <Button
          label={t('options.create')}
          isBusy={setupAction.isPending}
          onPress={setupAction.run}
        />
      }
    >
      <ScrollContent>
        <ScreenTitle
          title={t('options.title')}
          subtitle={
            <Text color="body" style={styles.subtitle}>
              {t('options.message')}
            </Text>
          }
        />
        {hasFailed && (
          <Banner icon="alert-circle-outline" tone="danger" message={t('options.failed')} />
        )}
        {biometricMethod !== null && (
          <ListCard>
            <SwitchRow
              leading={<IconTile icon={biometricMethod.icon} />}
              title={t('biometrics.unlock', { method: biometricMethod.name })}
              subtitle={t('options.pinAlwaysWorks')}
              isOn={isBiometricUnlockOn}
              onChange={setIsBiometricUnlockOn}
            />
          </ListCard>
        )}
        <LabeledGroup label={t('autoLock.title')}>
          <ListCard>
            {autoLockOptions.map(({ value, label }) => (
              <CheckRow
                key={value}
                title={label}
                isChecked={value === autoLockDelaySeconds}
                onPress={() => setAutoLockDelaySeconds(value)}
              />
            ))}
          </ListCard>
        </LabeledGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
