import type { Arrangement } from '../../../constants/lookIds';
import type { VerseText } from '../../poems/poemSchema';
import { wrapEvenly, type Measure } from './wrap';

/** Verses set out in ems, with x measured from their middle and y from their top. */
export interface Block {
  width: number;
  height: number;
  /** The common width of the hemistichs. */
  column: number;
  linesEach: number;
  lines: { text: string; x: number; top: number }[];
  /** The middles of the small ornaments that part hemistichs. */
  dividers: { y: number; width: number }[];
}

// In ems.
const GUTTER = 1.7;
const DIVIDER_HEIGHT = 0.8;
const VERSE_GAP = 0.35;
/** How far a staggered second hemistich stands to the left, as a share of its width. */
const STAGGER = { alone: 0.2, several: 0.5 };

/** Several verses are never stacked: a dīwān sets them staggered or in two columns. */
export function arrangementFor(chosen: Arrangement, verseCount: number): Arrangement {
  if (chosen !== 'stacked' || verseCount <= 1) return chosen;
  return verseCount > 3 ? 'columns' : 'staggered';
}

export function arrange(
  verses: VerseText[],
  arrangement: Arrangement,
  linesEach: number,
  { measure, lineHeight }: { measure: Measure; lineHeight: number },
): Block {
  const wrapped = verses.map(({ sadr, ajuz }) =>
    [sadr, ajuz].flatMap((half) => (half ? [wrapEvenly(half, linesEach, measure)] : [])),
  );
  const column = Math.max(1, ...wrapped.flat(2).map(measure));
  const hasPairs = wrapped.some((halves) => halves.length === 2);
  const stagger = column * (verses.length === 1 ? STAGGER.alone : STAGGER.several);
  const spread = hasPairs
    ? { stacked: 0, staggered: stagger, columns: column + GUTTER }[arrangement]
    : 0;

  const lines: Block['lines'] = [];
  const dividers: Block['dividers'] = [];
  let height = 0;

  function set(texts: string[], x: number, top: number) {
    texts.forEach((text, row) => lines.push({ text, x, top: top + row * lineHeight }));
    height = Math.max(height, top + texts.length * lineHeight);
  }

  wrapped.forEach(([first = [], second], index) => {
    if (index > 0) height += VERSE_GAP * (arrangement === 'columns' ? linesEach - 0.5 : linesEach);
    const top = height;
    set(first, second ? spread / 2 : 0, top);
    if (!second) return;
    if (arrangement === 'stacked') {
      dividers.push({ y: height + DIVIDER_HEIGHT / 2, width: Math.min(column * 0.6, 7) });
      height += DIVIDER_HEIGHT;
    }
    if (arrangement === 'staggered' && linesEach > 1) height += VERSE_GAP;
    set(second, -spread / 2, arrangement === 'columns' ? top : height);
    if (arrangement === 'columns') dividers.push({ y: (top + height) / 2 + 0.1, width: 0 });
  });

  return { width: column + spread, height, column, linesEach, lines, dividers };
}
