import type { SkPicture } from '@shopify/react-native-skia';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../services/looks/geometry';
import { Painting } from '../looks/Painting';

export interface CaptureJob {
  size: Size;
  picture: SkPicture;
  onReady(view: View | null): void;
}

/** The card at its full size, hidden behind the screen for as long as it takes to capture. */
export function CaptureStage({ size, picture, onReady }: CaptureJob) {
  const view = useRef<View>(null);
  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      onLayout={() => onReady(view.current)}
      style={[styles.stage, size]}
    >
      <Painting isCaptured size={size} layers={[picture]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', top: 0, start: 0, pointerEvents: 'none' },
});
