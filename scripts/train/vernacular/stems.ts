import type { Follower } from '../../../engine/meter/mode';
import { createReader, type Reading } from '../../../engine/meter/reader';
import { parseWord } from '../../../engine/meter/words';
import { stripMarks, SUKUN } from '../../../engine/text/marks';
import { VERNACULAR_MODE } from '../../../engine/vernacular/mode';
import type { Verse } from '../classicalCorpus';
import type { Learner } from '../meter/learner';
import { shuffled, type Random } from '../meter/random';
import { withStemVowels, withSureVowels } from './vowels';

const STEM_COUNT = 100_000;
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
function commonWords(verses: Verse[]): string[] {
  const counts = new Map<string, number>();
  for (const { sadr, ajuz } of verses) {
    for (const word of `${sadr} ${ajuz}`.split(' ')) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const outlines = new Map<string, { word: string; count: number }>();
  for (const [word, count] of counts) {
    if (UNMARKED.test(word) || word === stripMarks(word)) continue;
    const outline = outlineOf(word);
    outlines.set(outline, { word, count: count + (outlines.get(outline)?.count ?? 0) });
  }
  return [...outlines.values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, STEM_COUNT)
    .map(({ word }) => word);
}

/** In a vowelled word a missing shadda or hamza is meant, which the reader does not assume. */
const keepsOutline = ({ place: { word }, sounds }: Reading) =>
  sounds.every(({ isDoubled, beats }, index) => {
    const { char, hasShadda } = word.letters[index];
    if (char === 'ا') return !beats.includes('1');
    return hasShadda || !isDoubled || (word.bare[index - 1] === 'ل' && !sounds[index - 1].beats);
  });

function sample(readings: Reading[], random: Random): Reading | undefined {
  const odds = readings.map(({ cost }) => Math.exp(-cost));
  let draw = random() * odds.reduce((sum, each) => sum + each, 0);
  return readings.find((_, index) => (draw -= odds[index]) <= 0);
}

/** Vernacular poets often leave out hamzas, and the dots of ة. */
const typeLoosely = (text: string) =>
  stripMarks(text)
    .replace(/^(و?(?:ال)?)[أإ]/, '$1ا')
    .replace(/ة$/, 'ه');

/**
 * Teaches the reader the stems that the dialects share with fuṣḥā, from vowelled classical verse.
 * Whatever an outline leaves open is drawn from the reader's own beliefs, and so stays as it was.
 */
export function learnStems(learner: Learner, verses: Verse[], random: Random): void {
  const read = createReader(VERNACULAR_MODE, learner.weights());
  const vowelled = shuffled(commonWords(verses), random);
  for (let start = 0; start < vowelled.length; start += WORDS_PER_RUN) {
    const words = vowelled
      .slice(start, start + WORDS_PER_RUN)
      .map(outlineOf)
      .map(parseWord);
    const readings = words.flatMap((word, index) => {
      const follower = FOLLOWERS[Math.floor(random() * FOLLOWERS.length)];
      const [before, after] = [words[index - 1], words[index + 1]];
      const place = { word, before, after, opensLine: false, follower, marking: 0 };
      const reading = sample(read(place).filter(keepsOutline), random);
      if (!reading) return [];
      learner.learnVowels(withSureVowels(withStemVowels(reading, vowelled[start + index], random)));
      return reading;
    });
    learner.learnReadings(readings, random() < 0.5 ? typeLoosely : stripMarks);
  }
}
