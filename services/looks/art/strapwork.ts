import { heading, midpoint, polar, radians, times, type Point } from '../geometry';
import { copies, ring, type Figure, type Ornament } from './figure';
import { LEAF, ROSETTE } from './motifs';
import { circle, polyline, star } from './paths';

// Star patterns by the craftsmen's method: tile the plane with polygons, send two straps out
// from the middle of each edge at a fixed angle, and end each where it meets another.

type Edge = [Point, Point];

function regularPolygon(sides: number, radius: number, firstCorner: number, centre: Point) {
  const corner = (index: number) => polar(radius, firstCorner + (index * 360) / sides, centre);
  return times(sides, (index): Edge => [corner(index), corner(index + 1)]);
}

/** Edges run clockwise. Each one's strap meets that of the edge `reach` further on. */
function straps(edges: Edge[], angle: number, reach: number): string {
  const strap = (edge: Edge, index: number) => {
    const other = edges[(index + reach) % edges.length];
    const [from, to] = [midpoint(...edge), midpoint(...other)];
    const [ax, ay] = polar(1, heading(...edge) + angle);
    const [bx, by] = polar(1, heading(...other) - angle);
    const length = ((to[0] - from[0]) * by - (to[1] - from[1]) * bx) / (ax * by - ay * bx);
    if (!(Math.abs(ax * by - ay * bx) > 1e-3)) return polyline([from, to]);
    return polyline([from, [from[0] + ax * length, from[1] + ay * length], to]);
  };
  return edges.map(strap).join('');
}

const cornersOf = (width: number, height: number): Point[] => [
  [0, 0],
  [width, 0],
  [0, height],
  [width, height],
];

/** Ten-pointed stars, from decagons and the bow ties between them. */
export function girih(): Ornament {
  const side = 36;
  const radius = side / (2 * Math.sin(radians(18)));
  const [width, height] = polar(4 * radius * Math.cos(radians(18)), 36);
  const centres: Point[] = [...cornersOf(width, height), [width / 2, height / 2]];
  const knots: Point[] = [
    [0, height / 2],
    [width, height / 2],
    [width / 2, 0],
    [width / 2, height],
  ];

  function halfBowTie([x, y]: Point, sign: number): Edge[] {
    const [reach, waist] = [side * Math.cos(radians(18)), height / 2 - radius];
    const outline = [
      [0, -waist],
      [reach, -side / 2],
      [reach, side / 2],
      [0, waist],
    ];
    const corners = outline.map(([dx, dy]): Point => [x + sign * dx, y + sign * dy]);
    return times(3, (index) => [corners[index], corners[index + 1]]);
  }

  const path = [
    ...centres.map((centre) => straps(regularPolygon(10, radius, 18, centre), 54, 3)),
    ...knots.flatMap((knot) => [1, -1].map((sign) => straps(halfBowTie(knot, sign), 54, 1))),
  ].join('');
  const figures: Figure[] = [
    { path, line: 4.6 },
    { path, line: 2.6, tone: 'cutout', opacity: 0.88 },
    copies(
      centres.map(([x, y]) => ({ x, y })),
      ring(10, 7, { ...LEAF, opacity: 0.75 }, { scale: 1.25, phase: 0.5 }),
      ring(10, 22, { path: circle(1.3) }),
      { path: circle(3.6), line: 1.2 },
    ),
  ];
  return { lattice: { width, height, figures, opacity: 0.85 } };
}

/** Eight-pointed stars in cut tile, from octagons and squares. */
export function zellij(): Ornament {
  const width = 72;
  const middle: Point = [width / 2, width / 2];
  const radius = width / 2 / Math.cos(radians(22.5));
  const squareRadius = (width * Math.tan(radians(22.5))) / Math.SQRT2;
  const corners = cornersOf(width, width);
  const grout = [
    straps(regularPolygon(8, radius, 22.5, middle), 67.5, 3),
    ...corners.map((corner) => straps(regularPolygon(4, squareRadius, 0, corner), 67.5, 1)),
  ].join('');
  const figures: Figure[] = [
    { path: star(2, 200, 200), opacity: 0.16 },
    { path: star(8, 36, 19.5, middle), opacity: 0.9 },
    copies([{ x: middle[0], y: middle[1], turn: 22.5 }], {
      path: star(8, 19.5, 14.9),
      tone: 'cutout',
    }),
    copies(
      corners.map(([x, y]) => ({ x, y, turn: 45 })),
      { path: star(4, 14.9, 6.2), tone: 'text' },
    ),
    { path: grout, line: 1.8, tone: 'cutout' },
    copies([{ x: middle[0], y: middle[1], scale: 1.1 }], ROSETTE),
  ];
  return { lattice: { width, height: width, figures, opacity: 0.6 } };
}
