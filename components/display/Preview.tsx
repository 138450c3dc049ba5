import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DISPLAY } from '../../constants/strings/display';
import { CENTRED, RADIUS, ROW, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { backdropPicture, versePicture } from '../../services/looks/draw/pictures';
import { readingOf, type PoetsVerse } from '../../services/looks/type/passage';
import { Painting } from '../looks/Painting';
import { PhotoDrag } from '../looks/PhotoDrag';
import type { LookAssets } from '../looks/useLookAssets';
import type { LookEditor } from '../looks/useLookEditor';
import { usePageRoom } from '../looks/usePageRoom';
import { useStage } from '../looks/useStage';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const SHARE_OF_HEIGHT = 0.28;

interface Props {
  editor: LookEditor;
  assets: LookAssets;
  verse: PoetsVerse | null;
  movesPhoto: boolean;
}

function Pane({
  editor,
  assets: { type, photo },
  verse,
  movesPhoto,
  width,
  height,
}: Props & { width: number; height: number }) {
  const stage = useStage(editor.look, Math.round(width), Math.round(height));
  const backdrop = backdropPicture(stage, photo);
  const words = verse && type && versePicture(stage, verse, type);
  return (
    <View>
      <Painting
        size={stage.surface}
        layers={[backdrop, words]}
        label={verse ? readingOf({ verses: [verse], poet: verse.poet }) : undefined}
      />
      {movesPhoto && photo && (
        <PhotoDrag image={photo} size={stage.surface} onAdjust={editor.adjustPhoto} />
      )}
    </View>
  );
}

/** The Display in small: wide enough to read, or in the screen's own shape, upright and turned. */
export function Preview(props: Props) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const room = usePageRoom();
  const [wantsTrueShape, setWantsTrueShape] = useState<boolean | null>(null);
  // The screen's shape decides how a photo is cropped, and where enlarged text breaks.
  const needsTrueShape =
    (props.movesPhoto && props.assets.photo !== null) || props.editor.look.fontSize > 100;
  const isTrueShape = wantsTrueShape ?? needsTrueShape;

  const size = { width: room.width, height: Math.round(room.height * SHARE_OF_HEIGHT) };
  const ratio = Math.min(screen.width, screen.height) / Math.max(screen.width, screen.height);
  const length = Math.min(size.height - 2 * SPACE.sm, (size.width - 3 * SPACE.sm) / (1 + ratio));

  return (
    <View style={[styles.panes, size]}>
      {isTrueShape ? (
        <>
          <Pane {...props} width={length * ratio} height={length} />
          <Pane {...props} width={length} height={length * ratio} />
        </>
      ) : (
        <Pane {...props} {...size} />
      )}
      <Touchable
        role="checkbox"
        aria-label={DISPLAY.trueShape}
        aria-checked={isTrueShape}
        onPress={() => setWantsTrueShape(!isTrueShape)}
        style={styles.toggle}
      >
        <View style={styles.badge}>
          <Icon name={isTrueShape ? 'maximize-2' : 'smartphone'} size={15} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { ...ROW, justifyContent: 'space-evenly' },
  toggle: { ...CENTRED, position: 'absolute', bottom: 0, end: 0 },
  badge: {
    ...CENTRED,
    width: 28,
    height: 28,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
