import { times, type Point, type Size } from '../geometry';
import { copies, scatter, type Figure, type Ornament } from './figure';
import { circle, pair, smooth } from './paths';

const SPARKLE = 'M0-6Q0.6-0.6 6 0Q0.6 0.6 0 6Q-0.6 0.6-6 0Q-0.6-0.6 0-6Z';
const CRESCENT = 'M4-19.6A20 20 0 1 0 19.6 4A16.9 16.9 0 1 1 4-19.6Z';

const glow = (radius: number, opacity: number): Figure[] =>
  times(12, (index) => ({
    path: circle(radius * (1 + index * 0.16)),
    opacity: opacity * (1 - index / 13),
  }));

export function stars({ width, height }: Size): Ornament {
  const random = scatter(11);
  const moon = {
    x: Math.min(width * 0.2, 64),
    y: height * 0.13,
    scale: Math.min(1.1, height / 480),
  };
  /** Bright stars keep away from the verses, where they would read as dots and marks. */
  const spots = (density: number, reach: number) =>
    times(Math.round((width * height) / density), (): Point => {
      const depth = random() ** 1.4 * reach;
      return [random() * width, (random() < 0.62 ? depth : 1 - depth) * height];
    }).filter(([x, y]) => Math.hypot(x - moon.x, y - moon.y) > 28 * moon.scale);
  const dust = (radius: number, density: number, reach: number) =>
    spots(density, reach)
      .map((spot) => circle(radius, spot))
      .join('');
  const sparkles = spots(19000, 0.2).map(([x, y]) => ({ x, y, scale: 0.5 + random() * 0.6 }));
  return {
    figures: [
      { path: dust(0.45, 750, 0.5), opacity: 0.42 },
      { path: dust(0.75, 2600, 0.3), opacity: 0.7 },
      { path: dust(1.15, 11000, 0.22), tone: 'text' },
      copies(sparkles, { path: SPARKLE, tone: 'text' }),
      copies([moon], ...glow(20, 0.012), { path: CRESCENT, tone: 'text' }),
    ],
    clearance: width > height * 1.4 ? [moon.x + 26 * moon.scale, 0] : [0, moon.y + 22 * moon.scale],
  };
}

/** Each ridge's crest, as shares of the page's width and of the sands' depth, far to near. */
const CRESTS: Point[] = [
  [0.7, 1],
  [0.2, 0.8],
  [0.82, 0.55],
  [0.34, 0.32],
];

export function dunes({ width, height }: Size): Ornament {
  const depth = height * 0.21;
  const ridges = CRESTS.flatMap(([across, up], index): Figure[] => {
    const at = (right: number, down: number) =>
      pair([(across + right) * width, height - (up - down) * depth]);
    const lee = `C${at(0.12, 0.02)} ${at(0.3, 0.5)} ${at(0.9, 0.55)}V${height + depth}`;
    const body = `M${at(-0.9, 0.5)}C${at(-0.3, 0.52)} ${at(-0.14, -0.02)} ${at(0, 0)}${lee}H${-width}Z`;
    const slipFace = `M${at(0, 0)}${lee}L${at(0.2, 1)}C${at(-0.22, 0.42)} ${at(0.14, 0.24)} ${at(0, 0)}Z`;
    return [
      { path: body, tone: 'ground' },
      { path: body, opacity: 0.36 + index * 0.2 },
      { path: slipFace, tone: 'text', opacity: 0.14 + index * 0.07 },
    ];
  });
  const radius = depth * 0.24;
  const sun = copies([{ x: width * 0.3, y: height - depth * 0.82 }], ...glow(radius, 0.014), {
    path: circle(radius),
    opacity: 0.6,
  });
  return { figures: [sun, ...ridges], clearance: [0, depth * 1.02] };
}

/** Ribbons of fine lines that swell and cross along the head and the foot. */
export function waves({ width, height }: Size): Ornament {
  const depth = height * 0.2;
  const ribbon = (level: number, phase: number, length: number) =>
    times(14, (strand): Figure => {
      const course = times(Math.ceil(width / 24) + 3, (step): Point => {
        const x = (step - 1) * 24;
        const swell = Math.sin(x / length + phase + strand * 0.13) * (0.26 - strand * 0.008);
        return [x, height - depth * (level + swell - strand * 0.028)];
      });
      return {
        path: smooth(course),
        line: strand === 0 ? 1.3 : 0.6,
        opacity: 0.75 - strand * 0.045,
      };
    });
  return {
    figures: [
      ...ribbon(0.85, 0.6, 62),
      ...ribbon(0.45, 3.4, 48),
      copies([{ x: width, y: height, turn: 180 }], ...ribbon(0.5, 1.6, 70)),
    ],
    clearance: [0, depth * 0.9],
  };
}
