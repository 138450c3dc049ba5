import { writeFileSync } from 'node:fs';

import { packWeights } from '../../engine/meter/weights';
import { VERNACULAR_MODE } from '../../engine/vernacular/mode';
import { readClassicalCorpus } from './classicalCorpus';
import { createLearner } from './meter/learner';
import { seededRandom } from './meter/random';
import { readVernacularCorpus } from './vernacular/corpus';
import { learnDialect } from './vernacular/dialect';
import { learnPoems } from './vernacular/poems';
import { learnStems } from './vernacular/stems';

const SIZES = { memory: 1_400_000, embeddings: 400_000, vowels: 300_000, junctions: 8 };

/** Most vowels are learned from fuṣḥā, so their weights are scaled down and few are shown as certain. */
const VOWEL_TRUST = 0.55;

export function trainVernacular(dataDir: string): void {
  const random = seededRandom(11);
  const classical = readClassicalCorpus(dataDir).training;
  const poems = readVernacularCorpus(dataDir).training;
  const learner = createLearner(VERNACULAR_MODE, SIZES);
  learnStems(learner, classical, random);
  learnPoems(learner, poems, random);
  const dialect = learnDialect(classical, poems.flat(), random);
  const weights = learner.weights();
  weights.vowels = Float32Array.from(weights.vowels, (weight) => weight * VOWEL_TRUST);
  writeFileSync(
    'assets/engine/vernacular.bin',
    Buffer.concat([packWeights(weights), new Uint8Array(dialect.buffer)]),
  );
}
