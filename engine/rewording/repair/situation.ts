import type { Layout } from '../../meter/automaton';
import { mayRhyme } from '../../meter/junction';
import type { HemistichScan, VerseScan } from '../../meter/types';
import { parseWord } from '../../meter/words';
import { ANY_PAUSE, Next } from '../search/graph';
import type { Line } from './leeway';

/** What the rest of its verse asks of a broken hemistich. */
export interface Situation {
  line: Line;
  /** The word of a tadwīr, which belongs to both hemistichs and is left alone. */
  shared: string | undefined;
  layout: Layout;
  /** How the hemistich may end, as bits of `Next`. */
  pauses: number;
  beatsBefore: string;
  beatsAfter: string;
  /** The cost of ending the hemistich on another rhyme. */
  rhymeCost: number;
}

/** A lone hemistich may be an ʿajuz, and vernacular ṣadrs often keep a rhyme of their own. */
const LONE_RHYME_COST = 2;
const VERNACULAR_SADR_RHYME_COST = 5;

const lastWord = ({ words }: HemistichScan) => parseWord(words[words.length - 1].text);

export function situationOf(scan: VerseScan, index: number, isClassical: boolean): Situation {
  const own = scan.hemistichs[index];
  const partner: HemistichScan | undefined = scan.hemistichs[1 - index];
  const typed = own.text.split(' ');
  if (!partner) {
    const line = { before: [], words: typed, after: [] };
    return {
      line,
      shared: undefined,
      layout: 'line',
      pauses: ANY_PAUSE,
      beatsBefore: '',
      beatsAfter: '',
      rhymeCost: LONE_RHYME_COST,
    };
  }
  const sharedAt = scan.hasTadwir && typed.length > 1 ? (index ? 0 : typed.length - 1) : -1;
  const shared = own.words.filter((_, at) => at === sharedAt);
  const words = typed.filter((_, at) => at !== sharedAt);
  const heard =
    scan.hasTadwir && !partner.breaks.length
      ? partner.words.map(({ pattern }) => pattern)
      : partner.feet.map(({ expectedPattern }) => expectedPattern);
  const whole = { text: partner.text, pattern: heard.join('') };
  const fixed = index ? [whole, ...shared] : [...shared, whole];
  const others = fixed.flatMap(({ text }) => text.split(' '));
  const beats = fixed.map(({ pattern }) => pattern.replace(/\//g, '1')).join('');
  const layout = mayRhyme(lastWord(own), lastWord(partner)) ? 'rhymed' : 'verse';
  const common = { shared: shared[0]?.text, layout } as const;
  if (index) {
    const line = { before: others, words, after: [] };
    return {
      ...common,
      line,
      pauses: Next.rhyme,
      beatsBefore: beats,
      beatsAfter: '',
      rhymeCost: Infinity,
    };
  }
  return {
    ...common,
    line: { before: [], words, after: others },
    pauses: layout === 'rhymed' ? ANY_PAUSE : Next.caesura,
    beatsBefore: '',
    beatsAfter: beats,
    rhymeCost: shared.length
      ? 0
      : scan.hasTasri
        ? Infinity
        : isClassical
          ? 0
          : VERNACULAR_SADR_RHYME_COST,
  };
}
