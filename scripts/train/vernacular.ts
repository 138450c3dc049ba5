import { writeFileSync } from 'node:fs';

import { createMatcher, type Matcher } from '../../engine/meter/matcher';
import type { ScanRequest } from '../../engine/meter/types';
import { packWeights } from '../../engine/meter/weights';
import { stripMarks } from '../../engine/text/marks';
import { VERNACULAR_MODE } from '../../engine/vernacular/mode';
import type { Verse } from './classicalCorpus';
import { createLearner, type Learner } from './meter/learner';
import { seededRandom, shuffled, type Random } from './meter/random';
import { readVernacularCorpus, type Poem } from './vernacular/corpus';
import { voteOn } from './vernacular/vote';

const SIZES = { memory: 1_300_000, embeddings: 400_000, vowels: 150_000, junctions: 8 };
const ROUNDS = 1;
/** A hemistich that is sound only at a higher cost probably has a typo. */
const TRUSTED_COST = 10;
const POEMS_PER_BATCH = 200;

function learnVerse(learner: Learner, matcher: Matcher, verse: Verse, random: Random): void {
  function learn(request: ScanRequest, teachesReader: boolean): boolean {
    const match = matcher.matchSound(request);
    const [path] = match.paths;
    if (!path || path.cost - match.freeCost > TRUSTED_COST * (request.ajuz ? 1.3 : 1)) return false;
    learner.learnFeet(match, path);
    if (!teachesReader) return true;
    const readings = path.arcs.flatMap((arc) => arc.readings);
    learner.learnReadings(readings, random() < 0.3 ? (text) => text : stripMarks);
    readings.forEach(learner.learnVowels);
    return true;
  }
  const isLearned = learn(verse, true);
  for (const sadr of [verse.sadr, verse.ajuz]) {
    if (!isLearned || random() < 0.15) learn({ sadr, meter: verse.meter }, !isLearned);
  }
}

export function trainVernacular(dataDir: string): void {
  const random = seededRandom(11);
  const { training } = readVernacularCorpus(dataDir);
  const learner = createLearner(VERNACULAR_MODE, SIZES);
  const meters = new Map<Poem, string | undefined>();
  for (let round = 0; round < ROUNDS; round++) {
    const poems = shuffled(training, random);
    for (let start = 0; start < poems.length; start += POEMS_PER_BATCH) {
      const matcher = createMatcher(VERNACULAR_MODE, learner.weights());
      for (const poem of poems.slice(start, start + POEMS_PER_BATCH)) {
        const meter = meters.get(poem) ?? voteOn(poem, matcher);
        meters.set(poem, meter);
        if (meter)
          for (const verse of poem) learnVerse(learner, matcher, { ...verse, meter }, random);
      }
    }
  }
  writeFileSync('assets/engine/vernacular.bin', packWeights(learner.weights()));
}
