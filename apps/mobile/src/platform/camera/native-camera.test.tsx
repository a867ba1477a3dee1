import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Skia } from '@shopify/react-native-skia';
import { act, renderAsync } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { createRef, useEffect } from 'react';
import { Platform } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useFrameOutput,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { loadNodeSkia } from '../../../test/node/node-skia';
import { ANGLED_PAGE_CORNERS, renderFrame } from '../../../test/synthetic-frames';
import { copyToWorkletRuntime } from '../../../test/worklet-runtime';
import { analyzeFrame } from '../../core/edges/analyze-frame';
import { getMaxCornerDistance } from '../../core/geometry/quadrilateral';
import { readImageSize } from '../../core/imaging/image-header';
import { createNativeCamera } from './native-camera';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: (initialValue) => {
    let value = initialValue;
    return { getBlocking: () => value, setBlocking: (nextValue) => (value = nextValue) };
  },
}));

const BACK_CAMERA = { hasTorch: true, supportsFocusMetering: true };
const lumaImage = renderFrame([{ corners: ANGLED_PAGE_CORNERS, textSeed: 1 }], { rowPadding: 32 });

function createFrame() {
  const { pixels, width, height, bytesPerRow } = lumaImage;
  const plane = { width: bytesPerRow, bytesPerRow, getPixelBuffer: () => pixels.buffer };
  return { width, height, getPlanes: () => [plane], dispose: jest.fn() };
}

function createPhoto(fileName, orientation) {
  const bytes = new Uint8Array(
    readFileSync(join(__dirname, '../../../test/fixtures/imports', fileName)),
  );
  return {
    ...readImageSize(bytes),
    orientation,
    getFileDataAsync: async () => bytes.buffer,
    dispose: jest.fn(() => bytes.fill(0)),
  };
}

async function renderCamera(props = {}) {
  const { CameraView } = createNativeCamera();
  const ref = createRef();
  const listeners = { onReady: jest.fn(), onFrameAnalyzed: jest.fn(), onFailure: jest.fn() };
  await renderAsync(<CameraView ref={ref} isActive isTorchOn={false} {...listeners} {...props} />);
  return { ...listeners, getHandle: () => ref.current };
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function startSession() {
  const nativeCamera = {
    focusTo: jest.fn().mockResolvedValue(),
    controller: { setTorchMode: jest.fn().mockResolvedValue() },
  };
  getCameraProps().ref.current = nativeCamera;
  void act(() => getCameraProps().onStarted());
  return nativeCamera;
}

function sendFrames(frames) {
  return act(async () => frames.forEach((frame) => useFrameOutput.mock.lastCall[0].onFrame(frame)));
}

async function takePhoto(photo) {
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  const { getHandle } = await renderCamera();
  return act(() => getHandle().takePhoto());
}

beforeAll(async () => Object.assign(Skia, await loadNodeSkia()));
beforeEach(() => getDefaultCameraDevice.mockResolvedValue(BACK_CAMERA));

describe('permission', () => {
  test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
  ])('reports %s as %s', async (nativeStatus, expected) => {
    VisionCamera.cameraPermissionStatus = nativeStatus;

    expect(await createNativeCamera().permission.getStatus()).toBe(expected);
  });

  test('reports a refusal that Android would ask about again as denied', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';

    expect(await createNativeCamera().permission.requestAccess()).toBe('denied');
  });
});

