import { BlurStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { copies, mirrored, type Figure } from '../art/figure';
import { circle, diamond, star } from '../art/paths';
import { poleAgainst, type Inks } from '../colors';
import type { Box } from '../geometry';
import type { Stage } from '../stage';
import type { Type } from '../type/typecase';
import type { Setting } from '../type/typeset';
import { drawFigures } from './figures';
import { colorOf, paintOf, rectOf } from './skia';

const VEIL_SOFTNESS = 32;
/** Dividers are drawn for text of this size. */
const DIVIDER_SIZE = 24;

/** A star between two tapering rules or, with no width, the reed pen's single dot. */
function divider(width: number): Figure[] {
  if (width === 0) return [{ path: diamond(3.4, 3.4), opacity: 0.85 }];
  return [
    { path: star(8, 5.6, 4.2), line: 0.9 },
    { path: circle(1.5) },
    mirrored({ path: `${diamond(2, 2, [11.5, 0])}M16-0.65L${width / 2}-0.12v0.24L16 0.65Z` }),
  ];
}

function drawVeil(canvas: SkCanvas, { x, y, width, height }: Box, veil: NonNullable<Inks['veil']>) {
  const paint = paintOf(veil.color, veil.opacity);
  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, VEIL_SOFTNESS, true));
  const spill = VEIL_SOFTNESS * 1.8;
  canvas.drawRect(
    rectOf({ x: x - spill, y: y - spill, width: width + 2 * spill, height: height + 2 * spill }),
    paint,
  );
}

export function drawWords(
  canvas: SkCanvas,
  { look, inks, scale }: Stage,
  setting: Setting,
  type: Type,
) {
  canvas.save();
  canvas.scale(scale, scale);
  if (inks.veil) drawVeil(canvas, setting.bounds, inks.veil);

  const zoom = setting.size / DIVIDER_SIZE;
  const dividers = setting.dividers.map(({ x, y, width }) =>
    copies([{ x, y, scale: zoom }], ...divider(width / zoom)),
  );
  drawFigures(canvas, dividers, inks);

  // A halo lifts the letters off a photo's fine detail.
  const halo = { color: colorOf(poleAgainst([inks.text]), 0.55), blurRadius: 9 };
  const style = {
    color: colorOf(inks.text),
    shadows: look.background.type === 'photo' ? [halo] : [],
  };
  for (const line of setting.lines) type.write(canvas, line, style);
  canvas.restore();
}
