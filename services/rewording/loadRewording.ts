import fluencyModel from '../../assets/engine/rewording.bin';
import vernacularSets from '../../assets/lexicon/thesaurus-vernacular.txt';
import classicalSets from '../../assets/lexicon/thesaurus.txt';
import type { Mode } from '../../constants/meters';
import type { Scanner } from '../../engine/meter/types';
import { createLanguage } from '../../engine/rewording/lexicon/language';
import type { Register } from '../../engine/rewording/register';
import { createRepairer } from '../../engine/rewording/repair/repairer';
import { createVersifier } from '../../engine/rewording/versify/versifier';
import type { Morphology } from '../../engine/words/morphology';
import { lazily } from '../lazily';
import type { ReadAsset } from '../ports';

/** Repairs and Text-to-Verse, which share the scanners and the grammar. */
export function rewordingEngines(
  readAsset: ReadAsset,
  scanners: Record<Mode, () => Promise<Scanner>>,
  morphology: () => Promise<Morphology>,
) {
  const model = lazily(() => readAsset(fluencyModel));
  const registerOf = (mode: Mode) =>
    lazily(async (): Promise<Register> => {
      const isClassical = mode === 'classical';
      const [scanner, ...parts] = await Promise.all([
        scanners[mode](),
        morphology(),
        model(),
        readAsset(isClassical ? classicalSets : vernacularSets),
      ]);
      return { isClassical, scanner, language: createLanguage(...parts) };
    });
  const [classical, vernacular] = [registerOf('classical'), registerOf('vernacular')];
  return {
    repairers: {
      classical: lazily(async () => createRepairer(await classical())),
      vernacular: lazily(async () => createRepairer(await vernacular())),
    },
    versifier: lazily(async () => createVersifier(await classical())),
  };
}
