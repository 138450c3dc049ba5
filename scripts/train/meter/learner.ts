import type { Path } from '../../../engine/meter/aligner';
import { junctionFeatures, JUNCTIONS, type Junction } from '../../../engine/meter/junction';
import type { Match } from '../../../engine/meter/matcher';
import type { Mode } from '../../../engine/meter/mode';
import { EMBEDDING_UNIT, HIDDEN_UNITS, OUTPUT_SETS } from '../../../engine/meter/network';
import type { Reading } from '../../../engine/meter/reader';
import { MAX_SOUNDS } from '../../../engine/meter/sounds';
import { hasTadwir } from '../../../engine/meter/verdict';
import { bearsVowel, vowelFeatures } from '../../../engine/meter/vowels';
import type { Weights } from '../../../engine/meter/weights';
import { markingOf, NO_VOWEL, parseWord, VOWEL_MARKS } from '../../../engine/meter/words';
import { classifierTeacher } from './adagrad';
import { createFootCounter } from './footCounter';
import { seededRandom } from './random';
import { readerTeacher } from './readerTeacher';

/** The bytes that each table takes in the weights file. */
export type TableSizes = Record<'memory' | 'embeddings' | 'vowels' | 'junctions', number>;

/** Rewrites a word as someone else might type it, letter for letter: without its marks, say. */
export type Retype = (text: string) => string;

const INITIAL_SPREAD = 0.1;
const VOWEL_RATE = 0.2;
const JUNCTION_RATE = 0.5;

function junctionOf(match: Match, path: Path): Junction {
  if (!hasTadwir(match, path)) return 'pause';
  return path.arcs.length < match.sadr.length + match.ajuz.length ? 'split' : 'whole';
}

/** Learns a mode's weights from verses as they are aligned. It starts from the rules' own costs. */
export function createLearner(mode: Mode, sizes: TableSizes) {
  const random = seededRandom(1);
  const counter = createFootCounter(mode.meters);
  const footCosts = () => ({
    line: counter.costsOf('line'),
    verse: counter.costsOf('verse'),
    rhymed: counter.costsOf('rhymed'),
  });
  const tables = {
    memory: new Float32Array(sizes.memory),
    embeddings: new Float32Array(sizes.embeddings - (sizes.embeddings % HIDDEN_UNITS)).map(
      () => ((random() - 0.5) * INITIAL_SPREAD) / EMBEDDING_UNIT,
    ),
    outputs: new Float32Array(OUTPUT_SETS * MAX_SOUNDS * HIDDEN_UNITS),
    vowels: new Float32Array(sizes.vowels),
    junctions: new Float32Array(sizes.junctions),
    ...footCosts(),
  };
  const teachReader = readerTeacher(mode.letterChoices, tables);
  const teachVowel = classifierTeacher(tables.vowels, VOWEL_MARKS.length, VOWEL_RATE);
  const teachJunction = classifierTeacher(tables.junctions, JUNCTIONS.length, JUNCTION_RATE);

  return {
    /** The reader's tables go on learning in place; the feet's costs are as counted so far. */
    weights: (): Weights => ({ ...tables, ...footCosts() }),

    /** Teaches the reader a run of words as `retype` spells them. */
    learnReadings(readings: Pick<Reading, 'place' | 'sounds'>[], retype: Retype): void {
      const words = readings.map(({ place }) => parseWord(retype(place.word.text)));
      const marking = markingOf(words);
      readings.forEach(({ place: { opensLine, follower }, sounds }, i) => {
        const place = {
          word: words[i],
          before: words[i - 1],
          after: words[i + 1],
          opensLine,
          follower,
          marking,
        };
        teachReader(place, sounds);
        // Some words end a ṣadr only when it rhymes, and would otherwise be unknown there.
        if (follower === 'rhyme' && place.after)
          teachReader({ ...place, follower: 'caesura' }, sounds);
      });
    },

    /** Teaches the vowel classifier the vowels that were typed. */
    learnVowels(reading: Reading): void {
      reading.place.word.letters.forEach(({ vowel }, index) => {
        if (vowel !== NO_VOWEL && bearsVowel(reading.sounds[index]))
          teachVowel(vowelFeatures(reading, index), vowel);
      });
    },

    /** Counts a sound path's form and feet, and learns how its hemistichs meet. */
    learnFeet(match: Match, path: Path): void {
      const junction = junctionOf(match, path);
      counter.count(match.layout, path, junction !== 'pause');
      if (match.ajuz.length)
        teachJunction(junctionFeatures(match.sadr, match.ajuz), JUNCTIONS.indexOf(junction));
    },
  };
}

export type Learner = ReturnType<typeof createLearner>;
