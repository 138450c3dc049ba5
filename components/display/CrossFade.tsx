import { Canvas, Group, Paint, Picture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import type { Size } from '../../services/looks/geometry';

const FADE = { duration: 700, reduceMotion: ReduceMotion.System };
/** The old verse is half gone before the new one shows, so the two never tangle. */
const HEAD_START_MS = 300;

function Fading({ picture, isLeaving }: { picture: SkPicture; isLeaving: boolean }) {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(
      isLeaving
        ? withTiming(0, FADE)
        : withDelay(HEAD_START_MS, withTiming(1, FADE), ReduceMotion.System),
    );
  }, [opacity, isLeaving]);

  // A picture takes no paint, so it can only fade as a layer.
  return (
    <Group layer={<Paint opacity={opacity} />}>
      <Picture picture={picture} />
    </Group>
  );
}

interface Props {
  size: Size;
  /** A new subject fades in. A new picture of the same one, as after a turn, just replaces it. */
  subject: unknown;
  picture: SkPicture;
}

export function CrossFade({ size, subject, picture }: Props) {
  const [layers, setLayers] = useState([{ id: 0, subject, picture }]);
  const [current] = layers;
  if (current.subject !== subject) setLayers([{ id: current.id + 1, subject, picture }, current]);
  else if (current.picture !== picture) setLayers([{ ...current, picture }]);

  return (
    <Canvas colorSpace="srgb" style={{ ...size, position: 'absolute' }}>
      {layers.map((layer) => (
        <Fading key={layer.id} picture={layer.picture} isLeaving={layer !== current} />
      ))}
    </Canvas>
  );
}
