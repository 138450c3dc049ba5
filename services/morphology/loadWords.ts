import wordModel from '../../assets/engine/words.bin';
import nounGlossFile from '../../assets/lexicon/noun-glosses.txt';
import rootSenseFile from '../../assets/lexicon/root-senses.txt';
import verbGlossFile from '../../assets/lexicon/verb-glosses.txt';
import { WordAnalyser } from '../../engine/words/analyser';
import { Morphology } from '../../engine/words/morphology';
import { lazily } from '../lazily';
import type { ReadAsset } from '../ports';

/** The grammar, which rewording shares, and the analyser that adds meanings to it. */
export function wordEngines(readAsset: ReadAsset) {
  const morphology = lazily(async () => new Morphology(await readAsset(wordModel)));
  const wordAnalyser = lazily(async () => {
    const [grammar, rootSenses, verbGlosses, nounGlosses] = await Promise.all([
      morphology(),
      readAsset(rootSenseFile),
      readAsset(verbGlossFile),
      readAsset(nounGlossFile),
    ]);
    return new WordAnalyser(grammar, { rootSenses, verbGlosses, nounGlosses });
  });
  return { morphology, wordAnalyser };
}
