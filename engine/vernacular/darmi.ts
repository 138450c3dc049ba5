import { mayRhyme } from '../meter/junction';
import type { HemistichScan, VerseScan } from '../meter/types';
import { parseWord } from '../meter/words';
import { foldSpelling } from '../text/fold';
import { PAUSE } from './table/feet';

const isStrained = ({ breaks, words }: HemistichScan) =>
  breaks.length > 0 || words.some(({ isUnusual }) => isUnusual);

const lastWord = ({ words }: HemistichScan) => foldSpelling(words[words.length - 1].text);

function rhymes(first: string, second: string): boolean {
  if (/.ه$/.test(first) && /.ه$/.test(second)) return first.slice(-2) === second.slice(-2);
  return mayRhyme(parseWord(first), parseWord(second));
}

/**
 * Dārmī pauses where masḥūb has a helper vowel, so its words scan as masḥūb too, and the far
 * commoner meter would always win. Only a rhyme between the hemistichs gives it away or, in a
 * lone one, the accent.
 */
export function mayBeDarmi({ nearest, hemistichs }: VerseScan, isNorthern: boolean): boolean {
  if (nearest.id !== 'mashub' && !hemistichs.some(isStrained)) return false;
  const [sadr, ajuz] = hemistichs;
  return ajuz ? rhymes(lastWord(sadr), lastWord(ajuz)) : isNorthern;
}

/** Whether a verse that was scanned as dārmī is sound, with a full pause in each hemistich. */
export function isPlainDarmi({ hemistichs }: VerseScan): boolean {
  return hemistichs.every(
    ({ breaks, feet }) =>
      !breaks.length && feet.some(({ variations }) => variations.includes(PAUSE)),
  );
}

/** The dārmī scan in place of the first one, whose rivals it keeps. */
export function preferDarmi(darmi: VerseScan, first: VerseScan): VerseScan {
  return {
    ...darmi,
    alternatives: first.meter?.id === 'mashub' ? [first.meter] : [],
    costs: [
      ...darmi.costs,
      ...first.costs
        .filter(({ meter }) => meter !== 'darmi')
        .map((rival) => ({ ...rival, cost: rival.cost + 1 })),
    ],
  };
}
