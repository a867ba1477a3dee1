import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestDevice, renderRoute } from '../../../test/render-route';
import { ANGLED_PAGE_CORNERS, createCorners, renderFrame } from '../../../test/synthetic-frames';
import { encodeFrameAsPhoto } from '../../../test/synthetic-photos';
import { copyToWorkletRuntime } from '../../../test/worklet-runtime';
import { getHandlePoint, moveHandle } from '../../core/geometry/crop';
import { formatOutlinePath } from '../../core/geometry/outline-path';
import { getMaxCornerDistance } from '../../core/geometry/quadrilateral';
import { FULL_FRAME_CORNERS } from '../../core/geometry/shapes';
import { addPhotoPage } from '../../core/scanning/add-page';
import { editPages, findDraftPage } from '../../core/scanning/draft-pages';
import { createDraft } from '../../core/scanning/drafts';
import { spacing } from '../../ui/theme';

const PAGE_FRAME = renderFrame([{ corners: ANGLED_PAGE_CORNERS, textSeed: 1 }]);
const INITIAL_CORNERS = createCorners([0.1, 0.1], [0.9, 0.1], [0.9, 0.9], [0.1, 0.9]);
/** Shows an upright photo at 300 × 400 points. */
const CANVAS_LAYOUT = { width: 300 + 2 * spacing.lg, height: 400 + 2 * spacing.lg };

async function renderCrop({ frame = PAGE_FRAME, rotation = 0 } = {}) {
  const device = await createTestDevice();
  const { vault, platform } = device;
  const imageBytes = encodeFrameAsPhoto(platform.skia, frame);
  const pageId = await addPhotoPage(vault, {
    draftId: await createDraft(vault),
    imageBytes,
    origin: 'camera',
  });
  await editPages(vault, [pageId], { corners: INITIAL_CORNERS, rotation });
  await renderRoute(device, 'Crop', { pageId });
  fireEvent(await screen.findByTestId('crop-canvas'), 'layout', {
    nativeEvent: { layout: CANVAS_LAYOUT },
  });
  return { vault, pageId };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function performAction(handleName, actionName) {
  fireEvent(screen.getByRole('button', { name: handleName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function expectStoredCorners({ vault, pageId }, expected) {
  await screen.findByRole('heading', { name: 'Home' });
  const { edits } = await findDraftPage(vault.database, pageId);
  expect(getMaxCornerDistance(edits.corners, expected)).toBeLessThan(0.008);
}

test('stores a dragged corner', async () => {
  const crop = await renderCrop();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('corner-0'), [
      {},
      {},
      { translationX: 30, translationY: 80 },
    ]),
  );
  pressButton('Done');

  await expectStoredCorners(crop, createCorners([0.2, 0.3], [0.9, 0.1], [0.9, 0.9], [0.1, 0.9]));
});

test('moves an edge with an accessibility action', async () => {
  const crop = await renderCrop();

  performAction('Right edge', 'moveLeft');
  pressButton('Done');

  await expectStoredCorners(crop, createCorners([0.1, 0.1], [0.88, 0.1], [0.88, 0.9], [0.1, 0.9]));
});

test('moves the edges of a rotated page as they appear on screen', async () => {
  const crop = await renderCrop({ rotation: 90 });

  performAction('Top edge', 'moveDown');
  pressButton('Done');

  await expectStoredCorners(crop, createCorners([0.12, 0.1], [0.9, 0.1], [0.9, 0.9], [0.12, 0.9]));
});

test('Whole photo selects the full frame', async () => {
  const crop = await renderCrop();

  pressButton('Whole photo');
  pressButton('Done');

  await expectStoredCorners(crop, FULL_FRAME_CORNERS);
});

test('Find edges moves the corners onto the page', async () => {
  const crop = await renderCrop();

  pressButton('Find edges');
  await screen.findByRole('button', { name: 'Find edges', busy: false });
  pressButton('Done');

  await expectStoredCorners(crop, ANGLED_PAGE_CORNERS);
});

test('Find edges keeps the crop when the photo shows no page', async () => {
  const crop = await renderCrop({ frame: renderFrame([]) });

  pressButton('Find edges');
  await screen.findByText('No edges found. Drag the corners instead.');
  pressButton('Done');

  await expectStoredCorners(crop, INITIAL_CORNERS);
});

test('closing discards a changed crop after asking', async () => {
  const crop = await renderCrop();

  pressButton('Whole photo');
  pressButton('Close');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard changes' }));

  await expectStoredCorners(crop, INITIAL_CORNERS);
});

test('the geometry of a drag runs in a worklet runtime', () => {
  const handle = { kind: 'side', index: 0 };
  const rectangle = { x: 0, y: 0, width: 200, height: 200 };

  const corners = copyToWorkletRuntime(moveHandle)(
    FULL_FRAME_CORNERS,
    handle,
    { x: 0, y: 1 },
    rectangle,
  );

  expect(copyToWorkletRuntime(getHandlePoint)(corners, handle)).toEqual({ x: 0.5, y: 0.75 });
  expect(copyToWorkletRuntime(formatOutlinePath)(corners, rectangle)).toBe(
    'M0.0 150.0L200.0 150.0L200.0 200.0L0.0 200.0Z',
  );
});
