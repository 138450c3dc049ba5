import classicalWeights from '../../assets/engine/classical.bin';
import fluencyModel from '../../assets/engine/rewording.bin';
import thesaurusFile from '../../assets/lexicon/thesaurus.txt';
import type { Mode } from '../../constants/meters';
import { CLASSICAL_MODE } from '../../engine/meter/classical/mode';
import type { Scanner } from '../../engine/meter/types';
import { openWeights } from '../../engine/meter/weights';
import { createLanguage } from '../../engine/rewording/lexicon/language';
import { createRepairer } from '../../engine/rewording/repair/repairer';
import { createVersifier } from '../../engine/rewording/versify/versifier';
import type { Morphology } from '../../engine/words/morphology';
import { lazily } from '../lazily';
import type { ReadAsset } from '../ports';

export function rewordingEngines(
  readAsset: ReadAsset,
  scanners: Record<Mode, () => Promise<Scanner>>,
  morphology: () => Promise<Morphology>,
) {
  const classical = lazily(async () => {
    const [scanner, grammar, model, sets, weights] = await Promise.all([
      scanners.classical(),
      morphology(),
      readAsset(fluencyModel),
      readAsset(thesaurusFile),
      readAsset(classicalWeights),
    ]);
    const language = createLanguage(grammar, model, sets);
    return {
      isClassical: true,
      mode: CLASSICAL_MODE,
      weights: openWeights(weights),
      scanner,
      language,
    };
  });
  const repairer = lazily(async () => createRepairer(await classical()));
  return {
    repairers: { classical: repairer, vernacular: repairer },
    versifier: lazily(async () => createVersifier(await classical())),
  };
}
