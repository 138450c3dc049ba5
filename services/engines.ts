import classicalWeights from '../assets/engine/classical.bin';
import vernacularWeights from '../assets/engine/vernacular.bin';
import { createClassicalScanner } from '../engine/meter/classical/scanner';
import { createVernacularScanner } from '../engine/vernacular/scanner';
import { lazily } from './lazily';
import { wordEngines } from './morphology/loadWords';
import type { ReadAsset } from './ports';
import { rewordingEngines } from './rewording/loadRewording';

/** The engine's parts, each built from its bundled data when it is first needed. */
export function createEngines(readAsset: ReadAsset) {
  const classical = lazily(async () => createClassicalScanner(await readAsset(classicalWeights)));
  const vernacular = lazily(async () =>
    createVernacularScanner(await readAsset(vernacularWeights)),
  );
  const scanners = { classical, vernacular };
  const words = wordEngines(readAsset);
  return {
    scanners,
    ...words,
    ...rewordingEngines(readAsset, scanners, words.morphology),
  };
}

export type Engines = ReturnType<typeof createEngines>;
