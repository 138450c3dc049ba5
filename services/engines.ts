import classicalWeights from '../assets/engine/classical.bin';
import { createClassicalScanner } from '../engine/meter/classical/scanner';
import { lazily } from './lazily';
import { wordEngines } from './morphology/loadWords';
import type { ReadAsset } from './ports';

/** The engine's parts, each built from its bundled data when it is first needed. */
export function createEngines(readAsset: ReadAsset) {
  const classical = lazily(async () => createClassicalScanner(await readAsset(classicalWeights)));
  const vernacular = classical;
  return {
    scanners: { classical, vernacular },
    ...wordEngines(readAsset),
  };
}

export type Engines = ReturnType<typeof createEngines>;
