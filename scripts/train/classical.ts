import { writeFileSync } from 'node:fs';

import type { Path } from '../../engine/meter/aligner';
import { CLASSICAL_MODE } from '../../engine/meter/classical/mode';
import { createMatcher, type Match, type Matcher } from '../../engine/meter/matcher';
import { choosePath } from '../../engine/meter/verdict';
import { openWeights, packWeights } from '../../engine/meter/weights';
import { parseWord } from '../../engine/meter/words';
import { cleanHemistich } from '../../engine/text/hemistich';
import { stripMarks } from '../../engine/text/marks';
import { readTable } from '../dataFiles';
import { isWellVowelled, readClassicalCorpus, type Verse } from './classicalCorpus';
import { calibrate } from './meter/calibrate';
import { createLearner, type Learner, type Retype } from './meter/learner';
import { seededRandom, shuffled, type Random } from './meter/random';

const SIZES = { memory: 4_000_000, embeddings: 1_200_000, vowels: 1_050_000, junctions: 200_000 };
/** A verse that is sound only at a higher cost probably has a typo. */
const TRUSTED_COST = 17;
const LABEL_WEIGHT = 4;
const BATCH = 20_000;
const SADRS_PER_METER = 4000;
const SADRS_SHARE = 0.35;
const LOOSE_SPELLINGS = [
  [/[أإآ]/g, 'ا'],
  [/ة$/, 'ه'],
  [/ي$/, 'ى'],
] as const;

/** Most people type no marks, some a few, and some leave out hamzas and dots as well. */
function pickTypist(random: Random): Retype {
  const draw = random();
  if (draw < 0.2) return (text) => text;
  if (draw < 0.25) return (text) => (random() < 0.25 ? text : stripMarks(text));
  if (draw < 0.9) return stripMarks;
  const habits = LOOSE_SPELLINGS.filter(() => random() < 0.7);
  return (text) =>
    habits.reduce((typed, [proper, loose]) => typed.replace(proper, loose), stripMarks(text));
}

const readingsOf = ({ arcs }: Path) => arcs.flatMap(({ readings }) => readings);

/** The path in the verse's own meter, unless another fits so much better that its label is wrong. */
function trustedPath({ paths, freeCost }: Match, label: string | undefined): Path | undefined {
  if (!paths.length) return undefined;
  const labelled = paths.filter(({ graph }) => graph.meter.id === label);
  const path = choosePath(labelled[0]?.cost <= paths[0].cost + LABEL_WEIGHT ? labelled : paths);
  return path.cost - freeCost <= TRUSTED_COST ? path : undefined;
}

function learnVerse(
  learner: Learner,
  matcher: Matcher,
  { sadr, ajuz, meter }: Verse,
  retype: Retype,
): void {
  const match = matcher.matchSound({ sadr, ajuz });
  const path = trustedPath(match, meter);
  if (!path) return;
  const readings = readingsOf(path);
  learner.learnReadings(readings, retype);
  readings.forEach(learner.learnVowels);
  learner.learnFeet(match, path);
  if (readings.length === match.sadr.length + match.ajuz.length) return;
  // A ṣadr that stops in mid-word may also be typed alone.
  const [alone] = matcher.matchSound({
    sadr,
    meter: path.graph.meter.id,
    form: path.graph.form.id,
  }).paths;
  if (alone) learner.learnReadings(readingsOf(alone), retype);
}

function learnFrom(learner: Learner, verses: Verse[], random: Random): void {
  for (let start = 0; start < verses.length; start += BATCH) {
    const matcher = createMatcher(CLASSICAL_MODE, learner.weights());
    for (const verse of verses.slice(start, start + BATCH))
      learnVerse(learner, matcher, verse, pickTypist(random));
  }
}

/** Prose brings words that the verse lacks. They are fully vowelled, so their marks fix them. */
function learnWords(learner: Learner, dataDir: string, random: Random): void {
  const { read } = createMatcher(CLASSICAL_MODE, learner.weights());
  for (const { form } of shuffled(readTable<'form'>(dataDir, 'words/frequencies.tsv.gz'), random)) {
    const word = parseWord(cleanHemistich(form));
    const [reading] = read({
      word,
      before: undefined,
      after: undefined,
      opensLine: false,
      follower: 'moving',
      marking: 4,
    });
    learner.learnReadings([reading], stripMarks);
    learner.learnVowels(reading);
  }
}

/** Unvowelled ṣadrs, in equal numbers from each common meter and fewer from the rare ones. */
function evenSadrs(verses: Verse[]): Omit<Verse, 'ajuz'>[] {
  return CLASSICAL_MODE.meters.flatMap(({ id }) => {
    const own = verses.filter(({ meter }) => meter === id);
    return own
      .slice(0, Math.min(SADRS_PER_METER, SADRS_SHARE * own.length))
      .map(({ sadr }) => ({ sadr: stripMarks(sadr), meter: id }));
  });
}

export function trainClassical(dataDir: string): void {
  const random = seededRandom(7);
  const verses = shuffled(readClassicalCorpus(dataDir).training, random);
  const learner = createLearner(CLASSICAL_MODE, SIZES);
  learnFrom(
    learner,
    verses.filter((verse) => verse.meter && isWellVowelled(verse)).slice(0, BATCH),
    random,
  );
  learnWords(learner, dataDir, random);
  learnFrom(learner, verses, random);
  const learned = openWeights(packWeights(learner.weights()));
  const weights = calibrate(CLASSICAL_MODE, learned, shuffled(evenSadrs(verses), seededRandom(8)));
  writeFileSync('assets/engine/classical.bin', packWeights(weights));
}
