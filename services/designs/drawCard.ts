import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { smooth } from '../looks/art/paths';
import { ANYWHERE, paintOf, pathOf, record } from '../looks/draw/skia';
import { polar, type Point, type Size } from '../looks/geometry';
import { CARD_WIDTH, type Stroke } from './design';

/** A brush's width is in pixels of a card that is as wide as a phone: a third of its real size. */
const CARD_UNITS_A_PIXEL = 3;

/** The pen's tip is an oval: how it leans, and how thick it is for its width. */
const TIPS = {
  round: { slant: 0, thickness: 1 },
  nib: { slant: -60, thickness: 0.16 },
};

/** A round pen, on a canvas squashed across the slant, leaves a reed's thicks and thins. */
function drawStroke(canvas: SkCanvas, { pen, color, width, points }: Stroke) {
  const { slant, thickness } = TIPS[pen];
  const [cos, sin] = polar(1, slant);
  const unsquashed = points.map(([x, y]): Point => [
    x * cos + y * sin,
    (y * cos - x * sin) / thickness,
  ]);
  canvas.save();
  canvas.rotate(slant, 0, 0);
  canvas.scale(1, thickness);
  canvas.drawPath(pathOf(smooth(unsquashed)), paintOf(color, 1, width * CARD_UNITS_A_PIXEL));
  canvas.restore();
}

const pictures = new WeakMap<Stroke, SkPicture>();

function strokePicture(stroke: Stroke): SkPicture {
  const picture = pictures.get(stroke) ?? record(ANYWHERE, (canvas) => drawStroke(canvas, stroke));
  pictures.set(stroke, picture);
  return picture;
}

/** Layers and then strokes, all in card units, scaled to a view of this size. */
export function cardPicture(
  layers: (SkPicture | null)[],
  strokes: Stroke[],
  view: Size,
): SkPicture {
  return record(view, (canvas) => {
    canvas.scale(view.width / CARD_WIDTH, view.width / CARD_WIDTH);
    for (const layer of [...layers, ...strokes.map(strokePicture)]) {
      if (layer) canvas.drawPicture(layer);
    }
  });
}
