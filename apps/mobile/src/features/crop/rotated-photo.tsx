import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UncachedImage } from '../../components/blob-image';
import type { Rotation } from '../../core/documents/page';
import type { Size } from '../../core/geometry/shapes';
import { rotateSize } from '../../core/imaging/image-size';

export interface Photo {
  readonly uri: string;
  readonly rotation: Rotation;
}

interface RotatedPhotoProps extends Size {
  readonly photo: Photo;
  readonly label?: string;
}

/** Shows a source image the way up that its page has. `width` and `height` apply after the rotation. */
export function RotatedPhoto({ photo, label, width, height }: RotatedPhotoProps): ReactNode {
  const { uri, rotation } = photo;
  return (
    <View style={[styles.frame, { width, height }]}>
      <View
        style={[
          rotateSize({ width, height }, rotation),
          { transform: [{ rotate: `${rotation}deg` }] },
        ]}
      >
        <UncachedImage
          uri={uri}
          accessibilityLabel={label}
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
