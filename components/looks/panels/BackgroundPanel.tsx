import { useState } from 'react';

import { GROUND_COLORS } from '../../../constants/palettes';
import { LOOKS } from '../../../constants/strings/looks';
import { groundOf } from '../../../services/looks/colors';
import type { Background } from '../../../services/looks/look';
import { Notice } from '../../ui/Notice';
import { Segments } from '../../ui/Segments';
import { ColorPicker } from '../controls/ColorPicker';
import { optionsOf } from '../controls/optionsOf';
import type { LookEditor } from '../useLookEditor';
import { GradientControls } from './GradientControls';
import { PhotoControls } from './PhotoControls';

type Kind = Background['type'];

export function BackgroundPanel({ editor }: { editor: LookEditor }) {
  const { look, change, lastPhoto } = editor;
  const [opened, setOpened] = useState(look.background.type);
  const isDenied = editor.picking === 'denied';
  const kinds: Kind[] = isDenied ? ['color', 'gradient'] : ['color', 'gradient', 'photo'];
  const kind = kinds.includes(opened) ? opened : 'color';

  function open(next: Kind) {
    setOpened(next);
    if (next === 'photo' && look.background.type !== 'photo' && lastPhoto)
      change({ background: lastPhoto });
  }

  return (
    <>
      {isDenied && <Notice icon="lock" message={LOOKS.photosDenied} />}
      <Segments
        asTabs
        label={LOOKS.backgroundKind}
        options={optionsOf(kinds, LOOKS.backgroundKinds)}
        value={kind}
        onChange={open}
      />
      {kind === 'color' && (
        <ColorPicker
          title={LOOKS.groundColor}
          editor={editor}
          palette={GROUND_COLORS}
          color={groundOf(look.background)}
          onChange={(color) => change({ background: { type: 'color', color } })}
        />
      )}
      {kind === 'gradient' && <GradientControls editor={editor} />}
      {kind === 'photo' && <PhotoControls editor={editor} />}
    </>
  );
}
