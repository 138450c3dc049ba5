import { clamp, inset, times, type Size } from '../geometry';
import {
  alongSides,
  atCorners,
  copies,
  mirrored,
  type Figure,
  type Frame,
  type Shape,
} from './figure';
import { LEAF, PALMETTE, PETAL, ROSETTE, RUMI, scroll } from './motifs';
import { circle, diamond, rectangle, star } from './paths';

const rule = (page: Size, margin: number, line: number): Shape => ({
  path: rectangle(inset(page, margin)),
  line,
});

const square = (half: number) =>
  rectangle({ x: -half, y: -half, width: 2 * half, height: 2 * half });

/** How deep a panel the page can spare at each end: none unless it is tall. */
const panelDepth = ({ width, height }: Size) => (height > width * 1.5 ? 54 : 0);

/** The ʿunwān at the head and foot of a page: scrolls on either side of a star. */
function panels(page: Size, margin: number, field: Omit<Shape, 'path'>): Figure[] {
  const [width, height] = [page.width - 2 * margin, panelDepth(page)];
  if (height === 0) return [];
  const outline = rectangle({ x: -width / 2, y: -height / 2, width, height });
  const pitch = (width / 2 - 28) / 3;
  const scrolls = times(3, (index) => ({
    x: 22 + pitch * (index + 0.5),
    scale: 0.62,
    ...(index % 2 === 0 ? { y: -1.5, flip: true } : { y: 1.5, turn: 180 }),
  }));
  const ends = [
    { x: page.width / 2, y: margin + height / 2 },
    { x: page.width / 2, y: page.height - margin - height / 2, turn: 180 },
  ];
  const pendant = copies(
    [{ y: height / 2, turn: 180 }],
    copies([{ scale: 4.2 }], { ...field, path: PETAL }, { path: PETAL, line: 0.35 }),
    copies([{ y: -8, scale: 0.95 }], PALMETTE),
    { path: diamond(2, 3.5, [0, -48]) },
  );
  return [
    copies(
      ends,
      { ...field, path: outline },
      mirrored(copies(scrolls, scroll())),
      { path: star(8, 22, 16.8), line: 1.3 },
      copies([{ scale: 1.4 }], ROSETTE),
      pendant,
      { path: outline, line: 1.4 },
    ),
  ];
}

/** The copyist's jadwal: a band of gold between hairlines of ink. */
export function ruled(page: Size): Frame {
  const hairline = (margin: number): Shape => ({ ...rule(page, margin, 0.45), tone: 'text' });
  return {
    figures: [
      rule(page, 14, 0.6),
      rule(page, 19.5, 3),
      ...[18, 21, 23.5].map(hairline),
      ...panels(page, 27, { opacity: 0.1 }),
    ],
    field: inset(page, 24, 24 + panelDepth(page) * 1.06),
    opening: inset(page, 38, 34 + panelDepth(page) * 1.9),
  };
}

/** A flowering vine in gold on lapis, with a crest of petals round it. */
export function illuminated(page: Size): Frame {
  const band = inset(page, 23);
  const lapis = { tone: 'shade' } as const;
  const vine = mirrored(copies([{ x: 9.6, y: -0.8, scale: 0.3, flip: true }], scroll(2.2)));
  const crest = copies(
    [{ scale: 0.7 }],
    { path: PETAL, line: 0.9 },
    { path: circle(1.4, [0, -3.4]) },
  );
  return {
    figures: [
      { ...rule(page, 23, 24), ...lapis },
      ...alongSides(band, 42, 12, vine),
      ...alongSides(inset(page, 10), 7.2, 0, crest),
      rule(page, 11, 2),
      rule(page, 35, 2),
      rule(page, 38.5, 0.6),
      ...panels(page, 38.5, lapis),
      copies(
        atCorners(band),
        { path: square(12) },
        { ...lapis, path: star(8, 11, 8.4) },
        copies([{ scale: 0.78 }], ROSETTE),
      ),
    ],
    field: inset(page, 38.5, 38.5 + panelDepth(page)),
    opening: inset(page, 52, 46 + panelDepth(page) * 1.9),
  };
}

/** Sprays of arabesque in the corners, as tooled on a binding. */
export function corners(page: Size): Frame {
  const wing = copies(
    [{ turn: -45 }],
    copies(
      [
        { x: 41, y: -14.5, scale: 0.4, flip: true },
        { x: 66, y: -10.5, scale: 0.27, flip: true },
      ],
      scroll(),
    ),
    { path: 'M6-2.5H80', line: 0.5 },
    copies([{ x: 77, y: -3, turn: 78, scale: 0.7, flip: true }], RUMI),
  );
  const scale = clamp(page.height / 400, 0.8, 1.65);
  const spray = copies(
    [{ turn: 135 }],
    mirrored(wing),
    copies([{ y: -21, scale: 0.95 }], PALMETTE),
    copies([{ y: -16, turn: 180, scale: 0.9 }], LEAF),
  );
  return {
    figures: [
      rule(page, 12, 1.4),
      rule(page, 15.5, 0.5),
      copies(atCorners(inset(page, 17)), copies([{ scale }], spray)),
    ],
    field: inset(page, 15.5),
    opening:
      page.width > page.height * 1.5
        ? inset(page, 22 + 44 * scale, 30)
        : inset(page, 38, 20 + 46 * scale),
  };
}

/** A string of pearls, as on Gulf jewellery and Abbasid stucco. */
export function pearls(page: Size): Frame {
  const string = inset(page, 20);
  return {
    figures: [
      rule(page, 13.5, 0.6),
      rule(page, 26.5, 0.6),
      ...alongSides(
        string,
        12,
        10,
        { path: circle(3.3) },
        { path: diamond(1.3, 1.9, [-6, 0]) + diamond(1.3, 1.9, [6, 0]) },
      ),
      copies(
        atCorners(string),
        { path: circle(11), tone: 'ground' },
        { path: circle(11), line: 0.9 },
        copies([{ scale: 0.85 }], ROSETTE),
      ),
    ],
    field: inset(page, 26.5),
    opening: inset(page, 42),
  };
}

/** The stepped merlons and pierced triangles of a Najdi mud wall. */
export function parapet(page: Size): Frame {
  const merlon = { path: 'M-9-0.5V3.5H-6V7H-3V10.5L0 14.5L3 10.5V7H6V3.5H9V-0.5Z' };
  return {
    figures: [
      rule(page, 15, 12),
      ...alongSides(inset(page, 15), 10, 7, { path: 'M-3.4-3H3.4L0 3.2Z', tone: 'ground' }),
      ...alongSides(inset(page, 23.5), 20, 12, merlon, {
        path: diamond(1.6, 2.4, [0, 4.5]),
        tone: 'ground',
      }),
      copies(
        atCorners(inset(page, 15)),
        { path: circle(3), tone: 'ground' },
        { path: 'M8 8h9v3.5h-5.5v5.5h-3.5Z' },
      ),
    ],
    field: inset(page, 21),
    opening: inset(page, 50),
  };
}
