import type { Line } from '../poem/scanPoem';
import { classicalEnding, vernacularEnding, type Ending } from './rawi';
import { sharedRawi } from './sharedRawi';

interface LineRhyme {
  rawi: string;
  /** It leaves the rawī that the other lines keep. */
  strays: boolean;
}

export interface VerseRhyme {
  /** Of the verse's last hemistich. */
  last: LineRhyme;
  /** Null unless the poem's ṣadrs keep a rhyme of their own. */
  sadr: LineRhyme | null;
}

export interface PoemRhyme {
  /** Null where the verses keep no single rawī, as in couplets and quatrains. */
  rawi: string | null;
  sadrRawi: string | null;
  verses: VerseRhyme[];
}

interface VerseEndings {
  last: Ending;
  sadr: Ending | null;
  /** Its two halves rhyme with each other. */
  isCouplet: boolean;
}

/** A poem is judged again after every edit, so each line's endings are worked out only once. */
function endingsBy(endingOf: (hemistich: string) => Ending) {
  const known = new WeakMap<Line, VerseEndings>();
  function study({ sadr: first, ajuz }: Line): VerseEndings {
    const [last, sadr] = ajuz ? [endingOf(ajuz), endingOf(first)] : [endingOf(first), null];
    return { last, sadr, isCouplet: sadr?.rawis.includes(last.rawis[0]) ?? false };
  }
  return (line: Line) => {
    const endings = known.get(line) ?? study(line);
    known.set(line, endings);
    return endings;
  };
}

/** Lines in a row on another rawī, `length` or more, are a new section and not a slip. */
function isInSection(others: (string | null)[], index: number, length: number): boolean {
  let [first, last] = [index, index];
  while (index - first < length && others[first - 1] === others[index]) first--;
  while (last - index < length && others[last + 1] === others[index]) last++;
  return last - first + 1 >= length;
}

function judge(endings: Ending[], rawi: string | null, sectionLength: number): LineRhyme[] {
  const others = endings.map(({ rawis }) => (rawi && rawis.includes(rawi) ? null : rawis[0]));
  return others.map((other, index) => ({
    rawi: other ?? rawi ?? '',
    strays: rawi !== null && other !== null && !isInSection(others, index, sectionLength),
  }));
}

/** In a muzdawij each verse has a rhyme of its own. A first verse proves nothing: most are couplets. */
function judgeLasts(verses: VerseEndings[], rawi: string | null, sectionLength: number) {
  const lines = judge(
    verses.map(({ last }) => last),
    rawi,
    sectionLength,
  );
  const kept = verses.filter((_, index) => !lines[index].strays);
  const witnesses = kept.length > 1 ? kept.slice(1) : kept;
  const isMuzdawij = witnesses.filter(({ isCouplet }) => isCouplet).length * 2 > witnesses.length;
  const isExcused = (line: LineRhyme, index: number) =>
    line.strays && isMuzdawij && verses[index].isCouplet;
  if (!lines.some(isExcused)) return { rawi, lines };
  return { rawi: null, lines: lines.map((line) => ({ ...line, strays: false })) };
}

const CLASSICAL_SECTION = 3;
/** A quatrain is two verses. */
const VERNACULAR_SECTION = 2;

const classicalEndings = endingsBy(classicalEnding);
const vernacularEndings = endingsBy(vernacularEnding);

/** Takes cleaned lines. */
export function classicalRhyme(poem: readonly Line[]): PoemRhyme {
  const verses = poem.map(classicalEndings);
  // Two verses cannot outvote each other, so the first one sets the rawī.
  const opening = verses.length === 2 ? verses[0].last.rawis[0] : null;
  const shared = sharedRawi(verses.map(({ last }) => last)) ?? opening;
  const { rawi, lines } = judgeLasts(verses, shared, CLASSICAL_SECTION);
  return { rawi, sadrRawi: null, verses: lines.map((last) => ({ last, sadr: null })) };
}

/** Nabaṭī verse has two rhymes, one for the ṣadrs and one for the ʿajuzes. */
export function vernacularRhyme(poem: readonly Line[]): PoemRhyme {
  const verses = poem.map(vernacularEndings);
  const shared = sharedRawi(verses.map(({ last }) => last));
  const { rawi, lines } = judgeLasts(verses, shared, VERNACULAR_SECTION);
  const sadrEndings = verses.flatMap(({ sadr }) => sadr ?? []);
  const sadrRawi = rawi && sadrEndings.length > 1 ? sharedRawi(sadrEndings) : null;
  const sadrLines = judge(sadrEndings, sadrRawi, VERNACULAR_SECTION);
  let sadrCount = 0;
  return {
    rawi,
    sadrRawi,
    verses: verses.map(({ sadr, isCouplet }, index) => {
      const line = sadr && sadrRawi ? sadrLines[sadrCount++] : null;
      // A ṣadr may take the ʿajuz's rhyme instead, as an opening verse often does.
      return { last: lines[index], sadr: line && { ...line, strays: line.strays && !isCouplet } };
    }),
  };
}
