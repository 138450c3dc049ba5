import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';

import type { Figure, Shape } from '../art/figure';
import type { Inks } from '../colors';
import { ANYWHERE, paintOf, pathOf, record } from './skia';

function drawShape(canvas: SkCanvas, { path, line, tone = 'tint', opacity }: Shape, inks: Inks) {
  const paint = paintOf(inks[tone === 'cutout' ? 'ground' : tone], opacity, line);
  if (tone === 'cutout') paint.setBlendMode(BlendMode.DstOut);
  const outline = pathOf(path);
  canvas.drawPath(outline, paint);
  outline.dispose();
  paint.dispose();
}

export function drawFigures(canvas: SkCanvas, figures: Figure[], inks: Inks) {
  for (const figure of figures) {
    if ('path' in figure) {
      drawShape(canvas, figure, inks);
      continue;
    }
    const stamp = record(ANYWHERE, (inner) => drawFigures(inner, figure.parts, inks));
    for (const { x = 0, y = 0, turn = 0, scale = 1, flip } of figure.at) {
      canvas.save();
      canvas.translate(x, y);
      canvas.rotate(turn, 0, 0);
      canvas.scale(flip ? -scale : scale, scale);
      canvas.drawPicture(stamp);
      canvas.restore();
    }
    stamp.dispose();
  }
}
