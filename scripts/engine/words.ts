import { WordAnalyser } from '../../engine/words/analyser';
import { Morphology } from '../../engine/words/morphology';
import { readAsset } from '../dataFiles';
import { lazy } from './protocol';

export const loadMorphology = () => new Morphology(readAsset('engine/words.bin'));

export const loadWordAnalyser = () =>
  new WordAnalyser(loadMorphology(), {
    rootSenses: readAsset('lexicon/root-senses.txt'),
    verbGlosses: readAsset('lexicon/verb-glosses.txt'),
    nounGlosses: readAsset('lexicon/noun-glosses.txt'),
  });

const analyser = lazy(loadWordAnalyser);

export function analyseOp({ word }: { word: string }) {
  const outcome = analyser().analyse(word);
  return 'problem' in outcome ? { error: outcome.problem } : outcome;
}
