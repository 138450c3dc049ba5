import { useState } from 'react';

import { FRAME_IDS, ORNAMENT_IDS, type FrameId, type OrnamentId } from '../../../constants/lookIds';
import { INK_COLORS } from '../../../constants/palettes';
import { FRAME_NAMES, LOOKS, ORNAMENT_NAMES } from '../../../constants/strings/looks';
import { groundOf } from '../../../services/looks/colors';
import type { Point } from '../../../services/looks/geometry';
import { plainLook } from '../../../services/looks/readyLooks';
import { Segments } from '../../ui/Segments';
import { ColorPicker } from '../controls/ColorPicker';
import { optionsOf } from '../controls/optionsOf';
import { SwatchGrid } from '../controls/SwatchGrid';
import type { LookEditor } from '../useLookEditor';

const PARTS = optionsOf(['ornament', 'frame', 'tint'], LOOKS.ornamentParts);

/** The part of the page that shows each best. The others show their top left corner. */
const CLOSE_UPS: Partial<Record<OrnamentId | FrameId, Point>> = {
  shamsa: [0.5, 1],
  dunes: [0.2, 1],
  waves: [0.5, 1],
  mihrab: [0.5, 0],
  lobed: [0.2, 0],
};

export function OrnamentPanel({ editor }: { editor: LookEditor }) {
  const { look, change } = editor;
  const [part, setPart] = useState(PARTS[0].value);
  const plain = plainLook({ type: 'color', color: groundOf(look.background) }, look.tint);
  const closeUpOf = (id: OrnamentId | FrameId | null): Point => (id && CLOSE_UPS[id]) ?? [0, 0];
  const ornaments = [null, ...ORNAMENT_IDS].map((ornament) => ({
    value: ornament,
    name: ornament ? ORNAMENT_NAMES[ornament] : LOOKS.noOrnament,
    swatch: { look: { ...plain, ornament }, closeUp: closeUpOf(ornament) },
  }));
  const frames = [null, ...FRAME_IDS].map((frame) => ({
    value: frame,
    name: frame ? FRAME_NAMES[frame] : LOOKS.noFrame,
    swatch: { look: { ...plain, frame }, closeUp: closeUpOf(frame) },
  }));

  return (
    <>
      <Segments
        asTabs
        label={LOOKS.tabs.ornament}
        options={PARTS}
        value={part}
        onChange={setPart}
      />
      {part === 'ornament' && (
        <SwatchGrid
          label={LOOKS.ornamentParts.ornament}
          options={ornaments}
          aspect={0.9}
          isChosen={(ornament) => ornament === look.ornament}
          onChoose={(ornament) => change({ ornament })}
        />
      )}
      {part === 'frame' && (
        <SwatchGrid
          label={LOOKS.ornamentParts.frame}
          options={frames}
          aspect={0.9}
          isChosen={(frame) => frame === look.frame}
          onChoose={(frame) => change({ frame })}
        />
      )}
      {part === 'tint' && (
        <ColorPicker
          title={LOOKS.tint}
          editor={editor}
          palette={INK_COLORS}
          color={look.tint}
          onChange={(tint) => change({ tint })}
        />
      )}
    </>
  );
}
