import { times } from '../geometry';
import { copies, mirrored, ring, type Ornament, type Placement } from './figure';
import { LEAF, PALMETTE, scroll } from './motifs';
import { circle, diamond } from './paths';

/** A tile's middle and four corners: the half-drop repeat of textiles and screens. */
const halfDrop = (width: number, height: number): Placement[] => [
  { x: width / 2, y: height / 2 },
  ...times(4, (index) => ({ x: (index % 2) * width, y: Math.floor(index / 2) * height })),
];

/** Ogee vines, each bay holding a palmette on a pair of scrolls. */
export function arabesque(): Ornament {
  const [width, height] = [132, 184];
  const bay = copies(
    halfDrop(width, height),
    mirrored(
      { path: 'M0-92C0-52 66-46 66 0C66 46 0 52 0 92', line: 1.3 },
      { path: 'M0 52C0 36 12 27 27 27', line: 0.9 },
      copies([{ x: 27, y: 3, scale: 0.8, flip: true }], scroll()),
      copies([{ x: 4, y: 38, turn: 75, scale: 0.9 }], LEAF),
    ),
    { path: 'M0 60V-20', line: 0.9 },
    copies([{ y: -25, scale: 1.15 }], PALMETTE),
    { path: diamond(3.5, 5.5, [0, 92]) },
  );
  return { lattice: { width, height, figures: [bay], opacity: 0.42 } };
}

/** A screen of turned wood: beads joined by spindles. */
export function mashrabiya(): Ornament {
  const width = 48;
  const spindle = mirrored({
    path: 'M-0.1 0H1.1V-1.2H2.9V-2.6H1C1-5 1.4-6 2.6-7.6C4-9.6 4-12.4 2.6-14.4C1.4-16 1-17 1-19.4H2.9V-20.8H1.1V-22H-0.1Z',
  });
  const figures = [
    copies([{ x: width / 2, y: width / 2 }], ring(4, 6, spindle, { phase: 0.5 })),
    copies(
      halfDrop(width, width),
      { path: circle(6.4) },
      { path: circle(3.6), line: 0.9, tone: 'cutout' },
    ),
  ];
  return { lattice: { width, height: width, figures, opacity: 0.36 } };
}
