import { mayRhyme } from '../meter/junction';
import type { HemistichScan, VerseScan } from '../meter/types';
import { parseWord } from '../meter/words';
import { foldSpelling } from '../text/fold';

const IRAQI_LETTERS = /[چگ]/;

const lastWord = ({ words }: HemistichScan) => foldSpelling(words[words.length - 1].text);

function rhymes(first: string, second: string): boolean {
  if (/.ه$/.test(first) && /.ه$/.test(second)) return first.at(-2) === second.at(-2);
  return mayRhyme(parseWord(first), parseWord(second));
}

/**
 * Dārmī pauses where masḥūb has a helper vowel, so its words scan as masḥūb too. Only a rhyme
 * between the hemistichs, or Iraqi spelling, tells that the pause may be meant.
 */
export function mayBeDarmi({ hemistichs: [sadr, ajuz] }: VerseScan): boolean {
  return ajuz ? rhymes(lastWord(sadr), lastWord(ajuz)) : IRAQI_LETTERS.test(sadr.text);
}
