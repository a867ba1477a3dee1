import { analyzeFrame } from '@paperlatch/mobile/src/core/edges/analyze-frame';
import { convertRgbaToLuma } from '@paperlatch/mobile/src/core/edges/luma-image';
import type { CameraViewProps } from '@paperlatch/mobile/src/core/ports/camera';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react';

import { advanceDocument, advancePage, getVisibleSample, useCameraScene } from './camera-scene';

const FRAME_SIZE = { width: 480, height: 640 };
const FRAME_INTERVAL_MS = 66;
/** The amplitude of the simulated hand movement. */
const SWAY_PX = 2;
const EMPTY_DESK_COLOR = '#6b4f35';
const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};

function getSampleUrl(fileName: string): string {
  return `/samples/${fileName}`;
}

function drawFrame(context: CanvasRenderingContext2D, sample: HTMLImageElement): ImageData {
  const { width, height } = FRAME_SIZE;
  const timeMs = performance.now();
  const x = SWAY_PX * (Math.sin(timeMs / 700) - 1);
  const y = SWAY_PX * (Math.cos(timeMs / 900) - 1);
  context.fillStyle = EMPTY_DESK_COLOR;
  context.fillRect(0, 0, width, height);
  if (sample.naturalWidth > 0)
    context.drawImage(sample, x, y, width + 2 * SWAY_PX, height + 2 * SWAY_PX);
  return context.getImageData(0, 0, width, height);
}

/** Shows a sample photo as camera frames, and passes each frame through the app's detector. */
export function BrowserCameraView({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onFrameAnalyzed,
  onFailure,
}: CameraViewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const fileName = useCameraScene(getVisibleSample);
  const failure = useCameraScene(({ scene }) =>
    scene === 'unavailable' || scene === 'failed' ? scene : null,
  );
  const reportReady = useEffectEvent(onReady);
  const reportFrame = useEffectEvent(onFrameAnalyzed);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (failure !== null) reportFailure(failure);
    else if (isActive) reportReady({ hasTorch: true });
  }, [failure, isActive]);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d', { willReadFrequently: true });
    if (!isActive || !context) return undefined;
    context.imageSmoothingQuality = 'medium';
    const sample = new Image();
    if (fileName !== undefined) sample.src = getSampleUrl(fileName);
    const interval = setInterval(() => {
      reportFrame(analyzeFrame(convertRgbaToLuma(drawFrame(context, sample).data, FRAME_SIZE)));
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [fileName, isActive]);

  useEffect(() => advanceDocument, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const url =
        fileName === undefined
          ? canvasRef.current!.toDataURL('image/jpeg')
          : getSampleUrl(fileName);
      const jpegBytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
      advancePage();
      return { jpegBytes, rotation: 0 };
    },
    // The samples are always in focus.
    focusAtPoint: () => undefined,
  }));

  return (
    <canvas
      ref={canvasRef}
      {...FRAME_SIZE}
      style={{ ...CANVAS_STYLE, filter: isTorchOn ? 'brightness(1.15)' : undefined }}
    />
  );
}
