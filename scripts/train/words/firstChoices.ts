import { choicesOf, INFLECTIONS } from '../../../engine/words/frames';
import {
  allowsEnclitics,
  allowsProclitics,
  ENCLITIC_SEQUENCES,
  PROCLITIC_SEQUENCES,
} from '../../../engine/words/grammar/clitics';

/** Costs to start from: each clitic makes a parse less likely. */
export function firstChoiceCosts(): Map<string, number> {
  const costs = new Map<string, number>();
  for (const inflection of INFLECTIONS) {
    const closings = ENCLITIC_SEQUENCES.filter((enclitics) =>
      allowsEnclitics(enclitics, inflection),
    );
    for (const proclitics of PROCLITIC_SEQUENCES.filter((sequence) =>
      allowsProclitics(sequence, inflection),
    )) {
      const particles = proclitics.filter((proclitic) => proclitic !== 'al' && proclitic !== 'wa');
      for (const enclitics of closings) {
        const [opening, cell, closing] = choicesOf({ proclitics, inflection, enclitics });
        costs.set(opening, 3 * particles.length + (proclitics.includes('wa') ? 1.5 : 0));
        costs.set(cell, inflection.features.mood === 'energetic' ? 5 : 1);
        costs.set(closing, enclitics[0] === 'rhymeAlif' ? 3 : 2 * enclitics.length);
      }
    }
  }
  return costs;
}
