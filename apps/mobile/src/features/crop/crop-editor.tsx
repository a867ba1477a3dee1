import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardChangesGuard } from '../../components/discard-changes-guard';
import { getMaxCornerDistance, rotateCorners } from '../../core/geometry/quadrilateral';
import { FULL_FRAME_CORNERS, type Quadrilateral, type Size } from '../../core/geometry/shapes';
import { rotateSize } from '../../core/imaging/image-size';
import { editPages } from '../../core/scanning/draft-pages';
import { detectSourceCorners } from '../../core/scanning/page-source';
import { useAsyncAction } from '../../state/use-async-action';
import type { FormDraft } from '../../state/use-form-draft';
import { useVault } from '../../state/vault-context';
import { Button } from '../../ui/button';
import { CloseButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useBottomInset } from '../../ui/use-insets';
import { CropCanvas } from './crop-canvas';
import type { CropSource } from './use-crop-source';

/** Less than a pixel of the largest source image. */
const MIN_CHANGE_FRACTION = 1e-4;

interface CropEditorProps {
  readonly source: CropSource;
  readonly form: FormDraft<Quadrilateral>;
}

export function CropEditor({ source, form }: CropEditorProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const vault = useVault();
  const navigation = useNavigation();
  const { page, pageNumber, uri, size } = source;
  const { rotation } = page.edits;
  const corners = form.values ?? page.edits.corners;
  const rotatedCorners = useMemo(() => rotateCorners(corners, rotation / 90), [corners, rotation]);
  const hasChanges = getMaxCornerDistance(corners, page.edits.corners) > MIN_CHANGE_FRACTION;
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const [hasDetectionFailed, setHasDetectionFailed] = useState(false);

  function setCorners(nextCorners: Quadrilateral): void {
    setHasDetectionFailed(false);
    form.setValues(nextCorners);
  }

  const detectAction = useAsyncAction(async () => {
    const detectedCorners = await detectSourceCorners(vault, page);
    if (detectedCorners === null) setHasDetectionFailed(true);
    else setCorners(detectedCorners);
  });
  const saveAction = useAsyncAction(async () => {
    if (hasChanges) await editPages(vault, [page.id], { corners });
    await form.deleteDraft();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <NavigationBar
          title={t('crop.title', { pageNumber })}
          leading={<CloseButton onPress={() => navigation.goBack()} />}
          trailing={<Button size="compact" label={t('common:done')} onPress={saveAction.run} />}
        />
      }
    >
      <View
        testID="crop-canvas"
        onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
        style={styles.canvas}
      >
        {canvasSize !== null && (
          <CropCanvas
            canvasSize={canvasSize}
            photo={{ uri, rotation }}
            imageSize={rotateSize(size, rotation)}
            corners={rotatedCorners}
            onChange={(draggedCorners) =>
              setCorners(rotateCorners(draggedCorners, 4 - rotation / 90))
            }
          />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: useBottomInset() + spacing.sm }]}>
        <Text
          aria-live="polite"
          variant="secondary"
          color={hasDetectionFailed ? 'warning' : 'secondary'}
          align="center"
        >
          {t(hasDetectionFailed ? 'crop.noEdges' : 'crop.instruction')}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            size="compact"
            icon="color-wand-outline"
            label={t('crop.findEdges')}
            isBusy={detectAction.isPending}
            onPress={detectAction.run}
            style={styles.button}
          />
          <Button
            variant="outlined"
            size="compact"
            icon="scan-outline"
            label={t('crop.wholePhoto')}
            onPress={() => setCorners(FULL_FRAME_CORNERS)}
            style={styles.button}
          />
        </View>
      </View>
      <DiscardChangesGuard
        hasChanges={hasChanges && !saveAction.isPending}
        onDiscard={form.deleteDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: 48, paddingHorizontal: spacing.sm },
});
