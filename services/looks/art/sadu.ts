import { times, type Size } from '../geometry';
import { copies, type Figure, type Ornament, type Tone } from './figure';
import { rectangle } from './paths';

// Bedouin weaving, charted as a weaver would: one character to a stitch.
const EYE = [
  '#.....###.....#.',
  '.....##.##......',
  '....##...##.....',
  '...##..#..##...#',
  '..##..###..##...',
  '.##..##.##..##..',
];
const TEETH = ['...#....', '..###...', '.#####..', '#######.'];
const SEEDS = ['##..', '..##'];

const STITCH = { width: 2.5, height: 2.6 };
const REPEAT = 16;

interface Band {
  chart: string[];
  yarn: Tone;
  field?: Tone;
}

const plain = (yarn: Tone): Band => ({ chart: ['#'], yarn });
const GAP: Band = { chart: ['.'], yarn: 'tint' };
const DIAMONDS = ['.', ...EYE, ...EYE.slice(0, -1).reverse(), '.'];

/** From the page's edge inwards. A short page has room for the inner bands only. */
const OUTER: Band[] = [
  GAP,
  GAP,
  { chart: TEETH, yarn: 'shade' },
  { chart: SEEDS, yarn: 'light', field: 'shade' },
  plain('shade'),
  GAP,
  plain('tint'),
  plain('tint'),
];
const INNER: Band[] = [
  { chart: DIAMONDS, yarn: 'light', field: 'shade' },
  plain('tint'),
  plain('tint'),
  GAP,
  { chart: SEEDS, yarn: 'light', field: 'shade' },
  plain('shade'),
  { chart: [...TEETH].reverse(), yarn: 'shade' },
];

function weave(bands: Band[]) {
  const figures: Figure[] = [];
  let depth = 0;
  for (const { chart, yarn, field } of bands) {
    const top = depth;
    const stitches = chart.flatMap((row, down) =>
      times(REPEAT, (across) =>
        row[across % row.length] === '#'
          ? rectangle({
              x: across * STITCH.width,
              y: top + down * STITCH.height,
              width: STITCH.width * 0.84,
              height: STITCH.height,
            })
          : '',
      ),
    );
    const height = chart.length * STITCH.height;
    if (field) {
      const path = rectangle({ x: -0.3, y: top, width: REPEAT * STITCH.width + 0.6, height });
      figures.push({ path, tone: field });
    }
    if (stitches.some(Boolean)) figures.push({ path: stitches.join(''), tone: yarn });
    depth += height;
  }
  return { figures, depth };
}

export function sadu({ width, height }: Size): Ornament {
  const { figures, depth } = weave(height > width * 1.5 ? [...OUTER, ...INNER] : INNER);
  const scale = (height * 0.155) / depth;
  const pitch = REPEAT * STITCH.width * scale;
  const count = Math.ceil(width / pitch) + 1;
  const start = (width - count * pitch) / 2;
  const strip = copies(
    times(count, (index) => ({ x: start + index * pitch, scale })),
    ...figures,
  );
  return {
    figures: [copies([{}, { x: width, y: height, turn: 180 }], strip)],
    clearance: [0, depth * scale + 8],
  };
}
