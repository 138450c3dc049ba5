import type { Frame, Ornament } from './art/figure';
import { FRAMES } from './art/frames';
import { ORNAMENTS } from './art/ornaments';
import { inksOf, type Inks } from './colors';
import { inset, overlap, type Box, type Point, type Size } from './geometry';
import type { Look } from './look';

/** Art and type are measured on a page this wide, and scaled to the real surface. */
const PAGE_WIDTH = 360;
/** A wide surface is scaled by its height instead, as a page this tall. */
const WIDE_PAGE_HEIGHT = 280;
const MARGIN = 26;

/** A look worked out for one surface. Its boxes are in page units. */
export interface Stage {
  look: Look;
  inks: Inks;
  surface: Size;
  /** Surface units to one page unit. */
  scale: number;
  page: Size;
  /** The part of the page that no notch or system bar covers. The frame stands in it. */
  safe: Box;
  /** Where the ornament is laid out. */
  field: Box;
  textBox: Box;
  ornament: Ornament | null;
  frame: Frame | null;
}

export function setStage(look: Look, surface: Size, [unsafeX, unsafeY]: Point = [0, 0]): Stage {
  const scale = Math.min(surface.width / PAGE_WIDTH, surface.height / WIDE_PAGE_HEIGHT);
  const page = { width: surface.width / scale, height: surface.height / scale };
  const safe = inset(page, unsafeX / scale, unsafeY / scale);
  const onPage = (box: Box) => ({ ...box, x: safe.x + box.x, y: safe.y + box.y });
  const frame = look.frame && FRAMES[look.frame](safe);
  const field = frame ? onPage(frame.field) : inset(page, 0);
  const ornament = look.ornament && ORNAMENTS[look.ornament](field);

  const clear = inset(field, ...(ornament?.clearance ?? [0, 0]));
  const textBox = overlap(onPage(frame?.opening ?? inset(safe, MARGIN)), {
    ...clear,
    x: field.x + clear.x,
    y: field.y + clear.y,
  });
  return { look, inks: inksOf(look), surface, scale, page, safe, field, textBox, ornament, frame };
}
