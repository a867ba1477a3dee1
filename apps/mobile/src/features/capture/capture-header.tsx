import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setAutoCaptureEnabled } from '../../core/capture/auto-capture-setting';
import { isStorageLow } from '../../core/scanning/storage-level';
import { useAsyncAction } from '../../state/use-async-action';
import { useVaultQuery } from '../../state/use-vault-query';
import { useVault } from '../../state/vault-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { CloseButton } from '../../ui/navigation-bar';
import { MaxFontScaleContext } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { MAX_REGULAR_FONT_SCALE } from '../../ui/use-has-large-text';
import type { CameraSession } from './use-camera-session';

interface CaptureHeaderProps {
  readonly session: CameraSession;
  readonly isAutoCaptureOn: boolean | undefined;
  readonly hasCaptureFailed: boolean;
  readonly onClose: () => void;
}

/** The camera's switches, and below them its warnings. A snackbar would cover the shutter. */
export function CaptureHeader({
  session,
  isAutoCaptureOn,
  hasCaptureFailed,
  onClose,
}: CaptureHeaderProps): ReactNode {
  const { t } = useTranslation('capture');
  const vault = useVault();
  const toggleAction = useAsyncAction(() => setAutoCaptureEnabled(vault, !isAutoCaptureOn));
  // A failed write commits nothing, so the key makes it read the free space again.
  const lowStorage = useVaultQuery(
    ['isStorageLow', hasCaptureFailed],
    ({ ports }) => isStorageLow(ports.fileStore),
    { keepsPreviousData: true },
  );
  return (
    <View style={styles.header}>
      <MaxFontScaleContext value={MAX_REGULAR_FONT_SCALE}>
        <View style={styles.row}>
          <CloseButton onPress={onClose} />
          <View style={styles.spacer} />
          {session.problem === null && isAutoCaptureOn !== undefined && (
            <Button
              variant="outlined"
              size="compact"
              label={t(isAutoCaptureOn ? 'autoCaptureOn' : 'autoCaptureOff')}
              onPress={toggleAction.run}
              style={styles.autoCapture}
            />
          )}
          {session.hasTorch && (
            <IconButton
              icon={session.isTorchOn ? 'flash' : 'flash-off-outline'}
              color={session.isTorchOn ? 'warning' : 'primary'}
              label={t(session.isTorchOn ? 'turnTorchOff' : 'turnTorchOn')}
              onPress={session.toggleTorch}
            />
          )}
        </View>
      </MaxFontScaleContext>
      {hasCaptureFailed ? (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={t(lowStorage.data ? 'captureFailedLowStorage' : 'captureFailed')}
        />
      ) : (
        lowStorage.data && <Banner icon="warning-outline" message={t('lowStorage')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spacer: { flexGrow: 1 },
  autoCapture: { flexShrink: 1 },
});
