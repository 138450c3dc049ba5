import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON } from '../../constants/strings/common';
import { backdropPicture, versePicture } from '../../services/looks/draw/pictures';
import type { Size } from '../../services/looks/geometry';
import type { Look } from '../../services/looks/look';
import { readingOf, type PoetsVerse } from '../../services/looks/type/passage';
import { Painting } from '../looks/Painting';
import { useLookAssets } from '../looks/useLookAssets';
import { useStage } from '../looks/useStage';
import { Notice } from '../ui/Notice';
import { CrossFade } from './CrossFade';

interface Props extends Size {
  look: Look;
  verse: PoetsVerse | null;
}

/** The whole screen in a look. The verse has a canvas of its own, so a fade redraws nothing else. */
export function VerseWall({ look, verse, width, height }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { type, photo, fault } = useLookAssets(look);
  const stage = useStage(look, width, height, Math.max(left, right), Math.max(top, bottom));
  const backdrop = backdropPicture(stage, photo);
  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={verse ? readingOf({ verses: [verse], poet: verse.poet }) : COMMON.loading}
      style={[StyleSheet.absoluteFill, { backgroundColor: stage.inks.ground }]}
    >
      <Painting size={stage.surface} layers={[backdrop]} />
      {verse && type && (
        <CrossFade
          size={stage.surface}
          subject={verse}
          picture={versePicture(stage, verse, type)}
        />
      )}
      {fault && !type && (
        <View style={styles.fault}>
          <Notice tone="error" message={fault} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fault: { position: 'absolute', top: '45%', alignSelf: 'center', width: '80%' },
});
