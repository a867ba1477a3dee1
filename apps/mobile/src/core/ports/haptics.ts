export type HapticFeedback = 'capture' | 'selection' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
