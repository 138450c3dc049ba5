import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { View } from 'react-native';

import type { Size } from '../../services/looks/geometry';

interface Props {
  size: Size;
  /** From the bottom layer up. */
  layers: (SkPicture | null)[];
  /** What is written on it. A canvas has no text for a screen reader to find. */
  label?: string;
  /** Set on a canvas that view-shot captures: in a browser any other comes out blank. */
  isCaptured?: boolean;
}

export function Painting({ size, layers, label, isCaptured }: Props) {
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : {})} style={size}>
      <Canvas
        colorSpace="srgb"
        __destroyWebGLContextAfterRender={isCaptured}
        style={{ ...size, pointerEvents: 'none' }}
      >
        {layers.map((layer, index) => layer && <Picture key={index} picture={layer} />)}
      </Canvas>
    </View>
  );
}
