import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useObserved } from '../../hooks/useObserved';
import type { Stroke } from '../../services/designs/design';
import { cardPicture } from '../../services/designs/drawCard';
import { extended, toCardPoint } from '../../services/designs/strokes';
import type { Point, Size } from '../../services/looks/geometry';
import { createObservable } from '../../services/observable';
import { Painting } from '../looks/Painting';
import type { Drawing } from './useDrawing';

interface Props {
  size: Size;
  cardSize: Size;
  /** The latest strokes, which the card beneath does not show yet. */
  strokes: Stroke[];
  drawing: Drawing;
}

/** A clear sheet over the card, which follows the finger. */
export function DrawingPad({ size, cardSize, strokes, drawing }: Props) {
  const { brush, hasRoom, add } = drawing;
  // Touches come faster than renders, so the trail cannot be React state.
  const [trail] = useState(() => createObservable<Point[]>([]));
  const points = useObserved(trail);

  function follow(touch: { x: number; y: number }) {
    trail.set(extended(trail.get(), toCardPoint(touch, size, cardSize)));
  }

  function lift() {
    if (trail.get().length > 0) add({ ...brush, points: trail.get() });
    trail.set([]);
  }

  const pen = Gesture.Pan()
    .runOnJS(true)
    .enabled(hasRoom)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize(lift);
  const shown = points.length > 0 ? [...strokes, { ...brush, points }] : strokes;

  return (
    <GestureDetector gesture={pen}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Painting size={size} layers={[cardPicture([], shown, size)]} />
      </View>
    </GestureDetector>
  );
}
