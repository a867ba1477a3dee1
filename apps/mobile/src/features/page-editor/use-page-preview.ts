import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';

import {
  addRotations,
  areEditsEqual,
  type PageFilter,
  type Rotation,
} from '../../core/documents/page';
import type { Size } from '../../core/geometry/shapes';
import { renderFilterVariants, renderPageImage } from '../../core/imaging/render-page';
import type { DraftPage } from '../../core/scanning/draft-pages';
import { readSource } from '../../core/scanning/page-source';
import { createJpegDataUri, useBlobImage } from '../../state/use-blob-image';
import { useVault } from '../../state/vault-context';

const VARIANT_LONG_EDGE_PX = 320;
const PREVIEW_LONG_EDGE_PX = 1100;
/** Rendering blocks the JavaScript thread, so it waits for the screen to settle after a tap or swipe. */
const RENDER_DELAY_MS = 150;
const CACHE_DURATION_MS = 60_000;
const INVERSE_ROTATIONS = { 0: 0, 90: 270, 180: 180, 270: 90 } as const;

const runExclusively = pLimit(1);

/** An image of `size` that shows the edited page once it is turned by `rotation`. */
export interface PagePreview {
  readonly uri: string | undefined;
  readonly size: Size;
  readonly rotation: Rotation;
}

/** Renders from the page's source and corners. A rendering that is no longer on screen is skipped. */
function useSourceRendering<Result>(
  page: DraftPage,
  { name, isEnabled }: { readonly name: string; readonly isEnabled: boolean },
  renderSource: (sourceBytes: Uint8Array) => Result,
): UseQueryResult<Result | null> {
  const vault = useVault();
  return useQuery({
    queryKey: ['sourceRendering', page.blobs.source.hash, page.edits.corners, name],
    enabled: isEnabled,
    gcTime: CACHE_DURATION_MS,
    async queryFn({ signal }) {
      await new Promise<void>((resolve) => vault.ports.clock.startTimer(resolve, RENDER_DELAY_MS));
      return runExclusively(async () =>
        signal.aborted ? null : renderSource(await readSource(vault, page)),
      );
    },
  });
}

/** Returns a small preview of the page with `filter`. One rendering serves all the filters. */
export function useFilterPreview(
  page: DraftPage,
  filter: PageFilter,
  isEnabled = true,
): PagePreview | null {
  const { skia, base64Encoder } = useVault().ports;
  const { corners, rotation } = page.edits;
  const { data } = useSourceRendering(page, { name: 'variants', isEnabled }, (sourceBytes) =>
    renderFilterVariants(skia, sourceBytes, corners, VARIANT_LONG_EDGE_PX).map((image) => ({
      filter: image.filter,
      uri: createJpegDataUri(base64Encoder, image.bytes),
      size: { width: image.width, height: image.height },
    })),
  );
  const variant = data?.find((candidate) => candidate.filter === filter);
  return variant === undefined ? null : { ...variant, rotation };
}

/** Returns whether the stored blobs show the page's edits, apart from a rotation that a view can apply. */
function isStoredImageCurrent(page: DraftPage): boolean {
  return areEditsEqual(page, { ...page.edits, rotation: page.rotation });
}

function getStoredPreview(page: DraftPage, uri: string | undefined): PagePreview {
  const size = { width: page.width, height: page.height };
  return {
    uri,
    size,
    rotation: addRotations(page.edits.rotation, INVERSE_ROTATIONS[page.rotation]),
  };
}

/** Returns a small preview. It is the stored thumbnail until a changed crop or filter is rendered. */
export function useSmallPreview(page: DraftPage, canRender = true): PagePreview {
  const isCurrent = isStoredImageCurrent(page);
  const thumbnail = useBlobImage('thumbnail', page.blobs.thumbnail.hash);
  const variant = useFilterPreview(page, page.edits.filter, canRender && !isCurrent);
  return isCurrent || variant === null ? getStoredPreview(page, thumbnail.uri) : variant;
}

/** Returns a preview at screen resolution, or `null` while it renders. */
export function useLargePreview(page: DraftPage): {
  preview: PagePreview | null;
  isDamaged: boolean;
} {
  const { skia, base64Encoder } = useVault().ports;
  const { edits } = page;
  const isCurrent = isStoredImageCurrent(page);
  const storedImage = useBlobImage('image', page.blobs.image.hash);
  const { data, isError } = useSourceRendering(
    page,
    { name: edits.filter, isEnabled: !isCurrent },
    (sourceBytes) => {
      const { bytes, ...size } = renderPageImage(
        skia,
        sourceBytes,
        { ...edits, rotation: 0 },
        PREVIEW_LONG_EDGE_PX,
      );
      return { size, uri: createJpegDataUri(base64Encoder, bytes) };
    },
  );
  if (isCurrent)
    return { preview: getStoredPreview(page, storedImage.uri), isDamaged: storedImage.isError };
  return { preview: data ? { ...data, rotation: edits.rotation } : null, isDamaged: isError };
}
