import {
  BlendMode,
  ClipOp,
  FilterMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Tile } from '../art/figure';
import { BLACK } from '../colors';
import { clamp } from '../geometry';
import type { Stage } from '../stage';
import { drawFigures } from './figures';
import { drawGround } from './ground';
import { drawAgeing } from './paper';
import { flood, ovalGradient } from './shaders';
import { colorOf, pathOf, record, rectOf } from './skia';

/** How much of a lattice's strength is left behind the verses. */
const BEHIND_TEXT = 0.04;

/** Repeats a tile outwards from the middle of the page, so that opposite edges match. */
function tiling(tile: Tile, { page, inks }: Stage) {
  const picture = record(tile, (canvas) => drawFigures(canvas, tile.figures, inks));
  // A short page shows only a rim of the pattern, so its repeat is finer.
  const zoom = clamp(page.height / 700, 0.66, 1);
  const [x, y] = [(page.width - tile.width * zoom) / 2, (page.height - tile.height * zoom) / 2];
  const centred = Skia.Matrix([zoom, 0, x, 0, zoom, y, 0, 0, 1]);
  const shader = picture.makeShader(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    centred,
    rectOf(tile),
  );
  picture.dispose();
  return shader;
}

export function drawFullLattice(canvas: SkCanvas, lattice: Tile, stage: Stage) {
  flood(canvas, stage.page, tiling(lattice, stage), Math.min(1, lattice.opacity * 1.5));
}

function drawFadedLattice(canvas: SkCanvas, lattice: Tile, stage: Stage) {
  const { page } = stage;
  // On a tall page the clearing runs from side to side; on a wide one it is an oval.
  const width = Math.max(page.width * 1.25, page.height * 1.05);
  const clearing = { ...page, width, x: (page.width - width) / 2 };
  const strengths = [BEHIND_TEXT, BEHIND_TEXT * 2.5, 0.5, 1].map((share) => colorOf(BLACK, share));
  const mask = ovalGradient(
    clearing,
    page.height > page.width * 1.5 ? 1.1 : 1.35,
    strengths,
    [0.3, 0.5, 0.72, 0.95],
  );
  flood(
    canvas,
    page,
    Skia.Shader.MakeBlend(BlendMode.SrcIn, mask, tiling(lattice, stage)),
    lattice.opacity,
  );
}

/** Limits what `draw` paints to the inside of the frame, or to the wall outside it. */
function clipped(canvas: SkCanvas, { safe, field, frame }: Stage, side: ClipOp, draw: () => void) {
  canvas.save();
  if (frame?.window) {
    canvas.translate(safe.x, safe.y);
    canvas.clipPath(pathOf(frame.window), side, true);
    canvas.translate(-safe.x, -safe.y);
  } else {
    canvas.clipRect(rectOf(field), side, false);
  }
  draw();
  canvas.restore();
}

function drawOrnament(canvas: SkCanvas, stage: Stage) {
  const { page, field, inks } = stage;
  const { age, texture, lattice, figures = [] } = stage.ornament ?? {};
  const hasWall = Boolean(stage.frame?.window);
  if (age) drawAgeing(canvas, stage, age);
  if (texture) flood(canvas, page, tiling(texture, stage), texture.opacity);

  clipped(canvas, stage, ClipOp.Intersect, () => {
    if (lattice && !hasWall) drawFadedLattice(canvas, lattice, stage);
    canvas.translate(field.x, field.y);
    drawFigures(canvas, figures, inks);
  });
  if (!hasWall) return;
  clipped(canvas, stage, ClipOp.Difference, () => {
    const wash = (inks.isDark ? 0.6 : 0.16) * (lattice ? 0.35 : 1);
    canvas.drawColor(colorOf(inks.isDark ? inks.shade : inks.tint, wash));
    if (lattice) drawFullLattice(canvas, lattice, stage);
  });
}

/** Everything but the words: background, ornament and frame. */
export function drawBackdrop(canvas: SkCanvas, stage: Stage, photo: SkImage | null) {
  const { scale, safe, frame, inks } = stage;
  canvas.save();
  canvas.scale(scale, scale);
  drawGround(canvas, stage, photo);
  drawOrnament(canvas, stage);
  canvas.translate(safe.x, safe.y);
  if (frame) drawFigures(canvas, frame.figures, inks);
  canvas.restore();
}
