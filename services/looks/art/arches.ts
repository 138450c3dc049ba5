import { distance, inset, radians, times, type Point, type Size } from '../geometry';
import { copies, type Figure, type Frame } from './figure';
import { PALMETTE } from './motifs';
import { circle, diamond, pair } from './paths';

const MOULDING = 5;

/** The wall on each side of an opening. A wide page has more to spare. */
const jambOn = ({ width, height }: Size) => Math.max(22, (width - height) * 0.2);

/** An outline and the hairline that follows it inside. `trace` draws it this far in. */
function moulded(trace: (within: number) => string) {
  const window = trace(0);
  const figures: Figure[] = [
    { path: window, line: 2.2 },
    { path: trace(MOULDING), line: 0.6 },
  ];
  return { window, figures };
}

/** An arch rises as high as the page allows, and flattens on a wide one. */
function archOn(page: Size) {
  const { width, height } = page;
  const jamb = jambOn(page);
  const apex = Math.max(14, (height - width) * 0.17);
  const rise = Math.min(height * 0.25, width * 0.5);
  const sill = height - Math.max(16, apex * 0.7);
  const top = apex + rise * 0.8;
  const opening = {
    x: jamb + 20,
    y: top,
    width: width - 2 * (jamb + 20),
    height: sill - top - Math.max(16, rise * 0.3),
  };
  const field = { x: jamb, y: apex, width: width - 2 * jamb, height: sill - apex };
  return { jamb, field, apex, rise, spring: apex + rise, sill, opening, middle: width / 2 };
}

const LAMP: Figure[] = [
  { path: 'M0 0L-8 17M0 0L8 17M0 0V17', line: 0.5 },
  { path: 'M-10 17H10L5 28C15 32 14 43 4 46L7 51H-7L-4 46C-14 43-15 32-5 28Z' + circle(1.8) },
  { path: 'M-5 28H5M-4 46H4', line: 0.8, tone: 'ground' },
  { path: [-6.5, 0, 6.5].map((x) => diamond(2.2, 3.6, [x, 37])).join(''), tone: 'ground' },
];

/** A pointed niche, with its lamp where there is height to hang one. */
export function mihrab(page: Size): Frame {
  const { jamb, field, apex, rise, spring, sill, opening, middle } = archOn(page);
  const { window, figures } = moulded((within) => {
    const half = middle - jamb - within;
    const at = (across: number, up: number) =>
      pair([middle + across * half, spring - up * (rise - within * 1.4)]);
    const haunch = (side: number) => [at(side, 0.66), at(side * 0.24, 0.62)];
    return `M${middle - half} ${sill - within}V${spring}C${haunch(-1).join(' ')} ${at(0, 1)}C${haunch(1).reverse().join(' ')} ${at(1, 0)}V${sill - within}Z`;
  });
  const scale = Math.min(1, rise / 130);
  const hook = opening.y - 58 * scale;
  const lamp = [
    { path: `M${middle} ${apex + 7}V${hook}`, line: 0.6 },
    copies([{ x: middle, y: hook, scale }], ...LAMP),
  ];
  return { window, field, opening, figures: [...figures, ...lamp] };
}

/** Evenly spaced points from end to end of half an ellipse. */
function alongArch(half: number, rise: number, count: number): Point[] {
  const fine = times(181, (degree): Point => [
    -half * Math.cos(radians(degree)),
    -rise * Math.sin(radians(degree)),
  ]);
  let length = 0;
  const run = fine.map((point, index) => (length += distance(fine[Math.max(0, index - 1)], point)));
  return times(
    count + 1,
    (cusp) => fine[run.findIndex((sofar) => sofar >= (length * cusp) / count - 1e-6)],
  );
}

/** The many-lobed arch of Córdoba and the Aljafería. */
export function lobed(page: Size): Frame {
  const { jamb, field, rise, spring, sill, opening, middle } = archOn(page);
  const lobes = 2 * Math.round((middle + rise * 0.6) / 56) + 1;
  const arch = moulded((within) => {
    const half = middle - jamb - within;
    const cusps = alongArch(half - 12, rise - 14 - within, lobes).map(([x, y]): Point => [
      middle + x,
      spring + y,
    ]);
    const foils = cusps.slice(1).map((cusp, index) => {
      const radius = distance(cusps[index], cusp) * 0.56;
      return `A${pair([radius, radius])} 0 0 1 ${pair(cusp)}`;
    });
    const impost = spring + 6 + within;
    return `M${middle - half} ${sill - within}V${impost}h12V${spring}${foils.join('')}V${impost}h12V${sill - within}Z`;
  });
  return { ...arch, field, opening: { ...opening, x: opening.x + 8, width: opening.width - 16 } };
}

/** A bookbinder's panel: notched shoulders that sweep up to a finial at each end. */
export function cartouche(page: Size): Frame {
  const { width, height } = page;
  const jamb = jambOn(page);
  const tip = Math.max(22, (height - width) * 0.3);
  const sweep = Math.min(56, height * 0.085);
  const { window, figures } = moulded((within) => {
    const half = width / 2 - jamb - within;
    const shoulder = height / 2 - tip - sweep - within;
    const end = (sign: number) => {
      const at = (x: number, y: number) =>
        pair([width / 2 + sign * x, height / 2 - sign * (shoulder + y)]);
      const notch = half - 16;
      const swell = (side: number) => [
        at(side * notch * 0.8, sweep * 0.9),
        at(side * notch * 0.2, sweep * 0.1),
      ];
      return (
        `${at(-half, -16)}Q${at(-notch, -16)} ${at(-notch, 0)}` +
        `C${swell(-1).join(' ')} ${at(0, sweep - within * 0.3)}` +
        `C${swell(1).reverse().join(' ')} ${at(notch, 0)}` +
        `Q${at(notch, -16)} ${at(half, -16)}`
      );
    };
    return `M${end(1)}L${end(-1)}Z`;
  });
  const scale = sweep / 62;
  const reach = tip + 12 + 26 * scale;
  const finials = [
    { x: width / 2, y: reach, scale },
    { x: width / 2, y: height - reach, scale, turn: 180 },
  ];
  return {
    window,
    figures: [...figures, copies(finials, PALMETTE)],
    field: inset(page, jamb, tip),
    opening: inset(page, jamb + 22, tip + sweep + 10),
  };
}
