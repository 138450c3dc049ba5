import { heading, polar, times } from '../geometry';
import { copies, mirrored, ring, type Figure } from './figure';
import { circle, smooth } from './paths';

// The illuminator's stock of leaves and flowers. Each grows upwards from the origin.

export const LEAF: Figure = { path: 'M0 0C-4.4-2.6-3.4-7 0-12C3.4-7 4.4-2.6 0 0Z' };

/** An ogee petal, ten wide and ten tall. */
export const PETAL = 'M-5 0C-5.6-5.6-1.4-6.4 0-10C1.4-6.4 5.6-5.6 5 0';

/** The split leaf of arabesque. */
export const RUMI: Figure = {
  path: 'M0 0C-3.6-4-5-9.5-2.4-14C-0.8-17-1.6-20-4.2-22.4C1.8-21.6 4.8-16.4 2.8-11C5.2-12.6 8.2-11.8 9.2-9C5-9.4 1.6-5.6 0 0Z',
};

export const PALMETTE = copies(
  [{}],
  { path: 'M0-3C-5.6-9-4.4-16 0-24C4.4-16 5.6-9 0-3Z' },
  mirrored(
    { path: 'M1.2-1.6C5.4-6 5.4-14 13-16.4C11.6-11 12-3.6 1.2-1.6Z' },
    { path: 'M1.6 0C7-1.4 12-5.4 16.4-1.8C12.4-1.4 9.4 5 1.6 0Z' },
  ),
  { path: circle(1.7, [0, 2.4]) },
);

/** Ten in radius. */
export const ROSETTE = copies([{}], ring(8, 2.8, LEAF, { scale: 0.6 }), { path: circle(1.7) });

/** A leafy stem that starts 30 below the origin and winds clockwise in to a flower there. */
export function scroll(stem = 1.3): Figure {
  const at = (share: number) => polar(30 - 21.5 * share ** 0.9, 90 + share * 500);
  const sprout = (share: number, lean: number, scale: number) => {
    const [x, y] = at(share);
    return { x, y, scale, turn: heading([x, y], at(share + 0.01)) + 90 + lean, flip: lean < 0 };
  };
  return copies(
    [{}],
    { path: smooth(times(33, (index) => at(index / 32))), line: stem },
    copies([sprout(0.04, -24, 0.72), sprout(0.21, -26, 0.78), sprout(0.39, -26, 0.72)], RUMI),
    copies(
      [0.1, 0.2, 0.3, 0.42].map((share) => sprout(share, 48, 0.62)),
      LEAF,
    ),
    copies(
      [0.55, 0.66, 0.78].map((share) => sprout(share, -32, 0.62)),
      LEAF,
    ),
    copies([{ scale: 0.85 }], ROSETTE),
  );
}
