import type { Language } from '../lexicon/language';
import { advance, conclude, START, type Token } from '../syntax/advance';
import { standInSenses } from '../syntax/senses';
import type { State } from '../syntax/state';
import type { Line } from './leeway';

/** This many words of the ʿajuz show whether the ṣadr leads into it. */
const LOOKAHEAD = 2;
/** A sentence may run on past its hemistich, so what it still lacks counts for less. */
const ENDING_WEIGHT = 0.6;

export function tokenOf(text: string, { sensesOf }: Language): Token {
  const senses = sensesOf(text);
  return { text, senses: senses.length ? senses : standInSenses(sensesOf, text), pause: 'none' };
}

/** What parsing a hemistich costs beyond the likeliest reading of each of its words. */
export function createStrain(
  { before, after }: Line,
  language: Language,
): (words: string[]) => number {
  const afterPrefix = new Map<string, State[]>();
  return (words) => {
    let [states, prefix, plainCost] = [START, '', 0];
    for (const [index, word] of [...before, ...words, ...after.slice(0, LOOKAHEAD)].entries()) {
      const token = tokenOf(word, language);
      prefix += ` ${word}`;
      states = afterPrefix.get(prefix) ?? advance(states, token, index);
      afterPrefix.set(prefix, states);
      plainCost += token.senses[0].cost;
    }
    const open = Math.min(...states.map(({ cost }) => cost));
    return open - plainCost + (after.length ? 0 : ENDING_WEIGHT * (conclude(states).cost - open));
  };
}
