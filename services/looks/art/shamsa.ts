import type { Size } from '../geometry';
import { copies, ring, type Figure, type Ornament } from './figure';
import { LEAF, PALMETTE, PETAL, ROSETTE } from './motifs';
import { circle, diamond, star } from './paths';

const RADIUS = 150;

/** The sunburst that opens an illuminated book. */
function sunburst(): Figure[] {
  const hoop = (radius: number, line: number) => ({ path: circle(radius), line });
  const petal = copies([{}], { path: PETAL, opacity: 0.16 }, { path: PETAL, line: 0.3 });
  const ray = copies(
    [{}],
    { path: 'M0 0V-30', line: 0.6 },
    { path: diamond(2, 4, [0, -14]) + circle(1.2, [0, -22]) },
  );
  return [
    copies([{ scale: 1.7 }], ROSETTE),
    { path: star(16, 30, 22), line: 0.8 },
    hoop(33, 1.6),
    ring(12, 32, petal, { scale: 1.75 }),
    ring(12, 35, LEAF, { scale: 0.75 }),
    ring(12, 48, { path: circle(1.8) }, { phase: 0.5 }),
    hoop(55, 0.6),
    { ...hoop(73, 30), opacity: 0.14 },
    hoop(58, 1.6),
    ring(12, 65, PALMETTE, { scale: 0.85 }),
    ring(12, 79, ROSETTE, { scale: 0.6, phase: 0.5 }),
    hoop(88, 1.6),
    ring(72, 92.5, { path: circle(1.6) }),
    hoop(97, 0.8),
    ring(24, 96, petal, { scale: 2.55 }),
    ring(24, 102, PALMETTE, { scale: 0.48 }),
    ring(24, 108, ray, { phase: 0.5, scale: 0.9 }),
    ring(24, 121, ray),
  ];
}

/** A sun rising from each end of the page's length, as far as there is room for it. */
export function shamsa({ width, height }: Size): Ornament {
  const isWide = width > height * 1.9;
  const length = isWide ? width : height;
  const depth = length * (height > width * 1.5 ? 0.235 : 0.19);
  const radius = Math.max(depth, Math.min(width, height) * 0.33);
  const suns = [depth - radius, length + radius - depth].map((along) => ({
    x: isWide ? along : width / 2,
    y: isWide ? height / 2 : along,
    scale: radius / RADIUS,
  }));
  return {
    figures: [copies(suns, ...sunburst())],
    clearance: isWide ? [depth + 6, 0] : [0, depth],
  };
}
