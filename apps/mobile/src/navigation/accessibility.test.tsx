import { act, screen } from '@testing-library/react-native';

import { listControlViolations } from '../../test/control-audit';
import { createTestDevice, renderRoute } from '../../test/render-route';
import { renderFrame } from '../../test/synthetic-frames';
import { encodeFrameAsPhoto } from '../../test/synthetic-photos';
import { addTestDocument } from '../../test/test-documents';
import { setDocumentsStarred } from '../core/library/document-actions';
import { createFolder } from '../core/library/folders';
import { trashDocuments } from '../core/library/trash';
import { addPhotoPage } from '../core/scanning/add-page';
import { createDraft } from '../core/scanning/drafts';

let device;
let documentId;
let draftId;

beforeAll(async () => {
  device = await createTestDevice();
  const { vault, platform } = device;
  platform.camera.permission.status = 'granted';
  documentId = await addTestDocument(vault, {
    title: 'Passport',
    folderId: await createFolder(vault, 'Holidays'),
    tags: ['family'],
    docNumber: 'L898902C3',
    expiryDate: '2027-02-01',
    pageTexts: ['first', 'second'],
  });
  await setDocumentsStarred(vault, [documentId], true);
  await trashDocuments(vault, [await addTestDocument(vault, { title: 'Receipt' })]);
  draftId = await createDraft(vault);
  const imageBytes = encodeFrameAsPhoto(platform.skia, renderFrame([]));
  await addPhotoPage(vault, { draftId, imageBytes, origin: 'camera' });
});

// `loadedText` appears once the route has read its data.
test.each([
  ['Home', 'Tabs', () => ({ screen: 'Home' }), 'Expiring soon'],
  ['Library', 'Tabs', () => ({ screen: 'Library' }), 'Holidays'],
  ['Search', 'Tabs', () => ({ screen: 'Search' }), 'Browse by type'],
  ['Settings', 'Tabs', () => ({ screen: 'Settings' }), 'Reminder defaults'],
  ['the camera', 'Capture', () => ({ draftId }), 'ID card'],
  ['the page editor', 'PageEditor', () => ({ draftId }), 'Rotate'],
  ['Details', 'Details', () => ({ documentId }), 'Issue date'],
  ['a document', 'Document', () => ({ documentId }), 'L898902C3'],
  ['the reminder editor', 'ReminderEditor', () => ({ documentId }), 'Renewal'],
  ['the export sheet', 'Export', () => ({ documentIds: [documentId] }), 'JPEG'],
  ['Trash', 'Trash', () => undefined, 'Receipt'],
])(
  'each control in %s has a role, a label and a full touch target',
  async (_title, routeName, getParams, loadedText) => {
    await renderRoute(device, routeName, getParams());
    await screen.findAllByText(loadedText);
    // FlashList finishes loading in the next frame.
    await act(() => new Promise(requestAnimationFrame));

    expect(listControlViolations()).toEqual([]);
  },
);
