import type { CameraHandle } from '../../core/ports/camera';
import { addPhotoPage } from '../../core/scanning/add-page';
import { createDraft } from '../../core/scanning/drafts';
import type { ScreenProps } from '../../state/routes/routes';
import { useVault } from '../../state/vault-context';

export type CardSide = 'front' | 'back';

interface CaptureFlow {
  /** The side of an ID card to photograph next, or `null` for a document. */
  readonly cardSide: CardSide | null;
  readonly setCardMode: (isCardMode: boolean) => void;
  /** Encrypts a photo into the draft. A retake and the back of a card then open the page editor. */
  readonly capturePage: (camera: CameraHandle) => Promise<void>;
}

export function useCaptureFlow({ navigation, route }: ScreenProps<'Capture'>): CaptureFlow {
  const vault = useVault();
  const { haptics } = vault.ports;
  // Route parameters survive a lock.
  const { replacedPageId, isCardMode = false, hasCardFront = false } = route.params;
  const nextCardSide = hasCardFront ? 'back' : 'front';
  const cardSide = isCardMode ? nextCardSide : null;

  return {
    cardSide,
    setCardMode(isEnabled) {
      if (isEnabled === isCardMode) return;
      haptics.playFeedback('selection');
      navigation.setParams({ isCardMode: isEnabled, hasCardFront: false });
    },
    async capturePage(camera) {
      const draftId = route.params.draftId ?? (await createDraft(vault));
      navigation.setParams({ draftId });
      const { jpegBytes, rotation } = await camera.takePhoto();
      // The vibration follows the exposure, which it would otherwise blur.
      haptics.playFeedback('capture');
      await addPhotoPage(vault, {
        draftId,
        replacedPageId,
        origin: 'camera',
        imageBytes: jpegBytes,
        imageRotation: rotation,
      });
      if (replacedPageId !== undefined || cardSide === 'back') {
        if (navigation.isFocused()) navigation.popTo('PageEditor', { draftId });
      } else if (cardSide === 'front') {
        navigation.setParams({ hasCardFront: true });
      }
    },
  };
}
