import { useQueries } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  getAutoCaptureStatus,
  getSteadyProgress,
  trackSteadyPage,
  type AutoCaptureStatus,
  type SteadyPage,
} from '../../core/capture/auto-capture';
import { readThumbnailSignature } from '../../core/capture/thumbnail-signature';
import type { Page } from '../../core/documents/page';
import type { DetectedPage } from '../../core/edges/analyze-frame';
import type { PageSignature } from '../../core/edges/page-signature';
import { useVault } from '../../state/vault-context';
import { FRAME_ANIMATION } from './frame-animation';

interface AutoCapture {
  readonly status: AutoCaptureStatus;
  /** The elapsed fraction of the wait before an automatic photo. */
  readonly progress: SharedValue<number>;
  /** Advances by one frame and returns the new status. It is never `ready` unless `isEnabled`. */
  readonly trackPage: (page: DetectedPage | null, isEnabled: boolean) => AutoCaptureStatus;
  /** Runs `capture`, and remembers the page that was in view if it succeeds. */
  readonly recordCapture: (capture: () => Promise<void>) => Promise<void>;
}

/** Follows the page in view, which is never `ready` if it is one of `storedPages`. Only a new status causes a render. */
export function useAutoCapture(storedPages: readonly Page[]): AutoCapture {
  const vault = useVault();
  const thumbnailHashes = new Set(storedPages.map(({ blobs }) => blobs.thumbnail.hash));
  const storedSignatures = useQueries({
    queries: [...thumbnailHashes].map((hash) => ({
      queryKey: ['thumbnailSignature', hash],
      queryFn: () => readThumbnailSignature(vault, hash),
    })),
  })
    .map(({ data }) => data)
    .filter((signature) => signature !== undefined);
  // A frame's signature matches later frames even if the stored page was cropped differently.
  const frameSignaturesRef = useRef<PageSignature[]>([]);
  const lastCapturedPageRef = useRef<DetectedPage | null>(null);
  const steadyPageRef = useRef<SteadyPage | null>(null);
  const [status, setStatus] = useState<AutoCaptureStatus>('searching');
  const progress = useSharedValue(0);

  return {
    status,
    progress,
    trackPage(page, isEnabled) {
      const steadyPage = trackSteadyPage(steadyPageRef.current, page, {
        nowMs: vault.ports.clock.getElapsedMs(),
        isEnabled,
        capturedSignatures: [...storedSignatures, ...frameSignaturesRef.current],
        lastCapturedPage: lastCapturedPageRef.current,
      });
      const nextStatus = getAutoCaptureStatus(steadyPage);
      steadyPageRef.current = steadyPage;
      if (nextStatus === 'captured') lastCapturedPageRef.current = steadyPage;
      progress.set(withTiming(getSteadyProgress(steadyPage), FRAME_ANIMATION));
      setStatus(nextStatus);
      return nextStatus;
    },
    async recordCapture(capture) {
      const steadyPage = steadyPageRef.current;
      await capture();
      if (steadyPage === null) return;
      frameSignaturesRef.current.push(steadyPage.signature);
      lastCapturedPageRef.current = steadyPage;
    },
  };
}
