import type { Rectangle } from '../geometry/shapes';

export interface RecognizedWord {
  readonly text: string;
  /** In fractions of the image size, with the origin at the top left. */
  readonly box: Rectangle;
  /** From 0 to 1. */
  readonly confidence: number;
  /** The clockwise angle of the baseline in degrees, from -180 to 180. Upright text is near 0. */
  readonly angleDegrees: number;
}

/** On-device OCR. */
export interface TextRecognizer {
  /** Returns the words of a JPEG image that has no EXIF orientation, in no particular order. */
  recognizeWords(jpegBytes: Uint8Array): Promise<RecognizedWord[]>;
}
