import type { CameraFailure } from '@paperlatch/mobile/src/core/ports/camera';
import { create } from 'zustand';

/** The photos in `public/samples`, grouped by document. */
export const SAMPLE_DOCUMENTS = [
  ['insurance-1.jpg', 'insurance-2.jpg', 'insurance-3.jpg'],
  ['passport.jpg'],
  ['receipt.jpg'],
  ['id-card-front.jpg', 'id-card-back.jpg'],
  ['warranty.jpg'],
] as const;

/** `sequence` turns the page after each photo, and shows the next document in the next scan. */
export type CameraScene = 'sequence' | 'empty' | CameraFailure | `${string}.jpg`;

interface CameraSceneState {
  readonly scene: CameraScene;
  readonly documentIndex: number;
  /** The number of photos taken of the current document. */
  readonly photoCount: number;
}

export const useCameraScene = create<CameraSceneState>(() => ({
  scene: 'sequence',
  documentIndex: 0,
  photoCount: 0,
}));

export function setCameraScene(scene: CameraScene): void {
  useCameraScene.setState({ scene, photoCount: 0 });
}

function getDocumentPages(documentIndex: number): readonly string[] {
  return SAMPLE_DOCUMENTS[documentIndex % SAMPLE_DOCUMENTS.length]!;
}

/** Returns the file name of the sample in front of the camera, if there is one. */
export function getVisibleSample({
  scene,
  documentIndex,
  photoCount,
}: CameraSceneState): string | undefined {
  if (scene !== 'sequence') return scene.endsWith('.jpg') ? scene : undefined;
  const pages = getDocumentPages(documentIndex);
  return pages[photoCount] ?? pages.at(-1);
}

export function advancePage(): void {
  useCameraScene.setState(({ photoCount }) => ({ photoCount: photoCount + 1 }));
}

/** Moves on to the next document if every page of the current one was photographed. */
export function advanceDocument(): void {
  const { documentIndex, photoCount } = useCameraScene.getState();
  if (photoCount < getDocumentPages(documentIndex).length) return;
  useCameraScene.setState({ documentIndex: documentIndex + 1, photoCount: 0 });
}
