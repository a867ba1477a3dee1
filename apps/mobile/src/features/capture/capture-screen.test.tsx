import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { loadNodeSkia } from '../../../test/node/node-skia';
import { createTestDevice, renderRoute } from '../../../test/render-route';
import { pressButton } from '../../../test/screen-queries';
import { ANGLED_PAGE_CORNERS, renderFrame } from '../../../test/synthetic-frames';
import { encodeFrameAsPhoto } from '../../../test/synthetic-photos';
import { insertPage } from '../../core/documents/page-repository';
import { analyzeFrame } from '../../core/edges/analyze-frame';
import { addPhotoPage } from '../../core/scanning/add-page';
import { listDraftPages } from '../../core/scanning/draft-pages';
import { createDraft, findDraft } from '../../core/scanning/drafts';

const frame = renderFrame([{ corners: ANGLED_PAGE_CORNERS, textSeed: 1 }]);
const analysis = analyzeFrame(frame);
let jpegBytes;
let platform;
let vault;

beforeAll(async () => {
  jpegBytes = encodeFrameAsPhoto(await loadNodeSkia(), frame);
});

beforeEach(async () => {
  ({ platform, vault } = await createTestDevice());
  platform.camera.photo = { jpegBytes, rotation: 0 };
  platform.camera.permission.status = 'granted';
});

function renderCapture(params = {}) {
  return renderRoute({ platform, vault }, 'Capture', params);
}

async function renderReadyCapture(params) {
  await renderCapture(params);
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await screen.findByRole('button', { name: 'Auto capture on' });
}

async function createDraftWithPages(pageCount) {
  const draftId = await createDraft(vault);
  await addPhotoPage(vault, { draftId, imageBytes: jpegBytes, origin: 'camera' });
  const [page] = await listDraftPages(vault.database, draftId);
  await vault.runTransaction(async (transaction) => {
    for (let index = 1; index < pageCount; index++)
      await insertPage(transaction, { draftId }, { ...page, id: `copy-${index}`, index });
  });
  return draftId;
}

async function pressShutter() {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

function holdPageStill(durationMs) {
  return act(async () => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      platform.clock.advanceTime(100);
      platform.camera.emitFrame(analysis);
    }
  });
}

