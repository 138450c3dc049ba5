import { writeFileSync } from 'node:fs';

import { CLASSICAL_MODE } from '../../engine/meter/classical/mode';
import { createMatcher } from '../../engine/meter/matcher';
import { packWeights } from '../../engine/meter/weights';
import { stripMarks } from '../../engine/text/marks';
import { readClassicalCorpus, type Verse } from './classicalCorpus';
import { createLearner, type Learner, type Retype } from './meter/learner';
import { seededRandom, shuffled, type Random } from './meter/random';

const SIZES = { memory: 4_200_000, embeddings: 1_300_000, vowels: 750_000, junctions: 200_000 };
/** A verse that is sound only at a higher cost probably has a typo or a wrong label. */
const TRUSTED_COST = 20;
const BATCH = 20_000;

const markShare = ({ sadr, ajuz }: Verse) =>
  1 - stripMarks(sadr + ajuz).length / (sadr + ajuz).length;

/** Most people type no marks, some a few, and some leave out hamzas and dots as well. */
function pickTypist(random: Random): Retype {
  const draw = random();
  if (draw < 0.2) return (text) => text;
  if (draw < 0.25) return (text) => (random() < 0.25 ? text : stripMarks(text));
  if (draw < 0.96) return stripMarks;
  return (text) =>
    stripMarks(text)
      .replace(/[أإآ]/g, 'ا')
      .replace(/ة$/, 'ه')
      .replace(/ي$/, draw < 0.98 ? 'ى' : 'ي');
}

function learnFrom(learner: Learner, verses: Verse[], random: Random): void {
  for (let start = 0; start < verses.length; start += BATCH) {
    const matcher = createMatcher(CLASSICAL_MODE, learner.weights());
    for (const verse of verses.slice(start, start + BATCH)) {
      const match = matcher.matchSound(verse);
      const [path] = match.paths;
      if (!path || path.cost - match.freeCost > TRUSTED_COST) continue;
      const readings = path.arcs.flatMap((arc) => arc.readings);
      learner.learnReadings(readings, pickTypist(random));
      readings.forEach(learner.learnVowels);
      learner.learnFeet(match, path);
      if (random() > 0.15) continue;
      const line = matcher.matchSound({
        sadr: random() < 0.8 ? verse.sadr : verse.ajuz,
        meter: path.graph.meter.id,
        form: path.graph.form.id,
      });
      if (line.paths.length) learner.learnFeet(line, line.paths[0]);
    }
  }
}

export function trainClassical(dataDir: string): void {
  const random = seededRandom(7);
  const verses = shuffled(readClassicalCorpus(dataDir).training, random);
  const learner = createLearner(CLASSICAL_MODE, SIZES);
  learnFrom(
    learner,
    verses.filter((verse) => verse.meter && markShare(verse) > 0.36).slice(0, BATCH),
    random,
  );
  learnFrom(learner, verses, random);
  writeFileSync('assets/engine/classical.bin', packWeights(learner.weights()));
}
