import type { SkImage } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizeOf } from '../../services/looks/draw/skia';
import { clamp, type Size } from '../../services/looks/geometry';
import { MAX_ZOOM } from '../../services/looks/look';
import { dragPhoto } from '../../services/looks/photoPlacement';
import type { LookEditor } from './useLookEditor';

interface Props {
  image: SkImage;
  size: Size;
  onAdjust: LookEditor['adjustPhoto'];
}

/** Lies over a preview, so that its photo can be dragged and pinched. */
export function PhotoDrag({ image, size, onAdjust }: Props) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      onAdjust((photo) => dragPhoto(photo, [changeX, changeY], sizeOf(image), size)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      onAdjust((photo) => ({ ...photo, zoom: clamp(photo.zoom * scaleChange, 1, MAX_ZOOM) })),
    );
  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
