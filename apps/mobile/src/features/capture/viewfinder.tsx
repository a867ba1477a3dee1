import { useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DetectedPage } from '../../core/edges/analyze-frame';
import type { CameraHandle } from '../../core/ports/camera';
import { usePlatform } from '../../state/platform-context';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { FocusLayer } from './focus-layer';
import { LiveOutline, type LiveOutlineHandle } from './live-outline';
import type { CameraSession } from './use-camera-session';

interface ViewfinderProps {
  readonly cameraRef: RefObject<CameraHandle | null>;
  readonly viewProps: NonNullable<CameraSession['viewProps']>;
  /** Which side of an ID card to show. */
  readonly prompt: string | null;
  readonly hint: string;
  readonly isCapturing: boolean;
  readonly onPageDetected: (page: DetectedPage | null) => void;
}

export function Viewfinder({
  cameraRef,
  viewProps,
  prompt,
  hint,
  isCapturing,
  onPageDetected,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { CameraView } = usePlatform().camera;
  const outlineRef = useRef<LiveOutlineHandle>(null);

  useAnnouncement(hint);

  return (
    <View style={styles.viewfinder}>
      <CameraView
        {...viewProps}
        ref={cameraRef}
        onFrameAnalyzed={(analysis) => {
          outlineRef.current?.showFrame(analysis);
          onPageDetected(analysis.page);
        }}
      />
      <LiveOutline ref={outlineRef} />
      {isCapturing && <View style={[StyleSheet.absoluteFill, styles.dimming]} />}
      <FocusLayer onFocus={(viewPoint) => cameraRef.current?.focusAtPoint(viewPoint)} />
      {prompt !== null && (
        <View style={[styles.pill, styles.prompt]}>
          <Text variant="chip" color="onControl" align="center">
            {prompt}
          </Text>
        </View>
      )}
      <View style={[styles.pill, styles.hint]}>
        <Text variant="chip" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: { flex: 1, overflow: 'hidden' },
  dimming: { backgroundColor: colors.page, opacity: 0.4 },
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
  prompt: { top: spacing.md, backgroundColor: colors.control },
  hint: {
    bottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
