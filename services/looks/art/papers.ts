import { polar, times, type Point } from '../geometry';
import { copies, scatter, type Figure, type Ornament } from './figure';
import { circle, pair, smooth } from './paths';

const SHEET = 180;

/** The stray fibres and specks of handmade stock. */
function flecks(seed: number, fibres: number, specks: number): Figure[] {
  const random = scatter(seed);
  const spot = (): Point => [6 + random() * (SHEET - 12), 6 + random() * (SHEET - 12)];
  const fibre = () => {
    const [middle, lie] = [spot(), random() * 360];
    return smooth([
      polar(2 + random() * 4, lie, middle),
      middle,
      polar(4, lie + 130 + random() * 100, middle),
    ]);
  };
  return [
    { path: times(fibres, fibre).join(''), line: 0.3, opacity: 0.7 },
    { path: times(specks, () => circle(0.2 + random() * 0.35, spot())).join(''), opacity: 0.7 },
  ];
}

/** Paper that keeps the print of its mould: close wires, crossed by a few chains. */
export function laid(): Ornament {
  const random = scatter(5);
  const wires = times(60, (index) => ({
    path: `M0 ${index * 3 + 1.5}H${SHEET}`,
    line: 1.1,
    opacity: 0.17 + random() * 0.13,
  }));
  const chains = times(4, (index) => `M${(index + 0.5) * (SHEET / 4)} 0V${SHEET}`).join('');
  const figures = [
    ...wires,
    { path: chains, line: 5, opacity: 0.08 },
    { path: chains, line: 0.8, opacity: 0.36 },
    ...flecks(3, 12, 14),
  ];
  return { age: 0.35, texture: { width: SHEET, height: SHEET, figures, opacity: 0.4 } };
}

export function vellum(): Ornament {
  return {
    age: 1,
    texture: { width: SHEET, height: SHEET, figures: flecks(8, 18, 50), opacity: 0.5 },
  };
}

/** The widths and strengths of the colors floated on the marbler's bath. */
const VEINS = [
  [7, 0.9],
  [2, 0],
  [4, 0.35],
  [1.5, 1],
  [6, 0.12],
  [3, 0.65],
  [2, 0],
  [8, 0.45],
  [1.5, 0],
  [2, 1],
  [5, 0.2],
  [3, 0],
];

/** Ebru: bands of color drawn through a comb, then swayed from side to side. */
export function marbled(): Ornament {
  const [teeth, tooth] = [9, 20];
  const height = VEINS.reduce((sum, [thickness]) => sum + thickness, 0) * 1.4;
  const sway = (cusp: number) => 22 * Math.sin((cusp / teeth) * 2 * Math.PI);
  const at = (cusp: number, y: number, lean = 0) => pair([cusp * tooth + lean, y + sway(cusp)]);
  const scallop = (from: number, to: number, y: number) =>
    `C${at(from, y + 26, (to - from) * 2)} ${at(to, y + 26, (from - to) * 2)} ${at(to, y)}`;

  let top = 0;
  const veins = VEINS.map(([thickness, opacity]) => {
    const [upper, lower] = [top, (top += thickness * 1.4)];
    const out = times(teeth, (cusp) => scallop(cusp, cusp + 1, upper));
    const back = times(teeth, (cusp) => scallop(teeth - cusp, teeth - cusp - 1, lower));
    return {
      path: `M${at(0, upper)}${out.join('')}L${at(teeth, lower)}${back.join('')}Z`,
      opacity,
    };
  });
  const figures = [copies([{ y: -height }, {}, { y: height }], ...veins)];
  return { age: 0.2, lattice: { width: teeth * tooth, height, figures, opacity: 0.55 } };
}
