import { useState } from 'react';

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
  const { replacedPageId } = route.params;
  const [cardSide, setCardSide] = useState<CardSide | null>(null);

  return {
    cardSide,
    setCardMode(isCardMode) {
      haptics.playFeedback('selection');
      setCardSide(isCardMode ? (cardSide ?? 'front') : null);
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
        setCardSide((currentSide) => currentSide && 'back');
      }
    },
  };
}