describe('shutter', () => {
  test('adds a page for each photo', async () => {
    await renderCapture();

    await pressShutter();
    await pressShutter();

    await screen.findByRole('button', { name: 'Done', disabled: false });
    expect(await screen.findByText('2 of 50 pages')).toBeOnTheScreen();
    expect(platform.haptics.playedFeedback).toEqual(['capture', 'capture']);
  });

  test('stops at 50 pages', async () => {
    await renderCapture({ draftId: await createDraftWithPages(50) });

    await screen.findByText('This scan is full. Tap Done');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('says so when a photo fails', async () => {
    platform.camera.photo = null;
    await renderCapture();

    await pressShutter();

    expect(await screen.findByRole('alert')).toHaveTextContent(/That page wasn’t saved/);
  });

  test('a retake replaces the page in its position', async () => {
    const draftId = await createDraftWithPages(3);
    await renderCapture({ draftId, replacedPageId: 'copy-1' });
    await screen.findByText('Retaking page 2');

    await pressShutter();
    await screen.findByRole('button', { name: 'Save' });

    const pages = await listDraftPages(vault.database, draftId);
    expect(pages.map(({ id }) => id.startsWith('copy'))).toEqual([false, false, true]);
  });

  test('ID card mode takes the front and the back, then opens the editor', async () => {
    await renderCapture();
    fireEvent.press(await screen.findByRole('radio', { name: 'ID card' }));

    await screen.findByText('Front of the card');
    await pressShutter();
    await screen.findByText('Now the back of the card');
    await pressShutter();

    expect(await screen.findByRole('heading', { name: /Page \d of 2/ })).toBeOnTheScreen();
  });

  test('ID card mode continues with the back when its route is restored', async () => {
    await renderCapture({ isCardMode: true, hasCardFront: true });

    expect(await screen.findByText('Now the back of the card')).toBeOnTheScreen();
  });
});

describe('auto capture', () => {
  test('takes a steady page once', async () => {
    await renderReadyCapture();

    await holdPageStill(1500);
    await screen.findByRole('button', { name: 'Done', disabled: false });
    await holdPageStill(5000);

    expect(screen.getByText('Scanned. Show the next page')).toBeOnTheScreen();
    expect(screen.getByText('1 of 50 pages')).toBeOnTheScreen();
  });

  test('recognizes a page of a continued scan', async () => {
    await renderReadyCapture({ draftId: await createDraftWithPages(1) });

    await waitFor(() => {
      platform.camera.emitFrame(analysis);
      expect(screen.getByText('Scanned. Show the next page')).toBeOnTheScreen();
    });
  });

  test('takes nothing when it is turned off', async () => {
    await renderReadyCapture();
    await pressButton('Auto capture on');
    await screen.findByRole('button', { name: 'Auto capture off' });

    await holdPageStill(5000);

    expect(screen.getByText('Tap the shutter to scan')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('turns the torch on', async () => {
    await renderCapture();

    await pressButton('Turn torch on');

    expect(platform.camera.isTorchOn).toBe(true);
  });

  test('focuses on a tap', async () => {
    await renderReadyCapture();

    const point = { x: 120, y: 200 };

    await act(async () =>
      fireGestureHandler(getByGestureTestId('focus'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, ...point },
      ]),
    );

    expect(platform.camera.focusPoints).toEqual([point]);
  });

  test('stops in the background', async () => {
    await renderReadyCapture();

    await act(async () => platform.appLifecycle.setState('background'));

    expect(platform.camera.isActive).toBe(false);
  });

  test('offers the system settings when access is refused', async () => {
    Object.assign(platform.camera.permission, { status: 'undetermined', promptResult: 'denied' });
    const openSystemSettings = jest.spyOn(platform.appLifecycle, 'openSystemSettings');
    await renderCapture();

    await pressButton('Open Settings');

    await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
  });

  test('starts when access is granted in the system settings', async () => {
    platform.camera.permission.status = 'blocked';
    await renderCapture();
    await screen.findByText('Camera access is off');

    platform.camera.permission.status = 'granted';
    await act(async () => platform.appLifecycle.setState('background'));
    await act(async () => platform.appLifecycle.setState('active'));

    expect(
      await screen.findByRole('button', { name: 'Take photo', disabled: false }),
    ).toBeOnTheScreen();
  });

  test('offers both imports when there is none', async () => {
    platform.camera.failure = 'unavailable';
    await renderCapture();

    await screen.findByText('No camera found');

    expect(screen.getAllByRole('button', { name: /^Import (photos|files)$/ })).toHaveLength(2);
  });

  test('restarts after an error', async () => {
    platform.camera.failure = 'failed';
    await renderCapture();
    await screen.findByText('The camera stopped');

    platform.camera.failure = null;
    await pressButton('Try again');

    expect(
      await screen.findByRole('button', { name: 'Take photo', disabled: false }),
    ).toBeOnTheScreen();
  });
});

test('warns when less than 100 MB is free', async () => {
  jest.spyOn(platform.fileStore, 'getFreeByteCount').mockResolvedValue(99_000_000);

  await renderCapture();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Less than 100 MB/);
});

describe('closing', () => {
  test('asks before it discards pages', async () => {
    const draftId = await createDraftWithPages(2);
    await renderCapture({ draftId });

    await pressButton('Close');

    await screen.findByText('The 2 pages you scanned will be deleted.');
    expect(await findDraft(vault.database, draftId)).not.toBeNull();
  });

  test('deletes the draft after the confirmation', async () => {
    const draftId = await createDraftWithPages(1);
    await renderCapture({ draftId });

    await pressButton('Close');
    await pressButton('Discard scan');

    await screen.findByRole('heading', { name: 'Home' });
    expect(await findDraft(vault.database, draftId)).toBeNull();
  });
});
