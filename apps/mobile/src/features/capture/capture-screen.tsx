import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAutoCaptureEnabled } from '../../core/capture/auto-capture-setting';
import { MAX_PAGE_COUNT } from '../../core/documents/page';
import type { DetectedPage } from '../../core/edges/analyze-frame';
import type { CameraHandle } from '../../core/ports/camera';
import { listDraftPages } from '../../core/scanning/draft-pages';
import type { ScreenProps, StackRoutes } from '../../state/routes/routes';
import { useAsyncAction } from '../../state/use-async-action';
import { useVaultQuery } from '../../state/use-vault-query';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { Screen } from '../../ui/screen';
import { PaletteContext } from '../../ui/theme';
import { CameraProblemPanel } from './camera-problem-panel';
import { CaptureFooter, ModeSwitch } from './capture-footer';
import { CaptureHeader } from './capture-header';
import { getHintName } from './capture-hint';
import { ShutterButton } from './shutter-button';
import { ShutterRow } from './shutter-row';
import { useAutoCapture } from './use-auto-capture';
import { useCameraSession } from './use-camera-session';
import { useCaptureFlow } from './use-capture-flow';
import { useCloseCapture } from './use-close-capture';
import { Viewfinder } from './viewfinder';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation('capture');
  const { draftId, replacedPageId } = route.params;
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCameraSession();
  const { cardSide, setCardMode, capturePage } = useCaptureFlow({ navigation, route });
  const { data: isAutoCaptureOn } = useVaultQuery(['isAutoCaptureEnabled'], ({ database }) =>
    isAutoCaptureEnabled(database),
  );
  const pagesQuery = useVaultQuery(['capturedPages', draftId], async ({ database }) =>
    draftId === undefined ? [] : listDraftPages(database, draftId),
  );
  const pages = pagesQuery.data ?? [];
  const autoCapture = useAutoCapture(pages.filter(({ id }) => id !== replacedPageId));

  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);
  const { run: takePhoto, isPending: isCapturing } = useAsyncAction(
    async () => {
      const camera = cameraRef.current;
      if (camera === null) return;
      await autoCapture.recordCapture(() => capturePage(camera));
      setHasCaptureFailed(false);
    },
    () => setHasCaptureFailed(true),
  );

  const isKnownEmpty =
    draftId === undefined || (pagesQuery.data?.length === 0 && !pagesQuery.isFetching);
  const closing = useCloseCapture(draftId, isCapturing || !isKnownEmpty);
  const isRetake = replacedPageId !== undefined;
  const replacedIndex = pages.findIndex(({ id }) => id === replacedPageId);
  const isFull = !isRetake && pages.length >= MAX_PAGE_COUNT;
  const canCapture = session.isReady && !isFull && !isCapturing && !closing.isConfirming;

  // A failure pauses auto capture, which would otherwise repeat it every second.
  const isAutomatic = isAutoCaptureOn === true && !hasCaptureFailed;

  function handlePageDetected(page: DetectedPage | null): void {
    const isEnabled = isAutomatic && canCapture;
    if (autoCapture.trackPage(page, isEnabled) === 'ready' && isEnabled) takePhoto();
  }

  function openImport(source: StackRoutes['Import']['source']): void {
    navigation.navigate('Import', { source, draftId });
  }

  function openEditor(): void {
    if (draftId !== undefined) navigation.popTo('PageEditor', { draftId });
  }

  const hintName = getHintName({
    status: autoCapture.status,
    cardSide,
    isAutomatic,
    isCapturing,
    isFull,
  });
  const shutter = (
    <ShutterButton progress={autoCapture.progress} isDisabled={!canCapture} onPress={takePhoto} />
  );

  return (
    <PaletteContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen
        header={
          <CaptureHeader
            session={session}
            isAutoCaptureOn={isAutoCaptureOn}
            hasCaptureFailed={hasCaptureFailed}
            onClose={closing.requestClose}
          />
        }
      >
        {session.problem === null ? (
          <>
            <View style={styles.viewfinder}>
              {session.viewProps !== null && (
                <Viewfinder
                  cameraRef={cameraRef}
                  viewProps={session.viewProps}
                  prompt={cardSide && t(`cardSides.${cardSide}`)}
                  hint={t(`hints.${hintName}`)}
                  isCapturing={isCapturing}
                  onPageDetected={handlePageDetected}
                />
              )}
            </View>
            {isRetake ? (
              <CaptureFooter
                caption={t('retaking', { pageNumber: Math.max(0, replacedIndex) + 1 })}
              >
                {shutter}
              </CaptureFooter>
            ) : (
              <CaptureFooter
                caption={t('pageCounter', {
                  pageCount: pages.length,
                  maxPageCount: MAX_PAGE_COUNT,
                })}
              >
                <ModeSwitch isCardMode={cardSide !== null} onChange={setCardMode} />
                <ShutterRow
                  shutter={shutter}
                  lastPage={pages.at(-1)}
                  isCapturing={isCapturing}
                  onImport={openImport}
                  onDone={openEditor}
                />
              </CaptureFooter>
            )}
          </>
        ) : (
          <CameraProblemPanel
            problem={session.problem}
            onRetry={session.restartCamera}
            onImport={openImport}
            onReview={pages.length > 0 ? openEditor : undefined}
          />
        )}
      </Screen>
      <ConfirmationSheet
        isOpen={closing.isConfirming}
        title={t('discard.title')}
        message={t('discard.message', { count: Math.max(1, pages.length) })}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isConfirmDisabled={isCapturing}
        onConfirm={closing.confirmDiscard}
        onClose={closing.cancelDiscard}
      />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1 } });
