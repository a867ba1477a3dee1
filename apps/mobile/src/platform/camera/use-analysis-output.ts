import { useEffect, useState } from 'react';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import { analyzeFrame, type FrameAnalysis } from '../../core/edges/analyze-frame';
import type { LumaImage } from '../../core/edges/luma-image';

type AnalysisListener = (analysis: FrameAnalysis) => void;

/** The result is valid until `frame` is disposed. */
function getLumaPlane(frame: Frame): LumaImage {
  'worklet';
  const plane = frame.getPlanes()[0]!;
  // On Android the plane's own `width` includes the row padding.
  return {
    pixels: new Uint8Array(plane.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: plane.bytesPerRow,
  };
}

interface FrameAnalyzer {
  /** A worklet that skips frames until the JavaScript thread has taken the previous result. */
  readonly handleFrame: (frame: Frame) => void;
  readonly setListener: (listener: AnalysisListener | null) => void;
}

function createFrameAnalyzer(): FrameAnalyzer {
  let currentListener: AnalysisListener | null = null;
  const isResultPending = createSynchronizable(false);
  const deliverResult = (analysis: FrameAnalysis): void => {
    isResultPending.setBlocking(false);
    currentListener?.(analysis);
  };
  const handleFrame = (frame: Frame): void => {
    'worklet';
    try {
      if (isResultPending.getBlocking()) return;
      const analysis = analyzeFrame(getLumaPlane(frame));
      isResultPending.setBlocking(true);
      scheduleOnRN(deliverResult, analysis);
    } finally {
      frame.dispose();
    }
  };
  return {
    handleFrame,
    setListener(listener) {
      currentListener = listener;
    },
  };
}

/** Returns a camera output that runs the edge detector on the camera's own thread. */
export function useAnalysisOutput(listener: AnalysisListener): CameraFrameOutput {
  const [{ handleFrame, setListener }] = useState(createFrameAnalyzer);
  useEffect(() => {
    setListener(listener);
    return () => setListener(null);
  }, [setListener, listener]);
  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    onFrame: handleFrame,
    // Dropping is intended. Without a handler, VisionCamera logs a warning for each dropped frame.
    onFrameDropped: () => undefined,
  });
}
