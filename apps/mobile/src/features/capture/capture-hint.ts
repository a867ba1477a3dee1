import type { AutoCaptureStatus } from '../../core/capture/auto-capture';
import type captureStrings from '../../locales/en/capture.json';
import type { CardSide } from './use-capture-flow';

interface HintContext {
  readonly status: AutoCaptureStatus;
  readonly cardSide: CardSide | null;
  readonly isAutomatic: boolean;
  readonly isCapturing: boolean;
  readonly isFull: boolean;
}

export function getHintName({
  status,
  cardSide,
  isAutomatic,
  isCapturing,
  isFull,
}: HintContext): keyof typeof captureStrings.hints {
  if (isCapturing) return 'saving';
  if (isFull) return 'pageLimit';
  if (status === 'searching') return cardSide === null ? 'searching' : 'searchingCard';
  if (status === 'captured') return cardSide === 'back' ? 'capturedCard' : 'captured';
  if (status === 'clipped') return 'clipped';
  return isAutomatic ? 'holdStill' : 'pressShutter';
}
