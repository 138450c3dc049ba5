/** Words as the scanner's own reader hears them, for text whose vowels are not all known. */
import { FOLLOWERS, type Mode, type Place } from '../../meter/mode';
import { createReader, type Reading } from '../../meter/reader';
import type { Sound } from '../../meter/sounds';
import { vowelsOf } from '../../meter/vowels';
import type { Weights } from '../../meter/weights';
import { NO_VOWEL, parseWord, type Letter } from '../../meter/words';
import { markedLetters } from '../../meter/writing';
import { ANY_WORD, joinTerms, lazyTerm, Next, type Term, type Wording } from '../search/graph';
import { vowelledTerm } from '../search/vowelledTerm';

export interface Setting extends Pick<Place, 'before' | 'after' | 'marking'> {
  /** Only a word that may close the line is read in pause. */
  pauses: number;
  /** What the word may be, if the grammar knows it: the likeliest first. */
  vowellings: string[];
}

export interface TermReader {
  termOf(text: string, setting: Setting): Term;
  /** A word with the marks of one letter changed, where that gives a likely reading. */
  remarkings(text: string, setting: Setting): Wording[];
}

/** A reading that costs this much more than a word's likeliest would force the fit. */
const FORCED_READING = 4.6;
const LIKELY_READING = 3;
const OTHER_VOWELLING_COST = 0.4;
const UNKNOWN_VOWELLING_COST = 3;
const MARKED_LETTER = /[^\u064B-\u0652\u0670][\u064B-\u0652\u0670]*/g;

function contradicts({ mark, isDoubled }: Sound, letter: Letter): boolean {
  if (mark === 'none') return false;
  if (letter.hasShadda && !isDoubled) return true;
  if (letter.hasTanwin) return mark !== 'tanwin';
  return letter.vowel === NO_VOWEL ? letter.hasSukun && mark !== 'sukun' : mark !== 'vowel';
}

/** The reader accepts rhythms that no vowelling of the word has. A repair must not rest on one. */
function strangeness(vowellings: string[], { beats, place }: Reading): number {
  const pronoun = place.word.bare.endsWith('ه')
    ? 'his'
    : place.word.bare.endsWith('ي')
      ? 'my'
      : undefined;
  const rank = vowellings.findIndex((text) =>
    [vowelledTerm(text), vowelledTerm(text, pronoun)].some((term) =>
      term(place.opensLine).some(
        (saying) => saying.beats === beats && saying.next & Next[place.follower],
      ),
    ),
  );
  return !rank || !vowellings.length ? 0 : rank > 0 ? OTHER_VOWELLING_COST : UNKNOWN_VOWELLING_COST;
}

/** `strictness` weighs the reader's costs. */
export function createTermReader(mode: Mode, weights: Weights, strictness: number): TermReader {
  const read = createReader(mode, weights);

  function readings(
    text: string,
    { pauses, ...setting }: Setting,
    opensLine: boolean,
    beam: number,
  ): Reading[] {
    const word = parseWord(text);
    return FOLLOWERS.filter((follower) => Next[follower] & (ANY_WORD | pauses)).flatMap(
      (follower) =>
        read({ ...setting, word, opensLine, follower }).filter(
          ({ cost }, _, [best]) => cost <= best.cost + beam,
        ),
    );
  }

  const wordTerm = (text: string, setting: Setting) =>
    lazyTerm((opensLine) =>
      readings(text, setting, opensLine, FORCED_READING / strictness).map((reading) => ({
        text,
        beats: reading.beats,
        next: Next[reading.place.follower],
        // Where the reader is sure, it is the grammar that lacks the word.
        cost: Math.max(
          0,
          strictness * reading.cost +
            Math.min(1, reading.cost) * strangeness(setting.vowellings, reading),
        ),
      })),
    );

  function remarkings(text: string, setting: Setting): Wording[] {
    const { bare, letters, markedLetters: markCount } = parseWord(text);
    if (!markCount) return [];
    const spellings = new Map<string, number>();
    for (const reading of readings(bare, { ...setting, marking: 0 }, false, LIKELY_READING)) {
      const wrong = letters.flatMap((letter, at) =>
        contradicts(reading.sounds[at], letter) ? [at] : [],
      );
      if (wrong.length !== 1) continue;
      const [at] = wrong;
      const vowels = vowelsOf(weights.vowels, reading);
      const quality = [letters[at], parseWord(setting.vowellings[0] ?? text).letters[at]].find(
        (letter) => letter && letter.vowel !== NO_VOWEL,
      )?.vowel;
      if (quality !== undefined) vowels[at] = { quality, isSure: true };
      const spelling: string[] = text.replace(/([اى])ً/, 'ً$1').match(MARKED_LETTER) ?? [];
      spelling[at] = markedLetters(reading, vowels)[at];
      const to = spelling.join('');
      spellings.set(to, Math.min(reading.cost, spellings.get(to) ?? Infinity));
    }
    return [...spellings].map(([to, cost]) => ({
      term: wordTerm(to, setting),
      cost: 0.3 + cost / 2,
      changes: [{ kind: 'mark', from: text, to }],
    }));
  }

  return {
    termOf: (text, setting) => joinTerms(text.split(' ').map((word) => wordTerm(word, setting))),
    remarkings,
  };
}
