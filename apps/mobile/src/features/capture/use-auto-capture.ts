import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  getAutoCaptureStatus,
  getSteadyProgress,
  trackSteadyPage,
  type AutoCaptureStatus,
  type SteadyPage,
} from '../../core/capture/auto-capture';
import { readDraftSignatures } from '../../core/capture/draft-signatures';
import type { DetectedPage } from '../../core/edges/analyze-frame';
import type { PageSignature } from '../../core/edges/page-signature';
import type { StackRoutes } from '../../state/routes/routes';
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

/** Follows the page in view. Frames cause a render only when the status changes. */
export function useAutoCapture(params: StackRoutes['Capture']): AutoCapture {
  const vault = useVault();
  const [{ draftId, replacedPageId }] = useState(params);
  const storedSignatures = useQuery({
    queryKey: ['draftSignatures', draftId, replacedPageId],
    queryFn: async () =>
      draftId === undefined ? [] : readDraftSignatures(vault, draftId, replacedPageId),
  });
  const newSignaturesRef = useRef<PageSignature[]>([]);
  const steadyPageRef = useRef<SteadyPage | null>(null);
  const [status, setStatus] = useState<AutoCaptureStatus>('searching');
  const progress = useSharedValue(0);

  return {
    status,
    progress,
    trackPage(page, isEnabled) {
      const steadyPage = trackSteadyPage(steadyPageRef.current, page, {
        nowMs: vault.ports.clock.getElapsedMs(),
        isEnabled: isEnabled && !storedSignatures.isPending,
        capturedSignatures: [...(storedSignatures.data ?? []), ...newSignaturesRef.current],
      });
      const nextStatus = getAutoCaptureStatus(steadyPage);
      steadyPageRef.current = steadyPage;
      progress.set(withTiming(getSteadyProgress(steadyPage), FRAME_ANIMATION));
      setStatus(nextStatus);
      return nextStatus;
    },
    async recordCapture(capture) {
      const steadyPage = steadyPageRef.current;
      await capture();
      if (steadyPage !== null) newSignaturesRef.current.push(steadyPage.signature);
    },
  };
}
