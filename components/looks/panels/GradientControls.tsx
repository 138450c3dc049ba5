import { useState } from 'react';

import { DIRECTIONS } from '../../../constants/lookIds';
import { GROUND_COLORS, READY_GRADIENTS } from '../../../constants/palettes';
import { DIRECTION_NAMES, LOOKS } from '../../../constants/strings/looks';
import { asGradient, BLACK } from '../../../services/looks/colors';
import type { Gradient } from '../../../services/looks/look';
import { plainLook } from '../../../services/looks/readyLooks';
import { Section } from '../../ui/Section';
import { Segments } from '../../ui/Segments';
import { ColorPicker } from '../controls/ColorPicker';
import { optionsOf } from '../controls/optionsOf';
import { SwatchGrid } from '../controls/SwatchGrid';
import type { LookEditor } from '../useLookEditor';

const READY_OPTIONS = READY_GRADIENTS.map(({ name, gradient }) => ({
  value: gradient,
  name,
  swatch: { look: plainLook(gradient, BLACK) },
}));
const DIRECTION_OPTIONS = optionsOf(DIRECTIONS, DIRECTION_NAMES);
const END_OPTIONS = optionsOf(['from', 'to'], LOOKS.gradientEnds);

export function GradientControls({ editor }: { editor: LookEditor }) {
  const { look, change } = editor;
  const [end, setEnd] = useState<'from' | 'to'>('from');
  const gradient = asGradient(look.background);
  const adjust = (changes: Partial<Gradient>) =>
    change({ background: { ...gradient, ...changes } });
  return (
    <>
      <SwatchGrid
        label={LOOKS.readyGradients}
        options={READY_OPTIONS}
        aspect={0.6}
        isChosen={({ from, to }) => from === gradient.from && to === gradient.to}
        onChoose={(background) => change({ background })}
      />
      <Section title={LOOKS.ownGradient}>
        <Segments
          label={LOOKS.direction}
          options={DIRECTION_OPTIONS}
          value={gradient.direction}
          onChange={(direction) => adjust({ direction })}
        />
        <Segments
          asTabs
          label={LOOKS.ownGradient}
          options={END_OPTIONS}
          value={end}
          onChange={setEnd}
        />
      </Section>
      <ColorPicker
        key={end}
        title={LOOKS.gradientEnds[end]}
        editor={editor}
        palette={GROUND_COLORS}
        color={gradient[end]}
        onChange={(color) => adjust({ [end]: color })}
      />
    </>
  );
}
