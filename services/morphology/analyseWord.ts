import type { AnalysisProblem, WordAnalyser } from '../../engine/words/analyser';
import type { Earned } from '../wallet/payFor';
import type { MorphResult } from './morphResult';

export const ANALYSIS_COST = 1;

/** An analysis earns its command; a word that cannot be analysed is free. */
export function analyseWord(
  analyser: WordAnalyser,
  input: string,
  id: string,
): Earned<MorphResult | { problem: AnalysisProblem }> {
  const outcome = analyser.analyse(input);
  if ('problem' in outcome) return { result: outcome, charge: 0 };
  return { result: { id, ...outcome, createdAt: new Date().toISOString() }, charge: ANALYSIS_COST };
}
