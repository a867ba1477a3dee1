import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../../state/platform-context';
import type { StackRoutes } from '../../state/routes/routes';
import { useAsyncAction } from '../../state/use-async-action';
import { Button } from '../../ui/button';
import { ScrollContent } from '../../ui/screen';
import { StateCard } from '../../ui/state-card';
import type { CameraProblem } from './use-camera-session';

interface CameraProblemPanelProps {
  readonly problem: CameraProblem;
  readonly onRetry: () => void;
  readonly onImport: (source: StackRoutes['Import']['source']) => void;
  /** Absent while the scan has no pages. */
  readonly onReview?: () => void;
}

/** Replaces the viewfinder and its controls when the camera cannot run. */
export function CameraProblemPanel({
  problem,
  onRetry,
  onImport,
  onReview,
}: CameraProblemPanelProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { appLifecycle } = usePlatform();
  const settingsAction = useAsyncAction(() => appLifecycle.openSystemSettings());
  const actions = {
    denied: { label: t('problems.denied.action'), onPress: settingsAction.run },
    failed: { label: t('common:retry'), onPress: onRetry },
    unavailable: undefined,
  };
  return (
    <ScrollContent style={styles.content}>
      <StateCard
        icon={problem === 'failed' ? 'alert-circle-outline' : 'camera-outline'}
        tone={problem === 'failed' ? 'danger' : 'brand'}
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.message`)}
        action={actions[problem]}
      />
      <Button
        variant="outlined"
        icon="images-outline"
        label={t('importPhotos')}
        onPress={() => onImport('photos')}
      />
      <Button
        variant="outlined"
        icon="document-outline"
        label={t('importFiles')}
        onPress={() => onImport('files')}
      />
      {onReview !== undefined && <Button label={t('reviewPages')} onPress={onReview} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