describe('session', () => {
  test('is unavailable without a back camera', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    expect((await renderCamera()).onFailure).toHaveBeenCalledWith('unavailable');
  });

  test('fails when the cameras cannot be listed', async () => {
    getDefaultCameraDevice.mockRejectedValue(new Error('CameraX failed to initialize'));

    expect((await renderCamera()).onFailure).toHaveBeenCalledWith('failed');
  });

  test('fails on a session error', async () => {
    const { onFailure } = await renderCamera();

    getCameraProps().onError(new Error('The camera is disabled'));

    expect(onFailure).toHaveBeenCalledWith('failed');
  });

  test('is ready when the session starts', async () => {
    const { onReady } = await renderCamera();

    startSession();

    expect(onReady.mock.calls).toEqual([[{ hasTorch: true }]]);
  });

  test('turns the torch on once the session runs', async () => {
    await renderCamera({ isTorchOn: true });

    expect(startSession().controller.setTorchMode).toHaveBeenCalledWith('on');
  });

  test('never sets a torch that the camera lacks', async () => {
    getDefaultCameraDevice.mockResolvedValue({ ...BACK_CAMERA, hasTorch: false });
    await renderCamera();

    expect(startSession().controller.setTorchMode).not.toHaveBeenCalled();
  });

  test('focuses on a point of the view', async () => {
    const { getHandle } = await renderCamera();
    const { focusTo } = startSession();

    getHandle().focusAtPoint({ x: 10, y: 20 });

    expect(focusTo).toHaveBeenCalledWith({ x: 10, y: 20 });
  });
});

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('fails when an interruption lasts 3 s', async () => {
    const { onFailure } = await renderCamera();

    await act(async () => getCameraProps().onInterruptionStarted('unknown'));
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(onFailure).toHaveBeenCalledWith('failed');
  });

  test('tolerates a brief interruption', async () => {
    const { onFailure } = await renderCamera();

    await act(async () => getCameraProps().onInterruptionStarted('unknown'));
    await act(async () => getCameraProps().onInterruptionEnded());
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(onFailure).not.toHaveBeenCalled();
  });

  test('lets the screen sleep after a minute without a photo', async () => {
    const releaseWakeLock = jest.fn();
    useKeepAwake.mockImplementation(function useWakeLock() {
      useEffect(() => releaseWakeLock, []);
    });
    await renderCamera();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

describe('frames', () => {
  test('the detector gives the same result in a worklet runtime', () => {
    const workletAnalysis = copyToWorkletRuntime(analyzeFrame)(lumaImage);

    // toEqual rejects typed arrays whose constructors belong to different runtimes.
    expect(JSON.stringify(workletAnalysis)).toBe(JSON.stringify(analyzeFrame(lumaImage)));
  });

  test('finds the page in a luma plane with padded rows', async () => {
    const { onFrameAnalyzed } = await renderCamera();

    await sendFrames([createFrame()]);

    const [{ page }] = onFrameAnalyzed.mock.lastCall;
    expect(getMaxCornerDistance(page.corners, ANGLED_PAGE_CORNERS)).toBeLessThan(0.01);
  });

  test('drops the frames that arrive while a result is undelivered', async () => {
    const { onFrameAnalyzed } = await renderCamera();

    await sendFrames([createFrame(), createFrame(), createFrame()]);
    await sendFrames([createFrame()]);

    expect(onFrameAnalyzed).toHaveBeenCalledTimes(2);
  });

  test('disposes analysed and dropped frames', async () => {
    await renderCamera();
    const frames = [createFrame(), createFrame()];

    await sendFrames(frames);

    expect(frames.map(({ dispose }) => dispose.mock.calls.length)).toEqual([1, 1]);
  });
});

describe('photos', () => {
  test('keeps the bytes after the photo is disposed', async () => {
    const photo = createPhoto('exif-1.jpg', 'up');

    const { jpegBytes } = await takePhoto(photo);

    expect(photo.dispose).toHaveBeenCalled();
    expect([...jpegBytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test('adds no rotation that the EXIF data already has', async () => {
    expect((await takePhoto(createPhoto('exif-6.jpg', 'left'))).rotation).toBe(0);
  });

  test.each([
    ['left', 90],
    ['right', 270],
  ])(
    'turns an Android photo facing %s without EXIF orientation by %i°',
    async (orientation, degrees) => {
      const { rotation } = await takePhoto(createPhoto('exif-1.jpg', orientation));

      expect(rotation).toBe(Platform.OS === 'android' ? degrees : 0);
    },
  );
});
