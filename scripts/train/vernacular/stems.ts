import type { Follower } from '../../../engine/meter/mode';
import { createReader, type Reading } from '../../../engine/meter/reader';
import { parseWord } from '../../../engine/meter/words';
import { stripMarks, SUKUN } from '../../../engine/text/marks';
import { VERNACULAR_MODE } from '../../../engine/vernacular/mode';
import type { Verse } from '../classicalCorpus';
import type { Learner } from '../meter/learner';
import { shuffled, type Random } from '../meter/random';
import { typeLoosely } from './corpus';
import { DIALECT_WORDS } from './dialectWords';
import { teachVowels, withStemVowels } from './vowels';

interface Stem {
  vowelled: string;
  outline: string;
  count: number;
  takesTanwin: boolean;
}

const STEM_COUNT = 100_000;
/** Rarer words would only crowd the vowels' table. */
const VOWELLED_COUNT = 8;
/** How often a word that can take tanwīn is taught with it. */
const TANWIN_SHARE = 0.4;
const DIALECT_REPEATS = 12;
const WORDS_PER_RUN = 10;
const FOLLOWERS: Follower[] = ['moving', 'moving', 'moving', 'still', 'caesura', 'rhyme'];
/** A consonant with no mark, other than a last letter, the article or a letter before alif. */
const UNMARKED = /[^اآىويل\u064B-\u0652](?![\u064B-\u0652ا]|$)/;

/** What a word keeps in the dialects: its doubled letters, long vowels and closed syllables. */
function outlineOf(vowelled: string): string {
  return vowelled
    .replace(/([وي])(?![\u064B-\u0652ا]|$)/g, `$1${SUKUN}`)
    .replace(
      /[\u064B-\u0650\u0652](?=\u0651?$)|(?<![وي])[\u064B-\u0650]|(?<=^.)[\u064E-\u0650]/g,
      '',
    );
}

/** The commonest fully vowelled words, one for each outline. */
function commonStems(verses: Verse[]): Stem[] {
  const counts = new Map<string, number>();
  for (const { sadr, ajuz } of verses) {
    for (const word of `${sadr} ${ajuz}`.split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const stems = new Map<string, Stem>();
  for (const [vowelled, count] of counts) {
    if (UNMARKED.test(vowelled) || vowelled === stripMarks(vowelled)) continue;
    const outline = outlineOf(vowelled);
    const stem = stems.get(outline) ?? { vowelled, outline, count: 0, takesTanwin: false };
    stem.count += count;
    stem.takesTanwin ||= /[\u064C\u064D]/.test(vowelled);
    stems.set(outline, stem);
  }
  return [...stems.values()].sort((a, b) => b.count - a.count).slice(0, STEM_COUNT);
}

function dialectStems(): Stem[] {
  return DIALECT_WORDS.flatMap((vowelled) =>
    Array<Stem>(DIALECT_REPEATS).fill({
      vowelled,
      outline: outlineOf(vowelled),
      count: VOWELLED_COUNT,
      takesTanwin: false,
    }),
  );
}

/** In a vowelled word a missing shadda or hamza is meant, which the reader does not assume. */
const keepsOutline = ({ place: { word }, sounds }: Reading) =>
  sounds.every(({ isDoubled, beats }, index) => {
    const { char, hasShadda } = word.letters[index];
    if (char === 'ا') return !beats.includes('1');
    return hasShadda || !isDoubled || (word.bare[index - 1] === 'ل' && !sounds[index - 1].beats);
  });

const hasTanwin = ({ sounds }: Reading) => sounds.some(({ mark }) => mark === 'tanwin');

function sample(readings: Reading[], random: Random): Reading | undefined {
  const odds = readings.map(({ cost }) => Math.exp(-cost));
  let draw = random() * odds.reduce((sum, each) => sum + each, 0);
  return readings.find((_, index) => (draw -= odds[index]) <= 0);
}

/**
 * Teaches the reader the stems that the dialects share with fuṣḥā, from vowelled classical verse.
 * Whatever an outline leaves open is drawn from the reader's own beliefs, and so stays as it was.
 */
export function learnStems(learner: Learner, verses: Verse[], random: Random): void {
  const read = createReader(VERNACULAR_MODE, learner.weights());
  const stems = shuffled([...commonStems(verses), ...dialectStems()], random);
  for (let start = 0; start < stems.length; start += WORDS_PER_RUN) {
    const run = stems.slice(start, start + WORDS_PER_RUN);
    const words = run.map(({ outline }) => parseWord(outline));
    const readings = run.flatMap(({ vowelled, count, takesTanwin }, index) => {
      const follower = FOLLOWERS[Math.floor(random() * FOLLOWERS.length)];
      const [before, word, after] = [-1, 0, 1].map((offset) => words[index + offset]);
      const place = { word, before, after, opensLine: false, follower, marking: 0 };
      const isNunated = takesTanwin && follower === 'moving' && random() < TANWIN_SHARE;
      const fitting = read(place).filter(
        (each) => keepsOutline(each) && hasTanwin(each) === isNunated,
      );
      const reading = sample(fitting, random);
      if (reading && count >= VOWELLED_COUNT)
        teachVowels(learner, withStemVowels(reading, vowelled, random));
      return reading ?? [];
    });
    learner.learnReadings(readings, random() < 0.5 ? typeLoosely : stripMarks);
  }
}
